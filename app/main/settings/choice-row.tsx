import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { Row } from '@/components/ui/row';
import type { IconName } from '@/constants/labels';

interface Props<Value> {
  label: string;
  icon: IconName;
  choices: readonly Choice<Value>[];
  value: Value;
  onChoose(value: Value): void;
}

/** Shows a setting's value, and opens its choices. */
export function ChoiceRow<Value>({ label, icon, ...choosing }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choosing.choices.find(({ value }) => value === choosing.value);
  return (
    <>
      <Row label={label} icon={icon} detail={chosen?.label} onPress={() => setOpen(true)} />
      {open && <ChoiceSheet title={label} {...choosing} onClose={() => setOpen(false)} />}
    </>
  );
}
