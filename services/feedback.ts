import type { Feedback } from '@warehouse/core/loop/outcome';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { loadSound } from './sound';

const right = {
  sound: require('@/assets/sounds/right.wav'),
  haptic: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

const SIGNALS: Record<Feedback['kind'], { sound: number; haptic(): Promise<void> }> = {
  right,
  note: right,
  wrong: {
    sound: require('@/assets/sounds/wrong.wav'),
    haptic: () => notificationAsync(NotificationFeedbackType.Error),
  },
  finished: {
    sound: require('@/assets/sounds/finished.wav'),
    haptic: () => notificationAsync(NotificationFeedbackType.Success),
  },
};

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
export function signal(kind: Feedback['kind'], withSound: boolean): void {
  const { sound, haptic } = SIGNALS[kind];
  void Promise.allSettled([haptic(), withSound && playerOf(sound).then((play) => play())]);
}
