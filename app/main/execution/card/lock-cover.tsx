import type { LineView } from '@warehouse/core/loop/line-view';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { BigCode } from './big-code';

/** Lies over the card until its location is scanned, and says where to walk. */
export function LockCover({ view: { line, description } }: { view: LineView }): ReactNode {
  const goods = description || line.sku;
  return (
    <View testID="lock" style={StyleSheet.absoluteFill}>
      <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />
      <View style={styles.cover}>
        <View style={styles.disc}>
          <Icon name="lock-closed" size={28} ink="white" />
        </View>
        <Text variant="overline" style={styles.soft}>
          Go to location
        </Text>
        <View testID="lock-location" style={styles.plate}>
          <BigCode code={line.locationCode} inset={84} color={FIXED.plateText} />
        </View>
        <Text variant="strong" centered numberOfLines={2} style={styles.soft}>
          {line.expectedQty === null ? goods : `${line.expectedQty} × ${goods}`}
        </Text>
      </View>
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
    backgroundColor: FIXED.lock,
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
