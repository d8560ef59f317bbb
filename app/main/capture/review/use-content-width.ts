import { useWindowDimensions } from 'react-native';
import { BENCH_WIDTH, GUTTER } from '@/constants/layout';

/** The width inside a review or a sheet. It is known ahead of layout, so nothing jumps as the review opens. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, BENCH_WIDTH) - 2 * GUTTER;
}
