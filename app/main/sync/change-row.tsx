import type { LineEntry } from '@warehouse/core/wire/operations';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/context/theme-context';
import type { Change } from '@/services/work/records';

const KIND_WORDS = {
  claim: 'Start task',
  release: 'Release task',
  complete: 'Complete task',
  confirm: 'Confirm line',
};

function notesOf({ skipped, exceptionReason, serials, capturedText }: LineEntry): string {
  return [
    skipped && 'Skipped',
    exceptionReason,
    serials.length > 0 && `Serials ${serials.join(', ')}`,
    ...capturedText,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A change with all that was entered, so that refused work can be entered again. */
export function ChangeRow({ change, withReason }: { change: Change; withReason: boolean }): ReactNode {
  const { operation, line, madeAt, refusal } = change;
  const styles = useStyles();
  const entry = operation.kind === 'confirm' ? operation : null;
  const notes = entry ? notesOf(entry) : '';
  const expected = line?.expectedQty ?? null;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant={line ? 'code' : 'strong'}>{line?.sku ?? KIND_WORDS[operation.kind]}</Text>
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
