import { MAX_SEEN } from '@warehouse/core/wire/pull';
import type { LocalWork } from '../local-work';

/** The cursors for the server to check with the next request. */
export function seenCursors({ seen }: LocalWork): string[] {
  return seen.ids().slice(-MAX_SEEN);
}

/** An answer's cursor stands for all that the server checked before giving it, so those can go. */
export async function noteSeen(
  { seen }: LocalWork,
  checked: readonly string[],
  cursor: string,
): Promise<boolean> {
  const covered = checked.filter((earlier) => earlier !== cursor);
  if (covered.length === 0 && seen.get(cursor)) return true;
  const stored = await seen.set(cursor, cursor);
  if (stored) await seen.remove(covered);
  return stored;
}
