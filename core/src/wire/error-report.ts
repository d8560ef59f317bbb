import { z } from 'zod';
import { MAX_TEXT_LENGTH, timestampSchema } from '../model/fields';
import { messageOf } from '../text/words';

const MAX_STACK_LENGTH = 3_000;

/** The body of `POST /errors`: a screen that threw. */
export const errorReportSchema = z.object({
  message: z.string().max(MAX_TEXT_LENGTH),
  stack: z.string().max(MAX_STACK_LENGTH),
  /** The components that were being drawn. */
  componentStack: z.string().max(MAX_STACK_LENGTH),
  at: timestampSchema,
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

export function describeError(error: unknown, componentStack: string, at: string): ErrorReport {
  return {
    message: messageOf(error).slice(0, MAX_TEXT_LENGTH),
    stack: ((error instanceof Error && error.stack) || '').slice(0, MAX_STACK_LENGTH),
    componentStack: componentStack.slice(0, MAX_STACK_LENGTH),
    at,
  };
}
