import type { LineView } from '@warehouse/core/loop/line-view';
import { isMarked } from '@warehouse/core/loop/tally';
import { formatDay } from '@warehouse/core/text/times';
import { parseCaptured, type Captured } from '@warehouse/core/task/captured-text';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { useLine, useLoopActions } from '../use-loop';

function newestValue({ draft }: LineView): Captured | null {
  const { tally, serials, lots, nextLot, capturedText } = draft;
  const withOthers = (field: string, others: number): string => (others > 0 ? `${field} +${others}` : field);
  const serial = serials.at(-1);
  if (serial) {
    return {
      field: withOthers(counted(serials.length, 'serial'), lots.length + capturedText.length),
      value: serial,
    };
  }
  const { lot, expiry } = isMarked(nextLot) ? nextLot : (tally.findLast(isMarked) ?? {});
  if (lot || expiry) {
    const field = lots.length > 1 ? counted(lots.length, 'lot') : lot ? 'lot' : 'expiry';
    return { field: withOthers(field, capturedText.length), value: lot ?? formatDay(expiry!) };
  }
  const text = capturedText.map(parseCaptured).at(-1);
  return text ? { ...text, field: withOthers(text.field, capturedText.length - 1) } : null;
}

function Newest(): ReactNode {
  const styles = useStyles();
  const newest = useLine(newestValue);
  const { open } = useLoopActions();
  if (!newest) return null;
  return (
    <Touchable testID="captured" onPress={() => open('captured')} style={styles.captured}>
      <Text variant="overline" ink="neutral" numberOfLines={1}>
        {newest.field}
      </Text>
      <Text variant="code" numberOfLines={1} style={styles.value}>
        {newest.value}
      </Text>
    </Touchable>
  );
}

function Item(): ReactNode {
  const styles = useStyles();
  const { sku, description, lot } = useLine(({ line, ...view }) => ({
    sku: line.sku,
    description: view.description,
    lot: line.expectedLot,
  }));
  return (
    <>
      <Text variant="code" ink="accent" testID="line-sku" style={description ? styles.sku : styles.loneSku}>
        {sku}
      </Text>
      {lot !== null && (
        <Text variant="code" ink="caution" testID="expected-lot">
          {`Lot ${lot}`}
        </Text>
      )}
      {description !== '' && (
        <Text variant="strong" numberOfLines={2}>
          {description}
        </Text>
      )}
    </>
  );
}

/** The item with the lot that the list asks for, and beside it the newest value that was captured. */
export function Goods(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <Item />
      </View>
      <Newest />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  item: { flex: 1, paddingLeft: 2 },
  sku: { fontSize: 18, lineHeight: 22 },
  loneSku: { fontSize: 26, lineHeight: 32 },
  captured: {
    maxWidth: '45%',
    minWidth: TARGET.normal,
    minHeight: TARGET.normal,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutral.tint,
  },
  value: { fontSize: 13 },
}));
