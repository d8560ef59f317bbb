import { useIsFocused } from '@react-navigation/native';
import { MAX_TEXT_LENGTH } from '@warehouse/core/model/fields';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { TARGET } from '@/constants/layout';
import { useSettings } from '@/context/settings-context';
import { ScanButton } from './camera/scan-button';
import { selectText } from './scanner/select-text';
import { useKeyCapture } from './scanner/use-key-capture';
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
  // On a phone, focus raises the keyboard over the results, so only those who use a scanner get it unasked.
  const keepsFocus = Platform.OS === 'web' || scanMode === 'bluetooth';
  useKeyCapture(field, inFront && keepsFocus, true);

  // A finished entry stays selected, so that the next one types over it even when it comes at a hand's pace.
  const [finished, setFinished] = useState<{ text: string }>();
  useLayoutEffect(() => {
    if (finished && field.current) selectText(field.current, finished.text.length);
  }, [finished]);
  const finish = (text: string): void => {
    onChange(text);
    setFinished({ text });
  };

  const submit = (text: string): void => {
    finish(text);
    if (!keepsFocus) field.current?.blur();
  };

  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <Input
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
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={onChange}
          onSubmitEditing={(event) => submit(event.nativeEvent.text)}
          onScan={(scan) => {
            finish(scan);
            // On Android, a scanner's Tab has moved the focus on.
            field.current?.focus();
          }}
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
