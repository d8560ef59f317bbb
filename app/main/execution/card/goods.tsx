import type { LineView } from '@warehouse/core/loop/line-view';
import { parseCaptured } from '@warehouse/core/task/captured-text';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';

/** The item, and beside it the newest value that was captured for it. */
export function Goods({ view, onCaptured }: { view: LineView; onCaptured(): void }): ReactNode {
  const styles = useStyles();
  const { serials, capturedText } = view.draft;
  const serial = serials.at(-1);
  const entry = capturedText.at(-1);
  const newest = serial
    ? { field: counted(serials.length, 'serial'), value: serial }
    : entry
      ? parseCaptured(entry)
      : null;
  const others = capturedText.length - (serial ? 0 : 1);
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <Text variant="code" ink="accent" style={view.description ? styles.sku : styles.loneSku}>
          {view.line.sku}
        </Text>
        {view.description !== '' && (
          <Text variant="strong" numberOfLines={2}>
            {view.description}
          </Text>
        )}
      </View>
      {newest && (
        <Touchable testID="captured" onPress={onCaptured} style={styles.captured}>
          <Text variant="overline" ink="neutral" numberOfLines={1}>
            {others > 0 ? `${newest.field} +${others}` : newest.field}
          </Text>
          <Text variant="code" numberOfLines={1} style={styles.value}>
            {newest.value}
          </Text>
        </Touchable>
      )}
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
    minHeight: TARGET.normal,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutral.tint,
  },
  value: { fontSize: 13 },
}));
