import { isAllFinished } from '@warehouse/core/loop/ending';
import type { LineView } from '@warehouse/core/loop/line-view';
import { unconfirmedLines } from '@warehouse/core/loop/other-lines';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineRow } from '@/components/line-row';
import { PutBackNotice } from '@/components/put-back-notice';
import { ScannerField } from '@/components/scanner/scanner-field';
import { Screen } from '@/components/screen';
import { CardList } from '@/components/ui/card-list';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TASK_TYPE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { LoopGate } from '../execution/loop-gate';
import { News } from '../execution/news/news';
import { SlotRow } from '../execution/slot-row';
import { useLine, useLoopActions } from '../execution/use-loop';
import { SummaryActions } from './summary-actions';
import { summaryEntries, type SummaryEntry } from './summary-entries';
import { SummaryTotals } from './summary-totals';
import { describeUnconfirmed, UnconfirmedCard } from './unconfirmed-card';

function Summary({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const view = useLine((shown) => shown);
  const { send } = useLoopActions();
  const [discarding, setDiscarding] = useState<LineView | null>(null);
  const unconfirmed = unconfirmedLines(view);
  const openLine = (lineId?: string): void => navigation.replace('Execution', { ...route.params, lineId });

  const renderEntry = (entry: SummaryEntry): ReactElement => {
    switch (entry.kind) {
      case 'heading':
        return (
          <Text variant="overline" ink="quiet" style={styles.heading}>
            {entry.key}
          </Text>
        );
      case 'unconfirmed':
        return (
          <UnconfirmedCard
            view={entry.view}
            onReview={() => openLine(entry.view.line.id)}
            onDiscard={() => setDiscarding(entry.view)}
          />
        );
      case 'slot':
        return (
          <Section>
            <SlotRow slot={entry.slot} task={entry.task}>
              {isAllFinished(entry.task) ? (
                <Pill label="Finished" icon="checkmark" tone="good" />
              ) : (
                <Pill label="Stays open" icon="hourglass" tone="caution" />
              )}
            </SlotRow>
          </Section>
        );
      case 'put back':
        return <PutBackNotice task={entry.task} />;
      case 'line':
        return <LineRow task={entry.task} line={entry.line} onPress={({ id }) => openLine(id)} />;
    }
  };

  const { type } = view.task;
  const onCompleted = (): void => navigation.popTo('Home', { screen: 'Tasks' });
  return (
    <Screen
      scroll={false}
      title="Summary"
      caption={view.slot === null ? TASK_TYPE[type].label : 'Walk'}
      captionInk={type}
      footer={
        <SummaryActions view={view} unconfirmed={unconfirmed} onOpen={openLine} onCompleted={onCompleted} />
      }
    >
      <CardList
        data={summaryEntries(view, unconfirmed)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={<SummaryTotals view={view} unconfirmed={unconfirmed.length} />}
        renderItem={({ item }) => renderEntry(item)}
      />
      {/* A carton that turns up after the last line is scanned as any other. A pick has no such thing. */}
      <ScannerField
        onEntry={(scanned) =>
          type !== 'picking' && navigation.replace('Execution', { ...route.params, scanned })
        }
      />
      <News>
        {discarding && (
          <ConfirmSheet
            title="Discard this count?"
            message={`${discarding.line.sku}: ${describeUnconfirmed(discarding)}. This cannot be undone.`}
            action="Discard count"
            cancel="Keep it"
            onConfirm={() => send({ type: 'discard', lineId: discarding.line.id })}
            onClose={() => setDiscarding(null)}
          />
        )}
      </News>
    </Screen>
  );
}

export function SummaryScreen(props: ScreenProps<'Summary'>): ReactNode {
  return (
    <LoopGate params={props.route.params}>
      <Summary {...props} />
    </LoopGate>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4, paddingTop: 16 } });
