import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { blockSecondTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Every tap counts, however quick, as on a stepper or a keypad. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be tapped. It shows a press, fades when disabled, and takes a double tap as one. */
export function Touchable({ repeats, style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(tap) => {
        if (!repeats) blockSecondTap(tap);
        return onPress?.(tap);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
