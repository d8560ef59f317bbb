import type { ConflictNote, TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { parseCaptured } from '@warehouse/core/task/captured-text';
import { findItem, findLocation } from '@warehouse/core/task/lookup';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINE_STATUS } from '@/constants/labels';
import { Card } from './ui/card';
import { Notice } from './ui/notice';
import { Pill, PillRow } from './ui/pill';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

export function describeConflict({
  confirmedQty,
  exceptionReason,
  serials,
  capturedText,
  enteredBy,
  updatedAt,
}: ConflictNote): string {
  const details = [exceptionReason, ...serials, ...capturedText].filter(Boolean).join(', ');
  const when = dayjs(updatedAt).format('D MMM HH:mm');
  return `Conflict: ${enteredBy} entered ${confirmedQty}${details && ` (${details})`} on ${when}. A later entry replaced it.`;
}

interface Props {
  task: TaskDetail;
  line: TaskLine;
  onPress?(line: TaskLine): void;
}

/** A line in a list, with all that was recorded on it. */
export function LineRow({ task, line, onPress }: Props): ReactNode {
  const description = findItem(task.items, line.sku)?.description;
  const place = [line.locationCode, line.destinationCode && `→ ${line.destinationCode}`]
    .filter(Boolean)
    .join(' ');
  const figures = [line.status === 'pending' ? null : line.confirmedQty, line.expectedQty];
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
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress(line)}>{card}</Touchable> : card;
}

function Remarks({ task, line }: Props): ReactNode {
  const unplaced = !findLocation(task.locations, line.locationCode);
  return (
    <>
      {(unplaced || line.exceptionReason !== null || line.capturedText.length > 0) && (
        <PillRow>
          {unplaced && <Pill tone="caution" icon="help-circle" label="No location" />}
          {line.exceptionReason !== null && <Pill tone="caution" icon="flag" label={line.exceptionReason} />}
          {line.capturedText.map(parseCaptured).map(({ field, value }, index) => (
            <Pill key={index} label={`${field} ${value}`} />
          ))}
        </PillRow>
      )}
      {line.serials.length > 0 && (
        <Text variant="code" ink="quiet" numberOfLines={4} style={styles.serials}>
          {line.serials.join(', ')}
        </Text>
      )}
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
  serials: { fontSize: 13 },
});
