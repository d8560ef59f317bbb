import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import { loadSound } from './sound';

const BUZZ_MS = 500;

/**
 * A wrong scan must be felt through a glove, and the system's error haptic is fainter than its heavy tap.
 * So the motor runs at full strength. The haptic is for Safari, which lets no page run the motor.
 */
async function buzz(): Promise<void> {
  await notificationAsync(NotificationFeedbackType.Error);
  Vibration.vibrate(BUZZ_MS);
}

const right = {
  sound: require('@/assets/sounds/right.wav'),
  haptic: () => impactAsync(ImpactFeedbackStyle.Heavy),
};
const wrong = { sound: require('@/assets/sounds/wrong.wav'), haptic: buzz };
const finished = {
  sound: require('@/assets/sounds/finished.wav'),
  haptic: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A question signals as a wrong scan does, so that the operator looks at the screen. */
const SIGNALS = { right, note: right, wrong, ask: wrong, finished };

const players = new Map<number, ReturnType<typeof loadSound>>();

function playerOf(sound: number): ReturnType<typeof loadSound> {
  const player = players.get(sound) ?? loadSound(sound);
  players.set(sound, player);
  player.catch(() => players.delete(sound));
  return player;
}

/** Loads the sounds, so that the first scan does not wait for them. */
export function prepareSounds(): void {
  for (const { sound } of Object.values(SIGNALS)) void playerOf(sound);
}

/** Answers a scan with a haptic and a sound. Work goes on where a device can give neither. */
export function signal(kind: keyof typeof SIGNALS, withSound: boolean): void {
  const { sound, haptic } = SIGNALS[kind];
  void Promise.allSettled([haptic(), withSound && playerOf(sound).then((play) => play())]);
}
