import { labelsPerSheet, type LabelSheet } from '@warehouse/core/labels/label-sheets';
import { MAX_LABELS } from '@warehouse/core/labels/labels';
import { text } from '@warehouse/core/model/fields';
import { z } from 'zod';
import { typedNumber } from '@/components/form/typed-number';

function upTo(most: number): z.ZodType<number, string> {
  const rule = `Use a number from 1 to ${most.toLocaleString('en')}`;
  return typedNumber(z.int(rule).min(1, rule).max(most, rule));
}

export const toteFormSchema = z.object({
  prefix: text('Prefix', 20),
  first: upTo(999_999),
  count: upTo(MAX_LABELS),
});

export function printFormSchema(
  sheet: LabelSheet,
  labelCount: number,
): z.ZodType<{ copies: number; startAt: number }, { copies: string; startAt: string }> {
  return z.object({
    copies: upTo(Math.floor(MAX_LABELS / labelCount)),
    startAt: upTo(labelsPerSheet(sheet)),
  });
}
