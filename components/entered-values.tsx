import type { Lot, TaskLine } from '@warehouse/core/model/line';
import { parseCaptured } from '@warehouse/core/task/captured-text';
import { capturedBeyondLots } from '@warehouse/core/task/lots';
import { formatDay } from '@warehouse/core/text/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

type Entered = Pick<TaskLine, 'exceptionReason' | 'serials' | 'lots'> &
  Partial<Pick<TaskLine, 'capturedText'>>;

/** "12 × lot L7, expiry 31 Mar 2028". */
export function describeLot({ lot, expiry, quantity }: Lot): string {
  return `${quantity} × ${[lot && `lot ${lot}`, expiry && `expiry ${formatDay(expiry)}`].filter(Boolean).join(', ')}`;
}

/** The lots, and then the other captured values, each in words. */
export function describeValues({ lots, capturedText = [] }: Entered): string[] {
  const captured = capturedBeyondLots({ lots, capturedText }).map(parseCaptured);
  return [...lots.map(describeLot), ...captured.map(({ field, value }) => `${field} ${value}`)];
}

/** What was entered beside a quantity. `brief` cuts a long list of serials short. */
export function EnteredValues({ entered, brief }: { entered: Entered; brief?: boolean }): ReactNode {
  const { exceptionReason, serials } = entered;
  const values = describeValues(entered);
  return (
    <>
      {exceptionReason ? (
        <View style={styles.reason}>
          <Icon name="flag" size={14} ink="caution" />
          <Text variant="label" ink="caution" style={styles.fill}>
            {exceptionReason}
          </Text>
        </View>
      ) : null}
      {values.length > 0 && (
        <Text variant="code" ink="quiet" selectable={!brief} style={styles.values}>
          {values.join('\n')}
        </Text>
      )}
      {serials.length > 0 && (
        <Text
          variant="code"
          ink="quiet"
          selectable={!brief}
          numberOfLines={brief ? 4 : undefined}
          style={styles.values}
        >
          {serials.join(', ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  values: { fontSize: 13 },
});
