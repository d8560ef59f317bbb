import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { SLOT_COLORS } from '@/constants/colors';

/** A place on the cart, by number and colour. A large one also says "Slot". */
export function SlotBadge({ slot, size = 44 }: { slot: number; size?: number }): ReactNode {
  const backgroundColor = SLOT_COLORS[(slot - 1) % SLOT_COLORS.length];
  const fontSize = Math.round(size * 0.58);
  return (
    <View
      accessible
      role="img"
      aria-label={`Slot ${slot}`}
      style={[styles.badge, { backgroundColor, width: size, height: size, borderRadius: size / 4 }]}
    >
      {size > 60 && (
        <Text variant="overline" ink="white" allowFontScaling={false}>
          Slot
        </Text>
      )}
      <Text
        variant="title"
        ink="white"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {slot}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
