import type { Wedge } from '@warehouse/core/scan/wedge';
import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

function fill(input: TextInput | null, text: string): void {
  if (input instanceof HTMLInputElement && input.value !== text) input.value = text;
}

/**
 * Reports a scan's characters without putting each into the hidden field, which would lay the page out again
 * for every one. The field gets them before any other key or input, and when it comes into view.
 */
export function useHeldKeys(
  field: RefObject<TextInput | null>,
  wedge: Wedge,
  { active, shown }: { active: boolean; shown: boolean },
  onText: (text: string, at: number) => void,
): void {
  const report = useEffectEvent(onText);
  useLayoutEffect(() => {
    if (!active) return;
    const isOurs = ({ target }: Event): boolean =>
      target instanceof HTMLInputElement && target === (field.current as unknown);
    const catchUp = (): void => fill(field.current, wedge.pending);
    const hold = (event: Event, text: string): void => {
      event.preventDefault();
      event.stopPropagation();
      report(wedge.pending + text, event.timeStamp);
    };
    const onKeyDown = (event: KeyboardEvent): void => {
      const plain = event.key.length === 1 && !event.ctrlKey && !event.altKey && !event.metaKey;
      if (plain && !shown && isOurs(event)) hold(event, event.key);
      else if (event.key !== 'Shift' && event.key !== 'Enter') catchUp();
    };
    const onKeyUp = (event: KeyboardEvent): void => {
      // A sheet closes when Escape is let go. No other key's release concerns the page.
      if (isOurs(event) && event.key !== 'Escape') event.stopPropagation();
    };
    const onBeforeInput = (event: InputEvent): void => {
      if (!isOurs(event)) return;
      // A handheld's built-in scanner sends text and no keys. The field would drop the Enter at its end.
      const text = event.inputType === 'insertText' ? event.data : null;
      const held = text && (!shown || /[\r\n]/.test(text));
      if (held) hold(event, text);
      if (shown || !held) catchUp();
    };
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('keyup', onKeyUp, options);
    window.addEventListener('beforeinput', onBeforeInput, options);
    catchUp();
    return () => listening.abort();
  }, [field, wedge, active, shown]);
}
