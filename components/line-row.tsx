import { isFinished, type ConflictNote, type TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { findItem, findLocation } from '@warehouse/core/task/lookup';
import { formatMoment } from '@warehouse/core/text/times';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINE_STATUS } from '@/constants/labels';
import { describeValues, EnteredValues } from './entered-values';
import { Card } from './ui/card';
import { Notice } from './ui/notice';
import { Pill, PillRow } from './ui/pill';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const VALUES_NAMED = 12;

export function describeConflict(note: ConflictNote): string {
  const { confirmedQty, exceptionReason, serials, enteredBy, updatedAt } = note;
  const values = [exceptionReason, ...serials, ...describeValues(note)].filter(Boolean);
  const details =
    values.slice(0, VALUES_NAMED).join(', ') + (values.length > VALUES_NAMED ? ' and more' : '');
  const when = formatMoment(updatedAt);
  return `Conflict: ${enteredBy} entered ${confirmedQty}${details && ` (${details})`} on ${when}. Another entry stands.`;
}

interface Props extends PropsWithChildren {
  task: TaskDetail;
  line: TaskLine;
  onPress?(line: TaskLine): void;
}

/** A line in a list, with all that was recorded on it. */
export function LineRow({ task, line, onPress, children }: Props): ReactNode {
  const description = findItem(task.items, line.sku)?.description;
  const place = [line.locationCode, line.destinationCode && `→ ${line.destinationCode}`]
    .filter(Boolean)
    .join(' ');
  const figures = [isFinished(line) || line.confirmedQty > 0 ? line.confirmedQty : null, line.expectedQty];
  const card = (
    <Card testID="line-row">
      <View style={styles.row}>
        <View style={styles.words}>
          {place !== '' && (
            <Text variant="code" testID="line-place" style={styles.place}>
              {place}
            </Text>
          )}
          <Text variant="code" ink="accent">
            {line.sku}
          </Text>
          {description ? (
            <Text variant="small" ink="quiet" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        <View style={styles.result}>
          <Text variant="heading">{figures.filter((figure) => figure !== null).join(' / ')}</Text>
          <Pill {...LINE_STATUS[line.status]} />
        </View>
      </View>
      <Remarks task={task} line={line} />
      {children}
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress(line)}>{card}</Touchable> : card;
}

function Remarks({ task, line }: Props): ReactNode {
  const unplaced = !findLocation(task.locations, line.locationCode);
  const { added, splitFromId, expectedLot, plannedDestinationCode } = line;
  const facts = [
    added && (splitFromId ? 'Split' : 'Not on the list'),
    expectedLot && `Lot ${expectedLot} listed`,
    plannedDestinationCode && `Planned for ${plannedDestinationCode}`,
  ].flatMap((fact) => fact || []);
  return (
    <>
      {(unplaced || facts.length > 0) && (
        <PillRow>
          {unplaced && <Pill tone="caution" icon="help-circle" label="No location" />}
          {facts.map((fact) => (
            <Pill key={fact} label={fact} />
          ))}
        </PillRow>
      )}
      <EnteredValues entered={line} brief />
      {line.conflicts.map((note, index) => (
        <Notice key={index} tone="caution">
          {describeConflict(note)}
        </Notice>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
  place: { fontSize: 20 },
  result: { alignItems: 'flex-end', gap: 4 },
});
