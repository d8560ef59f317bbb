import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/**
 * Reports a scan's characters without putting each into the hidden field, which would lay the page out again
 * for every one. The field gets them before any other key or input, and when it comes into view.
 */
export function useHeldKeys(
  field: RefObject<TextInput | null>,
  active: boolean,
  onText: (text: string, at: number) => void,
): void {
  const report = useEffectEvent(onText);
  useEffect(() => {
    const input = field.current;
    if (!active || !(input instanceof HTMLInputElement)) return;
    let held = '';
    const release = (): void => {
      if (held) input.value += held;
      held = '';
    };
    const hold = (event: KeyboardEvent): void => {
      if (event.key === 'Shift') return;
      // Enter ends the scan and empties the field.
      if (event.key === 'Enter' && event.target === input) held = '';
      const plain = event.key.length === 1 && !event.ctrlKey && !event.altKey && !event.metaKey;
      if (!plain || event.target !== input) return release();
      event.preventDefault();
      event.stopImmediatePropagation();
      held += event.key;
      report(input.value + held, event.timeStamp);
    };
    const hush = (event: KeyboardEvent): void => {
      if (event.target === input) event.stopImmediatePropagation();
    };
    window.addEventListener('keydown', hold, true);
    window.addEventListener('keyup', hush, true);
    input.addEventListener('beforeinput', release);
    return () => {
      window.removeEventListener('keydown', hold, true);
      window.removeEventListener('keyup', hush, true);
      input.removeEventListener('beforeinput', release);
      release();
    };
  }, [field, active]);
}
