import { describeError } from '@warehouse/core/wire/error-report';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';

const MAX_KEPT = 5;

/** A screen can fail with no signal, so its error is stored until it can be sent. */
export function keepError({ errors, clock, newId }: LocalWork, error: unknown, componentStack: string): void {
  if (errors.all().length < MAX_KEPT)
    void errors.set(newId(), describeError(error, componentStack, clock.now()));
}

export async function sendErrors({ errors }: LocalWork, api: ApiClient): Promise<void> {
  for (const id of errors.ids()) {
    await api.reportError(errors.get(id)!);
    await errors.remove([id]);
  }
}
