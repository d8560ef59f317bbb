import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, TARGET, TYPE } from '@/constants/layout';
import { themedStyles, useColors } from '@/context/theme-context';

export interface PlainInputProps extends TextInputProps {
  label: string;
  /** For SKUs, locations and serials: the code face, and no help from the keyboard. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

/** The look of every input. Screens use `Input`, which also tells a scan from typing. */
export function PlainInput({ label, code, style, ...props }: PlainInputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().quiet}
      {...(code && { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false })}
      {...props}
      style={[styles.input, code && styles.code, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...TYPE.body,
    minHeight: TARGET.normal,
    minWidth: 0,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent.vivid,
  },
  code: TYPE.code,
}));
