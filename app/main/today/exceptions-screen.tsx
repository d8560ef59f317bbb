import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@warehouse/core/text/times';
import type { LineException } from '@warehouse/core/wire/today';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { LINE_STATUS, TASK_TYPE } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';
import { usePages } from '@/hooks/use-pages';
import { dayStart } from './day-start';

function ExceptionCard({ line }: { line: LineException }): ReactNode {
  const { navigate } = useNavigation();
  const badge = LINE_STATUS[line.status];
  const detail = [
    [`${badge.label}: ${line.confirmedQty} of ${line.expectedQty}`, line.exceptionReason],
    [`${TASK_TYPE[line.type].label} ${line.reference}`, line.client, line.locationCode],
    [line.scannedByName, formatMoment(line.updatedAt)],
  ].map((facts) => facts.filter(Boolean).join(' · '));
  return (
    <Section>
      <Row
        {...badge}
        code
        label={line.sku}
        detail={detail.join('\n')}
        onPress={() => navigate('TaskDetail', { taskId: line.taskId })}
      />
    </Section>
  );
}

export function ExceptionsScreen(): ReactNode {
  const { api } = useSignedIn();
  const { pages, query, loadMore } = usePages(['exceptions'], (after) =>
    api.listExceptions(dayStart(), after),
  );
  return (
    <Screen title="Shorts and overs" scroll={false}>
      <CardList
        data={pages.flatMap((page) => page.lines)}
        keyExtractor={(line) => line.id}
        renderItem={({ item }) => <ExceptionCard line={item} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <QueryState query={query}>
            <EmptyState
              icon="checkmark"
              tone="good"
              title="None today"
              message="Every line so far was as expected."
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
