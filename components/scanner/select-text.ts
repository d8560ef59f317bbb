import type { TextInput } from 'react-native';

export function selectText(field: TextInput, length: number): void {
  field.setSelection(0, length);
}
