import { END_OF_TRANSMISSION, GROUP_SEPARATOR, RECORD_SEPARATOR } from '@warehouse/core/scan/scanner-profile';
import { SUFFIX_WAIT_MS } from '@warehouse/core/scan/wedge';
import { useEffect, useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A keyboard has no keys for control characters, so scanners send these with Ctrl. */
const CONTROL_KEYS: Record<string, string> = {
  ']': GROUP_SEPARATOR,
  '^': RECORD_SEPARATOR,
  '6': RECORD_SEPARATOR,
  d: END_OF_TRANSMISSION,
};

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/**
 * Moves focus to the scanner's field when a character is typed, and so before that character lands.
 * Between scans the keyboard can still reach every button.
 */
export function useKeyCapture(field: RefObject<TextInput | null>, active: boolean, typing: boolean): void {
  useEffect(() => {
    const input = field.current;
    if (!active || !input) return;
    if (typing || !isTextField(document.activeElement)) input.focus();
    // A tap on a button leaves focus where the next scan needs it.
    const keepFocus = (event: MouseEvent): void => {
      if (!typing && !isTextField(event.target)) event.preventDefault();
    };
    window.addEventListener('mousedown', keepFocus);
    return () => {
      window.removeEventListener('mousedown', keepFocus);
      input.blur();
    };
  }, [field, active, typing]);

  useLayoutEffect(() => {
    if (!active) return;
    let lastCharacterAt = -Infinity;
    const onKeyDown = (event: KeyboardEvent): void => {
      const { key, ctrlKey, altKey, metaKey, target, timeStamp } = event;
      const inScan = timeStamp - lastCharacterAt < SUFFIX_WAIT_MS;
      const control = ctrlKey && !altKey && (inScan || key === ']') && CONTROL_KEYS[key.toLowerCase()];
      if (!control && (ctrlKey || metaKey || !/^\S$/u.test(key))) return;
      lastCharacterAt = timeStamp;
      if (!isTextField(target)) field.current?.focus();
      if (!control) return;
      event.preventDefault();
      document.execCommand('insertText', false, control);
    };
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [field, active]);
}
