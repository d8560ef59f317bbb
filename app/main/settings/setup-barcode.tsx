import { SETUP_BARS } from '@warehouse/core/scan/scanner-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

const NARROW_BAR = 2;

/** Black on white in either theme, as a scanner needs. */
export function SetupBarcode(): ReactNode {
  return (
    <View accessible role="img" aria-label="Set-up barcode" style={styles.plate}>
      {[...SETUP_BARS].map((width, index) => (
        <View key={index} style={[{ width: Number(width) * NARROW_BAR }, index % 2 === 0 && styles.bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    justifyContent: 'center',
    height: 112,
    paddingVertical: 16,
    borderRadius: RADIUS.field,
    backgroundColor: FIXED.white,
  },
  bar: { backgroundColor: FIXED.black },
});
