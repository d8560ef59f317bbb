import type { TextStyle, ViewStyle } from 'react-native';

export const GUTTER = 16;
export const RADIUS = { field: 12, card: 16, large: 20, pill: 999 } as const;
/** The smallest thing to tap, and the size for gloves in the loop. */
export const TARGET = { normal: 48, loop: 64 } as const;

/** Keeps content readable on a tablet or a desk. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const satisfies ViewStyle;

/** The loop and sheets are narrower still, to stay within a thumb's reach. */
export const BENCH_WIDTH = 560;

export const CODE_FONT = 'JetBrainsMono_700Bold';

export const TYPE = {
  title: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, fontWeight: '800', letterSpacing: -0.3 },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  label: { fontSize: 13, fontWeight: '700' },
  overline: { fontSize: 12, fontWeight: '800', letterSpacing: 1.2, textTransform: 'uppercase' },
  code: { fontSize: 16, fontFamily: CODE_FONT, fontVariant: ['no-contextual', 'no-common-ligatures'] },
} as const satisfies Record<string, TextStyle>;
