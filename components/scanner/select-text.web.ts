import type { TextInput } from 'react-native';

export function selectText(field: TextInput, length: number): void {
  if (field instanceof HTMLInputElement) field.setSelectionRange(0, length);
}
