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
  if (!draft) return { type: 'picking', reference: '', client: '', hidesExpected: false, lines: [] };
  // Saving numbers the lines afresh, so walking order must not become their order.
  const lines = [...draft.lines].sort((a, b) => a.lineNo - b.lineNo);
  return {
    type: draft.type,
    reference: draft.reference,
    client: draft.client,
    dueAt: draft.dueAt,
    hidesExpected: draft.hidesExpected,
    lines: lines.map((line) => lineInputSchema.parse(line)),
  };
}

/** The form keeps every field through a change of type, but a task stores only those of its own type. */
export function withoutHiddenFields({ lines, hidesExpected, ...input }: TaskInput): TaskInput {
  return {
    ...input,
    hidesExpected: input.type === 'count' && hidesExpected,
    lines: input.type === 'putaway' ? lines : lines.map((line) => ({ ...line, destinationCode: null })),
  };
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
    expectedLot: line?.expectedLot,
  };
}
