import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';
import { RADIUS } from '@/constants/layout';

export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  const uri = `data:image/svg+xml;base64,${btoa(renderSVG(text, { border: 3 }))}`;
  return (
    <Image accessible accessibilityLabel={label} source={{ uri }} cachePolicy="none" style={styles.code} />
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: 210, height: 210, borderRadius: RADIUS.field },
});
