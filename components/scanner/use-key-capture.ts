import { useEffect, type RefObject } from 'react';
import { TextInput } from 'react-native';

const CHECK_MS = 250;

/**
 * Keeps focus in the scanner's field unless another field has it. A phone moves focus on Tab and when a sheet
 * or the keyboard closes, and on Android a scan's Enter would then press whichever button has it.
 */
export function useKeyCapture(field: RefObject<TextInput | null>, active: boolean, typing: boolean): void {
  useEffect(() => {
    const input = field.current;
    if (!active || !input) return;
    const takeFreeFocus = (): void => {
      if (!TextInput.State.currentlyFocusedInput()) input.focus();
    };
    if (typing) input.focus();
    else takeFreeFocus();
    // Someone who types may put the keyboard away.
    const timer = typing ? undefined : setInterval(takeFreeFocus, CHECK_MS);
    return () => {
      clearInterval(timer);
      input.blur();
    };
  }, [field, active, typing]);
}
