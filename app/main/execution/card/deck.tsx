import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';

const TURN_DISTANCE = 70;
const SETTLE = { duration: 140 };

interface Props extends PropsWithChildren {
  index: number;
  count: number;
  onTurn(index: number): void;
}

/** Holds the card at `index`, which swipes to its neighbours. */
export function Deck({ index, count, onTurn, children }: Props): ReactNode {
  const styles = useStyles();
  const shift = useSharedValue(0);
  const shown = useRef(index);
  useEffect(() => {
    const from = Math.sign(index - shown.current) * TURN_DISTANCE;
    shown.current = index;
    if (from !== 0) shift.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, SETTLE)));
  }, [index, shift]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }) => {
      shift.set(withTiming(0, SETTLE));
      if (Math.abs(translationX) > TURN_DISTANCE) onTurn(index - Math.sign(translationX));
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <View style={styles.fill}>
      {index > 0 && <View style={[styles.neighbour, styles.before]} />}
      {index < count - 1 && <View style={[styles.neighbour, styles.after]} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.fill, moved]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  neighbour: {
    position: 'absolute',
    top: 16,
    bottom: 16,
    width: 60,
    borderRadius: RADIUS.card,
    backgroundColor: colors.outline,
    opacity: 0.6,
  },
  before: { left: -7 },
  after: { right: -7 },
}));
