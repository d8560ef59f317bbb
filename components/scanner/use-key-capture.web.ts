import { GROUP_SEPARATOR } from '@warehouse/core/scan/gs1';
import { SUFFIX_WAIT_MS } from '@warehouse/core/scan/wedge';
import { useEffect, useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/**
 * Moves focus to the scanner's field when a character is typed, and so before that character lands.
 * Between scans the keyboard can still reach every button.
 */
export function useKeyCapture(field: RefObject<TextInput | null>, active: boolean, typing: boolean): void {
  useEffect(() => {
    if (!active) return;
    field.current?.focus();
    if (typing) return;
    // A tap on a button leaves focus where the next scan needs it.
    const keepFocus = (event: MouseEvent): void => {
      if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
    };
    window.addEventListener('mousedown', keepFocus);
    return () => window.removeEventListener('mousedown', keepFocus);
  }, [field, active, typing]);

  useLayoutEffect(() => {
    let lastCharacterAt = -Infinity;
    const onKeyDown = (event: KeyboardEvent): void => {
      const inField = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (active && event.ctrlKey && !event.altKey && event.key === ']') {
        // A keyboard has no key for GS1's separator, so scanners send Ctrl+].
        event.preventDefault();
        field.current?.focus();
        document.execCommand('insertText', false, GROUP_SEPARATOR);
      } else if (inField) {
        return;
      } else if (/^\S$/u.test(event.key) && !event.ctrlKey && !event.metaKey) {
        lastCharacterAt = event.timeStamp;
        if (active) field.current?.focus();
      } else if (event.timeStamp - lastCharacterAt < SUFFIX_WAIT_MS && ['Enter', ' '].includes(event.key)) {
        // A scan while a sheet is open must not press the sheet's button.
        event.preventDefault();
        event.stopPropagation();
      }
    };
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [field, active]);
}
