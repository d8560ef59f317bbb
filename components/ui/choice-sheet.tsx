import type { ReactNode } from 'react';
import type { Badge } from '@/constants/labels';
import { CheckRow } from './row';
import { Section } from './section';
import { Sheet } from './sheet';

export interface Choice<Value> extends Partial<Badge> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

/** Picks one of a few choices, and closes. */
export function ChoiceSheet<Value>({ title, choices, value, onChoose, onClose }: Props<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        {choices.map((choice, index) => (
          <CheckRow
            key={index}
            {...choice}
            role="radio"
            value={choice.value === value}
            onChange={() => {
              onClose();
              onChoose(choice.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
