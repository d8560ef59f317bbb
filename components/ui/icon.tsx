import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { inkColor, type Ink } from './text';

interface Props {
  name: IconName;
  size?: number;
}

export function Icon({ name, size = 20, ink = 'text' }: Props & { ink?: Ink }): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useColors(), ink)} />;
}

/** An icon in a tinted circle of the given size. */
export function IconDisc({ name, size = 36, tone = 'accent' }: Props & { tone?: ToneName }): ReactNode {
  const backgroundColor = useColors()[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
