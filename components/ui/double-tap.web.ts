import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './double-tap-limits';

/** Over react-native-web's modals, which stand at 9,999. */
const ON_TOP = 10_000;

/**
 * For a moment, an invisible disc lies over the spot that was tapped, and takes another tap there.
 * A browser clicks and focuses outside React Native's touch handling, so claiming the touch would not do.
 */
export function blockSecondTap(tap: GestureResponderEvent | undefined): void {
  const click = tap?.nativeEvent;
  // A click with no count comes from a keyboard or a screen reader.
  if (!(click instanceof MouseEvent) || click.detail === 0) return;
  const disc = document.createElement('div');
  Object.assign(disc.style, {
    position: 'fixed',
    zIndex: ON_TOP,
    left: `${click.clientX - DOUBLE_TAP_REACH}px`,
    top: `${click.clientY - DOUBLE_TAP_REACH}px`,
    padding: `${DOUBLE_TAP_REACH}px`,
    borderRadius: '50%',
    touchAction: 'none',
  });
  document.body.append(disc);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const remove = (): void => {
    disc.remove();
    window.removeEventListener('keydown', remove, true);
  };
  const removeSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(remove, DOUBLE_TAP_MS);
  };
  // The time runs from when the tap's result is drawn, so that a slow screen does not use it up.
  requestAnimationFrame(removeSoon);
  disc.addEventListener('pointerdown', removeSoon, { once: true });
  disc.addEventListener('mousedown', (event) => event.preventDefault());
  // Two taps with a scan between them are both meant.
  window.addEventListener('keydown', remove, true);
}

/** The disc leaves the app's root nothing to claim. */
export function isSecondTap(): boolean {
  return false;
}
