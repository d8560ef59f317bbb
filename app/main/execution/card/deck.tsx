import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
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
import { positionOf } from '../dock';
import { useLine, useLoopStore } from '../use-loop';

const TURN_DISTANCE = 70;
const SETTLE = { duration: 140 };

function Neighbours(): ReactNode {
  const styles = useStyles();
  const { before, after } = useLine((view) => ({
    before: positionOf(view) > 0,
    after: positionOf(view) < view.walk.lines.length - 1,
  }));
  return (
    <>
      {before && <View style={[styles.neighbour, styles.before]} />}
      {after && <View style={[styles.neighbour, styles.after]} />}
    </>
  );
}

/** Holds the card, which swipes to its neighbours. One card serves every line. */
export function Deck({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const store = useLoopStore();
  const shift = useSharedValue(0);
  useEffect(
    () =>
      store.subscribe(({ view, feedback }, { view: before }) => {
        if (!view || !before || view.line.id === before.line.id) return;
        // The lock that falls after a confirmation already shows the change, and its location is read sooner at rest.
        if (view.step === 'location' && feedback?.kind === 'finished') return;
        const from = positionOf(view) < positionOf(before) ? -TURN_DISTANCE : TURN_DISTANCE;
        shift.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, SETTLE)));
      }),
    [store, shift],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }) => {
      shift.set(withTiming(0, SETTLE));
      const { view, send } = store.getState();
      const neighbour = view?.walk.lines[positionOf(view) - Math.sign(translationX)];
      if (neighbour && Math.abs(translationX) > TURN_DISTANCE)
        void send({ type: 'goTo', lineId: neighbour.id });
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <View style={styles.fill}>
      <Neighbours />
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
