import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

const CHECK_MS = 250;

/** Keeps focus in the scanner's field, which a phone moves on Tab and when a sheet or the keyboard closes. */
export function useKeyCapture(field: RefObject<TextInput | null>, active: boolean, typing: boolean): void {
  useEffect(() => {
    if (!active) return field.current?.blur();
    field.current?.focus();
    // Someone who types may put the keyboard away.
    if (typing) return;
    const timer = setInterval(() => field.current?.isFocused() || field.current?.focus(), CHECK_MS);
    return () => clearInterval(timer);
  }, [field, active, typing]);
}
