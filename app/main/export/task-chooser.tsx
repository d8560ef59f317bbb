import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { instantsOf, type Days } from '@warehouse/core/export/period';
import { counted } from '@warehouse/core/text/words';
import type { ExportRequest } from '@warehouse/core/wire/export';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClientMenu } from '@/components/filter-menu';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState, LoadFailure } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PillRow } from '@/components/ui/pill';
import { SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { PeriodPicker } from './period-picker';
import { TaskChoice } from './task-choice';
import { useExportSetup } from './use-export-setup';
import { useSelection } from './use-selection';

interface Props {
  busy: boolean;
  onExport(request: ExportRequest): void;
}

export function TaskChooser({ busy, onExport }: Props): ReactNode {
  const { api } = useSignedIn();
  const { navigate } = useNavigation();
  const [client, setClient] = useState<string>();
  const [days, setDays] = useState<Days | null>(null);
  const backwards = days !== null && days.to !== '' && days.from > days.to;
  const list = useQuery({
    queryKey: ['export-tasks', days],
    queryFn: () => api.listExportTasks(days ? instantsOf(days) : { unexported: true }),
    enabled: !backwards,
    // An old list would tick tasks that have been exported since.
    gcTime: 0,
  });
  const tasks = list.isSuccess ? list.data.tasks.filter((task) => !client || task.client === client) : [];
  const { chosen, isChosen, choose } = useSelection(tasks);
  const { setup, change, saving, error } = useExportSetup();
  const corrected = chosen.filter((task) => task.correctsExportAt).length;
  const again = chosen.filter((task) => task.exportedAt).length;
  const all = chosen.length === tasks.length;

  function emptyState(): ReactNode {
    if (backwards) return <Notice>The last day is before the first. Change one of them</Notice>;
    if (list.isPending) return <Skeleton />;
    if (list.isError) return <LoadFailure message={list.error.message} onRetry={list.refetch} />;
    const message = days
      ? 'No task was completed on these days. Try other dates.'
      : 'Tasks wait here once they are completed. To export one again, look under By date.';
    return <EmptyState icon="file-tray" title="Nothing to export" message={message} />;
  }

  const header = (
    <View style={styles.header}>
      <PeriodPicker days={days} onChange={setDays} />
      <PillRow>
        <ClientMenu value={client} onChoose={setClient} />
        <Button label="Layout" icon="options" kind="tinted" onPress={() => navigate('ExportLayout')} />
        <Button label="Past exports" icon="archive" kind="tinted" onPress={() => navigate('PastExports')} />
      </PillRow>
      {setup && chosen.some((task) => task.hasCapturedText) && (
        <Section>
          <SwitchRow
            label="Add lot and tracking"
            detail="With expiry and each lot's quantity, after the standard columns"
            value={setup.lots}
            onChange={(lots) => change({ lots })}
          />
        </Section>
      )}
      {tasks.length > 0 && (
        <View style={styles.count}>
          <Text variant="overline" ink="quiet" style={styles.countLabel}>
            {counted(tasks.length, 'completed task')}
          </Text>
          <Button
            kind="plain"
            label={all ? 'Select none' : 'Select all'}
            onPress={() => choose(tasks, !all)}
          />
        </View>
      )}
    </View>
  );

  const footer = tasks.length > 0 && (
    <>
      <Notice>{error}</Notice>
      <Notice tone="caution">
        {corrected > 0 && `Corrects an earlier file for ${counted(corrected, 'reopened task')}`}
      </Notice>
      <Notice tone="caution">{again > 0 && `Includes ${counted(again, 'task')} exported before`}</Notice>
      <Button
        label={chosen.length > 0 ? `Export ${counted(chosen.length, 'task')}` : 'Choose tasks to export'}
        busy={busy || saving}
        disabled={chosen.length === 0}
        onPress={() => onExport({ taskIds: chosen.map((task) => task.id), unexported: days === null })}
      />
    </>
  );

  return (
    <Screen title="Export" scroll={false} footer={footer}>
      <CardList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => (
          <TaskChoice task={item} chosen={isChosen(item)} onChange={(value) => choose([item], value)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<>{emptyState()}</>}
        refreshing={false}
        onRefresh={list.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  count: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  countLabel: { flex: 1 },
});
