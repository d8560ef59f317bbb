import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../ui/button';

const MOST_SHOWN = 6;

/** Known values for the field above, each taken with one tap. */
export function Suggestions({
  values,
  onChoose,
}: {
  values: string[];
  onChoose(value: string): void;
}): ReactNode {
  if (values.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {values.slice(0, MOST_SHOWN).map((value) => (
        <Button
          key={value}
          label={value}
          aria-label={`Use ${value}`}
          kind="tinted"
          onPress={() => onChoose(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
