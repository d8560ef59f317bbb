import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay } from '@warehouse/core/text/times';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { DARK } from '@/constants/colors';
import { useColors } from '@/context/theme-context';

export interface DateInputProps {
  label: string;
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD`, or for a time `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

/** The system's date or time picker: a control of its own on iOS, and a dialog on Android. */
export function DateInput({ label, mode = 'date', value, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const picker = {
    mode,
    value: dayjs(mode === 'date' ? value : `2000-01-01T${value}`).toDate(),
    onValueChange: (_: unknown, date: Date) =>
      onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.accent.fill}
        themeVariant={colors === DARK ? 'dark' : 'light'}
      />
    );
  }
  const shown = mode === 'date' ? formatDay(value) : value;
  return (
    <Button
      label={shown}
      aria-label={`${label} ${shown}`}
      kind="tinted"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
