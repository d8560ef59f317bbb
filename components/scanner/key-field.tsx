import type { Suffix } from '@warehouse/core/scan/wedge';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { useSettings } from '@/context/settings-context';
import { IconButton } from '../ui/button';
import { PlainInput } from '../ui/plain-input';
import type { ScanListener } from './scan-routing';
import { useHeldKeys } from './use-held-keys';
import { useKeyCapture } from './use-key-capture';
import { usePause } from './use-pause';
import { useSuffix } from './use-suffix';

/** Safari and Firefox ignore `showSoftInputOnFocus`, and would raise their keyboard for the hidden field. */
const HIDDEN_INPUT_MODE = Platform.OS === 'web' && !('virtualKeyboard' in navigator) ? 'none' : undefined;

export interface KeyFieldProps extends ScanListener, PropsWithChildren {
  /** This field has the keyboard. */
  active: boolean;
  inLayer?: boolean;
  /** Shows the field and the on-screen keyboard, in place of the children. */
  typing?: boolean;
  placeholder?: string;
  /** Takes a scan with no suffix, whatever the settings say. */
  endsOnPause?: boolean;
}

/** Collects a scanner's keystrokes in a hidden field behind its children. Text with no suffix comes into view. */
export function KeyField(props: KeyFieldProps): ReactNode {
  const { wedge, active, inLayer, typing = false, placeholder, endsOnPause, onEntry, children } = props;
  const { suffix: expectedSuffix } = useSettings().settings;
  const field = useRef<TextInput>(null);
  const [leftOver, setLeftOver] = useState('');
  const shown = typing || (active && leftOver !== '');

  const awaitPause = usePause(() => {
    if (!active) return;
    const scan = endsOnPause || expectedSuffix === 'none' ? wedge.endAtPause() : null;
    if (!wedge.pending) {
      wedge.reset();
      field.current?.clear();
    }
    setLeftOver(wedge.pending);
    if (scan) onEntry(scan, 'none');
  });
  // Another field may have left text behind, or finished the text that this one showed.
  const takeOver = useEffectEvent(awaitPause);
  useEffect(() => takeOver(), [active]);

  // Times are the events' own, since a busy screen can handle a keystroke late.
  const change = (text: string, at: number): void => {
    for (const { value, suffix } of wedge.change(text, at)) onEntry(value, suffix);
    awaitPause();
  };
  const end = (suffix: Suffix | null, at: number): void => {
    const entry = wedge.end(at);
    field.current?.clear();
    setLeftOver('');
    if (entry) onEntry(entry.value, entry.typed ? null : suffix);
  };
  const suffixProps = useSuffix(field, wedge, active, end);
  useKeyCapture(field, active, typing);
  useHeldKeys(field, wedge, { active, shown }, change);

  return (
    <View style={styles.row}>
      {!shown && <View style={styles.fill}>{children}</View>}
      <PlainInput
        key={String(typing)}
        ref={field}
        code
        label={inLayer ? 'Scanner' : 'Code'}
        {...(inLayer && !shown && { 'aria-hidden': true, tabIndex: -1 })}
        placeholder={placeholder}
        defaultValue={leftOver}
        style={shown ? styles.fill : styles.hidden}
        showSoftInputOnFocus={typing}
        inputMode={typing ? undefined : HIDDEN_INPUT_MODE}
        returnKeyType="go"
        onChange={(event) => change(event.nativeEvent.text, event.timeStamp)}
        {...suffixProps}
      />
      {shown && (
        <IconButton
          label="Submit code"
          icon="arrow-forward"
          kind="filled"
          onPress={() => end(null, Infinity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  hidden: { position: 'absolute', width: 1, height: 1, minHeight: 0, paddingHorizontal: 0, opacity: 0 },
});
