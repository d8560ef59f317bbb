import { useState, type ReactNode } from 'react';
import { useClients } from '@/hooks/use-clients';
import { Chip } from './ui/chip';
import { ChoiceSheet, type Choice } from './ui/choice-sheet';

export interface Chosen<Value> {
  value: Value | undefined;
  onChoose(value: Value | undefined): void;
}

interface Props<Value> extends Chosen<Value> {
  title: string;
  choices: readonly Choice<Value>[];
}

/** A chip that narrows a list to one of some choices. */
export function FilterMenu<Value>({ title, choices, value, onChoose }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const any = {
    value: undefined,
    label: `Any ${title.toLowerCase()}`,
    icon: 'apps',
    tone: 'neutral',
  } as const;
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        menu
        label={chosen?.label ?? title}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet<Value | undefined>
          title={title}
          choices={[any, ...choices]}
          value={value}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Shows nothing in a workspace that has no clients. */
export function ClientMenu(chosen: Chosen<string>): ReactNode {
  const choices = useClients().map((value) => ({ value, label: value, icon: 'business' as const }));
  return choices.length > 0 && <FilterMenu title="Client" choices={choices} {...chosen} />;
}
