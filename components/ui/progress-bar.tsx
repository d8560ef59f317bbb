import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ToneName } from '@/constants/colors';
import { useColors } from '@/context/theme-context';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: ToneName;
  height?: number;
}

export function ProgressBar({ label, value, tone = 'accent', height = 6 }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height, borderRadius: height, overflow: 'hidden', backgroundColor: colors.hairline }}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: colors[tone].vivid }} />
    </View>
  );
}
