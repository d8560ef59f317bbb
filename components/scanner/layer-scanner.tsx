import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BENCH_WIDTH, COLUMN, GUTTER, TARGET } from '@/constants/layout';
import { KeyField } from './key-field';
import { openLayer, useScanRouting } from './scan-routing';

/** A sheet or a camera has the keyboard to itself, so it needs a scanner field of its own. */
export function LayerScanner(): ReactNode {
  const id = useId();
  const { top } = useSafeAreaInsets();
  useLayoutEffect(() => openLayer(id), [id]);
  const listener = useScanRouting((routing) => (routing.layers.at(-1) === id ? routing.listener : null));
  return (
    listener && (
      <View style={[styles.floating, { top: top + TARGET.loop + 8 }]}>
        <KeyField {...listener} active inLayer />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  floating: { ...COLUMN, maxWidth: BENCH_WIDTH, position: 'absolute', zIndex: 1, paddingHorizontal: GUTTER },
});
