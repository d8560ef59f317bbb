import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { FIXED } from '@/constants/colors';
import { GUTTER, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: `0 2px 8px ${FIXED.shadow}`,
    padding: GUTTER,
    gap: 10,
  },
}));
