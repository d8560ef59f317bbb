import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FIXED, type Colors, type ToneName } from '@/constants/colors';
import { TYPE } from '@/constants/layout';
import { useColors } from '@/context/theme-context';

export type Ink = 'text' | 'quiet' | 'white' | ToneName;

export function inkColor(colors: Colors, ink: Ink): string {
  if (ink === 'white') return FIXED.white;
  return ink === 'text' || ink === 'quiet' ? colors[ink] : colors[ink].text;
}

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, style, ...props }: Props): ReactNode {
  const color = inkColor(useColors(), ink);
  return <NativeText {...props} style={[styles[variant], centered && styles.centered, { color }, style]} />;
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });
