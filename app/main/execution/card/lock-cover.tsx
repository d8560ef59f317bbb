import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { SlotBadge } from '../slot-badge';
import { useLine } from '../use-loop';
import { BigCode } from './big-code';
import { totalToTake } from './shares';

function Emblem(): ReactNode {
  const slot = useLine((view) => view.slot);
  if (slot !== null) return <SlotBadge slot={slot} size={64} />;
  return (
    <View style={styles.disc}>
      <Icon name="lock-closed" size={28} ink="white" />
    </View>
  );
}

function Location(): ReactNode {
  return <BigCode code={useLine(({ line }) => line.locationCode)} inset={84} color={FIXED.plateText} />;
}

function Wanted(): ReactNode {
  const words = useLine((view) => {
    const goods = view.description || view.line.sku;
    return view.line.expectedQty === null ? goods : `${totalToTake(view)} × ${goods}`;
  });
  return (
    <Text variant="strong" centered numberOfLines={2} style={styles.soft}>
      {words}
    </Text>
  );
}

/** Lies over the card until its location is scanned, and says where to walk. */
export function LockCover(): ReactNode {
  return (
    <View style={styles.cover}>
      <Emblem />
      <Text variant="overline" style={styles.soft}>
        Go to location
      </Text>
      <View testID="lock-location" style={styles.plate}>
        <Location />
      </View>
      <Wanted />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 12,
    backgroundColor: FIXED.cover,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: FIXED.glassEdge,
    backgroundColor: FIXED.glass,
  },
  plate: { alignSelf: 'stretch', padding: 12, borderRadius: RADIUS.field, backgroundColor: FIXED.white },
  soft: { color: FIXED.softWhite },
});
