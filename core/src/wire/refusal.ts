import { z } from 'zod';

/** A message for each field at fault, by its dotted path. */
export type FieldErrors = Record<string, string>;

/** The body of every answer that is not a success. */
export const errorBodySchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** A request that was understood and turned down, by a shared rule or by the server. `status` is HTTP's. */
export class Refusal extends Error {
  readonly status: number;
  readonly fields: FieldErrors;

  constructor(status: number, message: string, fields: FieldErrors = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.fields = fields;
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(422, message, { [field]: message });
}

/** Gives a Refusal that `act` throws as a value. Any other error is still thrown. */
export function attempt<T>(act: () => T): T | Refusal {
  try {
    return act();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
