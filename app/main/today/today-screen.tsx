import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatMoment } from '@warehouse/core/text/times';
import { counted } from '@warehouse/core/text/words';
import type { TaskGroup, TaskQuery } from '@warehouse/core/wire/task-lists';
import { IDLE_MINUTES, type Today } from '@warehouse/core/wire/today';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Ink } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from '@/hooks/use-keep-fresh';
import { dayStart } from './day-start';
import { Figure } from './figure';

const REFRESH_MS = 10_000;

const FIGURES: { group: TaskGroup; label: string; ink?: Ink }[] = [
  { group: 'waiting', label: 'Waiting' },
  { group: 'inProgress', label: 'In progress', ink: 'accent' },
  { group: 'done', label: 'Done', ink: 'good' },
  { group: 'late', label: 'Late', ink: 'bad' },
  { group: 'idle', label: `Idle ${IDLE_MINUTES} min`, ink: 'caution' },
  { group: 'onHold', label: 'On hold' },
];

function Totals({ tasks, shortCount, overCount, operators, lastFile }: Today): ReactNode {
  const { navigate } = useNavigation();
  const open = (title: string, query: TaskQuery): void =>
    navigate('TodayTasks', { title, query: { ...query, dayStart: dayStart() } });
  return (
    <>
      <View style={styles.figures}>
        {FIGURES.map(({ group, ...figure }) => (
          <Figure
            key={group}
            {...figure}
            count={tasks[group]}
            onPress={() => open(figure.label, { group })}
          />
        ))}
      </View>
      <Section>
        <Row
          icon="warning"
          tone={shortCount + overCount > 0 ? 'caution' : 'neutral'}
          label="Shorts and overs"
          detail={`${counted(shortCount, 'line')} short, ${overCount.toLocaleString('en')} over`}
          onPress={() => navigate('Exceptions')}
        />
        <Row
          icon="file-tray"
          tone={tasks.toEmptyBin > 0 ? 'caution' : 'neutral'}
          label="Empty bins"
          detail={`${counted(tasks.toEmptyBin, 'open pick')} for an item that was not found there today`}
          onPress={() => open('To empty bins', { group: 'toEmptyBin' })}
        />
        <Row
          icon="document"
          tone="neutral"
          label="Last file"
          detail={
            lastFile
              ? `${formatMoment(lastFile.importedAt)} · ${lastFile.fileName ?? 'Sent by a program'}`
              : 'None yet'
          }
        />
      </Section>
      {operators.length > 0 && (
        <Section title="Operators">
          {operators.map(({ uid, displayName, lineCount, activeAt }) => (
            <Row
              key={uid}
              icon="person"
              label={displayName}
              detail={`${counted(lineCount, 'line')} today${activeAt ? ` · last ${formatMoment(activeAt)}` : ''}`}
              onPress={() => open(displayName, { workedBy: uid })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { api } = useSignedIn();
  const today = useQuery({
    queryKey: ['today'],
    queryFn: () => api.getToday(dayStart()),
    refetchInterval: REFRESH_MS,
  });
  useKeepFresh(today.refetch);
  return (
    <Screen title="Today">
      {today.isSuccess ? <Totals {...today.data} /> : <QueryState query={today} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
