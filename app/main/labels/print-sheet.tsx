import { zodResolver } from '@hookform/resolvers/zod';
import { LABEL_SHEETS, labelsPerSheet, type LabelSheet } from '@warehouse/core/labels/label-sheets';
import type { Label } from '@warehouse/core/labels/labels';
import { labelsHtml } from '@warehouse/core/labels/labels-html';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FieldRow } from '@/components/form/field-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { useSubmit } from '@/hooks/use-submit';
import { printPages } from '@/services/print/print-pages';
import { printFormSchema } from './label-forms';

interface Props {
  labels: Label[];
  sheet: LabelSheet;
  onChooseSheet(sheet: LabelSheet): void;
  onClose(): void;
}

/** Asks what is in the printer, and prints. It stays open, so that a wrong choice is put right in one tap. */
export function PrintSheet({ labels, sheet, onChooseSheet, onClose }: Props): ReactNode {
  const form = useForm({
    resolver: zodResolver(printFormSchema(sheet, labels.length)),
    defaultValues: { copies: '1', startAt: '1' },
  });
  const { submit, busy, error } = useSubmit(form, async ({ copies, startAt }) => {
    const repeated = labels.flatMap((label) => Array<Label>(copies).fill(label));
    await printPages(await labelsHtml(repeated, sheet, startAt - 1), sheet.paper);
  });
  return (
    <Sheet title={counted(labels.length, 'label')} onClose={onClose}>
      <Section>
        {LABEL_SHEETS.map((choice) => (
          <CheckRow
            key={choice.id}
            role="radio"
            label={`${choice.paper.name}, ${labelsPerSheet(choice)} a sheet`}
            detail={`${choice.sizeName} · Avery ${choice.id}`}
            value={choice === sheet}
            onChange={() => onChooseSheet(choice)}
          />
        ))}
      </Section>
      <FieldRow>
        <FormField control={form.control} name="copies" label="Copies of each" inputMode="numeric" />
        <FormField control={form.control} name="startAt" label="Start at label" inputMode="numeric" />
      </FieldRow>
      <Text variant="small" ink="quiet">
        Print at 100% or actual size, with no margins.
      </Text>
      <Notice>{error}</Notice>
      <Button label="Print" icon="print" busy={busy} onPress={submit} />
    </Sheet>
  );
}
