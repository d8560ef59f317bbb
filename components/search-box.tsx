import { useIsFocused } from '@react-navigation/native';
import { MAX_TEXT_LENGTH } from '@warehouse/core/model/fields';
import { Wedge } from '@warehouse/core/scan/wedge';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { TARGET } from '@/constants/layout';
import { useSettings } from '@/context/settings-context';
import { ScanButton } from './camera/scan-button';
import { selectText } from './scanner/select-text';
import { useKeyCapture } from './scanner/use-key-capture';
import { useSuffix } from './scanner/use-suffix';
import { IconButton } from './ui/button';
import { Icon } from './ui/icon';
import { Input } from './ui/text-field';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

/** One field for typing, a keyboard scanner and the camera. A scan replaces whatever stood in it. */
export function SearchBox({ label, placeholder, value, onChange }: Props): ReactNode {
  const { scanMode } = useSettings().settings;
  const inFront = useIsFocused();
  const field = useRef<TextInput>(null);
  const [wedge] = useState(() => new Wedge({ clearsAtOnce: true }));
  // On a phone, focus raises the keyboard over the results, so only those who use a scanner get it unasked.
  useKeyCapture(field, inFront && (Platform.OS === 'web' || scanMode === 'bluetooth'), true);

  // A finished entry stays selected, so that the next one types over it.
  const [finished, setFinished] = useState<{ text: string }>();
  useLayoutEffect(() => {
    if (finished && field.current) selectText(field.current, finished.text.length);
  }, [finished]);
  const finish = (text: string): void => {
    wedge.change('', -Infinity);
    wedge.change(text, -Infinity);
    onChange(text);
    setFinished({ text });
  };

  const change = (text: string, at: number): void => {
    const scan = wedge.change(text, at).at(-1);
    if (scan) finish(scan.value);
    else onChange(text);
  };
  const suffixProps = useSuffix(field, wedge, inFront, (_suffix, at) => {
    const entry = wedge.end(at);
    finish(entry?.value ?? '');
    if (!entry || entry.typed) field.current?.blur();
  });

  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <Input
          {...suffixProps}
          ref={field}
          role="searchbox"
          label={label}
          placeholder={placeholder}
          value={value}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          style={[styles.input, value !== '' && styles.filled]}
          onChange={(event) => change(event.nativeEvent.text, event.timeStamp)}
        />
        <View style={styles.lens}>
          <Icon name="search" ink="quiet" />
        </View>
        {value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            tone="neutral"
            style={styles.clear}
            onPress={() => {
              finish('');
              field.current?.focus();
            }}
          />
        )}
      </View>
      <ScanButton onCode={finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  box: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 40 },
  filled: { paddingRight: TARGET.normal },
  lens: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
