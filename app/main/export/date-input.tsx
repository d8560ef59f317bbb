import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf } from '@warehouse/core/export/period';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { DARK } from '@/constants/colors';
import { useColors } from '@/context/theme-context';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD` */
  day: string;
  onChange(day: string): void;
}

/** The system's date picker: a control of its own on iOS, and a dialog on Android. */
export function DateInput({ label, day, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const picker = {
    value: dayjs(day).toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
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
  const shown = dayjs(day).format('D MMM YYYY');
  return (
    <Button
      label={shown}
      aria-label={`${label} ${shown}`}
      kind="tinted"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
