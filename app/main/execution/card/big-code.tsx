import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/text';
import { BENCH_WIDTH } from '@/constants/layout';

/** The width of a monospace character, as a share of its size. */
const ADVANCE = 0.61;

interface Props {
  code: string;
  /** The width that the gutters and the padding around it take. */
  inset: number;
  color?: string;
}

/** A location, as large as fits on one line. */
export function BigCode({ code, inset, color }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const fitting = (Math.min(width, BENCH_WIDTH) - inset) / (code.length * ADVANCE);
  const fontSize = Math.floor(Math.max(22, Math.min(height > 700 ? 68 : 48, fitting)));
  return (
    <Text
      variant="code"
      centered
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.15 }, color ? { color } : null]}
    >
      {code}
    </Text>
  );
}
