import { MAX_SHOWN_COLUMNS } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { Choice } from '@/components/ui/choice-sheet';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface Props {
  columns: readonly Choice<number>[];
  shown: readonly number[];
  onChange(shown: number[]): void;
  onClose(): void;
}

export function ShownColumnsSheet({ columns, shown, onChange, onClose }: Props): ReactNode {
  function toggle(column: number, ticked: boolean): void {
    onChange(
      ticked ? [...shown, column].slice(0, MAX_SHOWN_COLUMNS) : shown.filter((other) => other !== column),
    );
  }
  return (
    <Sheet title="Show on the task" onClose={onClose}>
      <Text ink="quiet">
        Choose up to {MAX_SHOWN_COLUMNS} columns. Operators see them, and Search finds them.
      </Text>
      <Section>
        {columns.map(({ value, label, detail }) => (
          <CheckRow
            key={value}
            label={label}
            detail={detail}
            value={shown.includes(value)}
            onChange={(ticked) => toggle(value, ticked)}
          />
        ))}
      </Section>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
