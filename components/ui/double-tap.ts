import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './double-tap-limits';

let lastTap: NativeTouchEvent | undefined;

/** For a moment, another tap at this spot does nothing, whatever has come to stand there. */
export function blockSecondTap(tap: GestureResponderEvent | undefined): void {
  lastTap = tap?.nativeEvent;
}

/** The app's root claims such a touch, so that it reaches no screen, tab or sheet. */
export function isSecondTap({ nativeEvent: touch }: GestureResponderEvent): boolean {
  if (!lastTap) return false;
  const distance = Math.hypot(touch.pageX - lastTap.pageX, touch.pageY - lastTap.pageY);
  return touch.timestamp - lastTap.timestamp < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}
