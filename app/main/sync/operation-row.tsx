import { capturedBeyondLots } from '@warehouse/core/task/lots';
import type { LineEntry, Operation } from '@warehouse/core/wire/operations';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/context/theme-context';
import type { QueuedOperation } from '@/services/work/work';

function titleOf(operation: Operation): string {
  switch (operation.kind) {
    case 'claim':
      return 'Start task';
    case 'release':
      return 'Release task';
    case 'complete':
      return 'Complete task';
    case 'confirm':
      return 'Confirm line';
    case 'addLine':
      return `Add a line for ${operation.sku}`;
    case 'link':
      return `Link ${operation.barcode} to ${operation.sku}`;
    case 'tote':
      return operation.tote === null ? 'Untie the tote' : `Tote ${operation.tote}`;
  }
}

function notesOf(entry: LineEntry): string {
  const { skipped, exceptionReason, destinationCode, serials, lots } = entry;
  return [
    skipped && (entry.confirmedQty > 0 ? 'Half counted' : 'Skipped'),
    exceptionReason,
    destinationCode && `To ${destinationCode}`,
    serials.length > 0 && `Serials ${serials.join(', ')}`,
    ...lots.map(({ lot, expiry, quantity }) => [`${quantity} ×`, lot, expiry].filter(Boolean).join(' ')),
    ...capturedBeyondLots(entry),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** An operation with all that was entered. */
export function OperationRow({
  queued,
  withReason,
}: {
  queued: QueuedOperation;
  withReason: boolean;
}): ReactNode {
  const { operation, line, madeAt, refusal } = queued;
  const styles = useStyles();
  const entry = operation.kind === 'confirm' ? operation : null;
  const notes = entry ? notesOf(entry) : '';
  const expected = line?.expectedQty ?? null;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant={line ? 'code' : 'strong'}>{line?.sku ?? titleOf(operation)}</Text>
        <Text variant="small" ink="quiet">
          {[line?.locationCode, dayjs(madeAt).format('D MMM, HH:mm')].filter(Boolean).join(' · ')}
        </Text>
        {notes !== '' && (
          <Text variant="small" selectable>
            {notes}
          </Text>
        )}
        {withReason && (
          <Text variant="label" ink="bad">
            {refusal}
          </Text>
        )}
      </View>
      {entry && (
        <Text variant="heading">
          {entry.confirmedQty}
          {expected !== null && <Text variant="label" ink="quiet">{` of ${expected}`}</Text>}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { flex: 1, gap: 2 },
}));
