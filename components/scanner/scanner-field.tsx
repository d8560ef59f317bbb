import { useIsFocused } from '@react-navigation/native';
import { SUFFIX_WAIT_MS, Wedge } from '@warehouse/core/scan/wedge';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import type { Settings } from '@/services/settings';
import { IconButton } from '../ui/button';
import { Input } from '../ui/text-field';
import { useHeldKeys } from './use-held-keys';
import { useKeyCapture } from './use-key-capture';
import { useSuffix } from './use-suffix';

type Suffix = Settings['suffix'];

interface Props extends PropsWithChildren {
  /** False while a sheet or another field needs the keys. */
  active?: boolean;
  /** Shows the field and the on-screen keyboard, in place of the children. */
  typing?: boolean;
  placeholder?: string;
  /** `suffix` is null for text that was typed by hand. */
  onEntry(value: string, suffix: Suffix | null): void;
}

/** Collects a scanner's keystrokes in a hidden field behind its children. Text with no suffix comes into view. */
export function ScannerField({
  active = true,
  typing = false,
  placeholder,
  onEntry,
  children,
}: Props): ReactNode {
  const field = useRef<TextInput>(null);
  const idle = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [wedge] = useState(() => new Wedge({ clearsAtOnce: Platform.OS === 'web' }));
  const [leftOver, setLeftOver] = useState(false);
  const listening = useIsFocused() && active;
  useKeyCapture(field, listening, typing);
  useEffect(() => () => clearTimeout(idle.current), []);

  // Times are the events' own, since a busy screen can handle a keystroke late.
  const change = (text: string, at: number): void => {
    for (const { value } of wedge.change(text, at)) onEntry(value, 'tab');
    clearTimeout(idle.current);
    idle.current = setTimeout(() => {
      if (!wedge.pending) field.current?.clear();
      setLeftOver(wedge.pending !== '');
    }, SUFFIX_WAIT_MS);
  };
  const end = (suffix: Suffix | null, at: number): void => {
    const entry = wedge.end(at);
    field.current?.clear();
    setLeftOver(false);
    if (entry) onEntry(entry.value, entry.typed ? null : suffix);
  };
  const suffixProps = useSuffix(field, wedge, listening, end);

  const shown = typing || leftOver;
  useHeldKeys(field, listening && !shown, change);
  return (
    <View style={styles.row}>
      {!shown && <View style={styles.fill}>{children}</View>}
      <Input
        key={String(typing)}
        ref={field}
        code
        label="Code"
        placeholder={placeholder}
        style={shown ? styles.fill : styles.hidden}
        showSoftInputOnFocus={typing}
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
