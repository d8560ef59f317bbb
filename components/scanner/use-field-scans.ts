import { ScanInField } from '@warehouse/core/scan/scan-in-field';
import type { Suffix } from '@warehouse/core/scan/wedge';
import { useLayoutEffect, useReducer, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { useSettings } from '@/context/settings-context';
import { scanListener } from './scan-routing';
import { usePause } from './use-pause';

/**
 * The handlers by which a field notices that a scanner typed into it. The field gets its text back, and the
 * scan goes to `onScan`, or else to the screen's scanner field. Where neither exists, it stays as typed text.
 */
export function useFieldScans(props: TextInputProps, onScan?: (value: string) => void): TextInputProps {
  const { suffix: expectedSuffix } = useSettings().settings;
  const [watch] = useState(() => new ScanInField({ batchesKeys: Platform.OS !== 'web' }));
  const { value } = props;
  // A scan may put back the very value that the field already had, so it is read again after each one.
  const [scans, countScan] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    if (value !== undefined) watch.holds(value);
  }, [watch, value, scans]);

  // A busy screen handles a key late, but a browser says when it was pressed.
  const pressedAt = useRef<number>(undefined);
  const timeOfKey = (): number => {
    const at = pressedAt.current ?? performance.now();
    pressedAt.current = undefined;
    return at;
  };

  /** True when the suffix was a scanner's, and so is not the field's to act on. */
  const endsScan = (suffix: Suffix): boolean => {
    const now = timeOfKey();
    const listener = scanListener();
    const scan = (onScan || listener) && watch.end(suffix, now);
    if (!scan) return watch.justEnded(now);
    props.onChangeText?.(scan.textBefore);
    countScan();
    if (onScan) onScan(scan.value);
    else listener?.onEntry(scan.value, suffix);
    return true;
  };
  const awaitPause = usePause(() => endsScan('none'));

  return {
    onChangeText(text) {
      const suffix = watch.change(text, timeOfKey());
      props.onChangeText?.(text);
      if (suffix) endsScan(suffix);
      else if (expectedSuffix === 'none') awaitPause();
    },
    onSelectionChange(event) {
      watch.selects(event.nativeEvent.selection);
      props.onSelectionChange?.(event);
    },
    onSubmitEditing(event) {
      if (!endsScan('enter')) props.onSubmitEditing?.(event);
    },
    onKeyPress(event) {
      const { key } = event.nativeEvent;
      if (Platform.OS === 'web') pressedAt.current = event.timeStamp;
      const suffix = key === 'Tab' ? 'tab' : key === 'Enter' && 'enter';
      if (suffix && endsScan(suffix)) event.preventDefault();
      else props.onKeyPress?.(event);
    },
    onBlur(event) {
      // Android reports no hardware key: its Tab shows only as focus moving on.
      if (expectedSuffix === 'tab') endsScan('tab');
      props.onBlur?.(event);
    },
  };
}
