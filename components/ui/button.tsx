import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FIXED, type Colors, type ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/labels';
import { RADIUS, TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { Icon } from './icon';
import { inkColor, Text, type Ink } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** `glass` is for surfaces that are always dark. */
type Kind = 'filled' | 'tinted' | 'plain' | 'glass';

interface Props extends TouchableProps {
  label: string;
  kind?: Kind;
  tone?: ToneName;
}

function paint(colors: Colors, kind: Kind, tone: ToneName): { backgroundColor?: string; ink: Ink } {
  if (kind === 'filled') return { backgroundColor: colors[tone].fill, ink: 'white' };
  if (kind === 'glass') return { backgroundColor: FIXED.glass, ink: 'white' };
  return { backgroundColor: kind === 'tinted' ? colors[tone].tint : undefined, ink: tone };
}

export function Button(props: Props & { icon?: IconName; busy?: boolean; large?: boolean }): ReactNode {
  const { label, icon, kind = 'filled', tone = 'accent', busy, large, disabled, style, ...rest } = props;
  const colors = useColors();
  const { backgroundColor, ink } = paint(colors, kind, tone);
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.round, styles.button, large && styles.large, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Text variant="strong" ink={ink} centered style={[styles.label, large && styles.largeLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button whose label is only spoken. */
export function IconButton(props: Props & { icon: IconName; size?: number }): ReactNode {
  const { label, icon, kind = 'plain', tone = 'accent', size = TARGET.normal, style, ...rest } = props;
  const { backgroundColor, ink } = paint(useColors(), kind, tone);
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon name={icon} size={size / 2} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  button: {
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET.normal,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  large: { minHeight: TARGET.loop },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 19 },
});
