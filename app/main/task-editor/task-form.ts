import { typedQuantitySchema } from '@warehouse/core/model/fields';
import type { TaskDetail, TaskType } from '@warehouse/core/model/task';
import {
  lineInputSchema,
  type LineInput,
  type TaskInput,
  type taskInputSchema,
} from '@warehouse/core/wire/tasks';
import type { z } from 'zod';
import { blankAsNull } from '@/components/form/blank-as-null';

export type TaskValues = z.input<typeof taskInputSchema>;
export type DraftLine = z.input<typeof lineInputSchema>;

export function taskValues(draft: TaskDetail | undefined): TaskValues {
  if (!draft) return { type: 'picking', reference: '', lines: [] };
  // Saving numbers the lines afresh, so walking order must not become their order.
  const lines = [...draft.lines].sort((a, b) => a.lineNo - b.lineNo);
  return {
    type: draft.type,
    reference: draft.reference,
    lines: lines.map((line) => lineInputSchema.parse(line)),
  };
}

/** The form keeps destinations through a change of type, but only a put away stores them. */
export function withoutHiddenFields(input: TaskInput): TaskInput {
  if (input.type === 'putaway') return input;
  return { ...input, lines: input.lines.map((line) => ({ ...line, destinationCode: null })) };
}

const typedLine = lineInputSchema.extend({
  destinationCode: blankAsNull(lineInputSchema.shape.destinationCode.unwrap().unwrap()),
  expectedQty: blankAsNull(typedQuantitySchema),
});
const typedLineWithQuantity = typedLine.extend({ expectedQty: typedQuantitySchema });
export type LineValues = z.input<typeof typedLine>;

export function lineFormSchema(type: TaskType): z.ZodType<LineInput, LineValues> {
  return type === 'count' ? typedLine : typedLineWithQuantity;
}

export function lineValues(line: DraftLine | undefined): LineValues {
  return {
    sku: line?.sku ?? '',
    locationCode: line?.locationCode ?? '',
    destinationCode: line?.destinationCode ?? '',
    expectedQty: String(line?.expectedQty ?? ''),
  };
}
