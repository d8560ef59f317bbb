import { lastDays, type Days } from '@warehouse/core/export/period';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateInput } from '@/components/date-input';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';

interface Props {
  /** Null for all that is not yet exported, however old. */
  days: Days | null;
  onChange(days: Days | null): void;
}

const VIEWS = [
  { value: 'unexported', label: 'Not exported' },
  { value: 'dates', label: 'By date' },
] as const;
const ENDS = [
  { end: 'from', label: 'Completed from' },
  { end: 'to', label: 'Completed to' },
] as const;

export function PeriodPicker({ days, onChange }: Props): ReactNode {
  return (
    <View style={styles.picker}>
      <Segmented
        label="Tasks to show"
        options={VIEWS}
        value={days ? 'dates' : 'unexported'}
        onChange={(view) => onChange(view === 'dates' ? (days ?? lastDays(7)) : null)}
      />
      {days && (
        <View style={styles.ends}>
          {ENDS.map(({ end, label }) => (
            <View key={end} style={styles.end}>
              <Text variant="label" ink="neutral" aria-hidden>
                {label}
              </Text>
              <DateInput
                label={label}
                value={days[end]}
                onChange={(day) => onChange({ ...days, [end]: day })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  ends: { flexDirection: 'row', gap: 8 },
  end: { flex: 1, gap: 6 },
});
