import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/context/theme-context';
import { SlotBadge } from '../slot-badge';
import { useLine } from '../use-loop';
import { BigCode } from './big-code';

const SLOT_SIZE = 72;

function headOf({ line, draft, codes, slot }: LineView): {
  caption?: string;
  code: string;
  slot: number | null;
} {
  const [destination] = draft.verified.item ? codes.destination : [];
  if (destination === undefined) return { code: line.locationCode, slot };
  if (draft.binFull) return { caption: `${destination} is full`, code: 'Another bin', slot };
  return { caption: draft.verified.destination ? '✓ Destination' : 'Take to', code: destination, slot };
}

/** The head of the card: the location, a walk's slot, and on a put away the destination once the goods are in hand. */
export function Place(): ReactNode {
  const styles = useStyles();
  const { caption, code, slot } = useLine(headOf);
  return (
    <View style={styles.head}>
      <View style={styles.place}>
        {caption !== undefined && (
          <Text variant="overline" ink="accent">
            {caption}
          </Text>
        )}
        {code ? (
          <BigCode code={code} inset={slot === null ? 56 : 72 + SLOT_SIZE} />
        ) : (
          <Pill tone="caution" icon="help-circle" label="No location" />
        )}
      </View>
      {slot !== null && (
        <View testID="slot" style={styles.slot}>
          <SlotBadge slot={slot} size={SLOT_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.accent.tint },
  place: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  slot: { paddingVertical: 6, paddingRight: 12 },
}));
