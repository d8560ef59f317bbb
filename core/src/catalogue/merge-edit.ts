import { deepEqual } from 'fast-equals';
import type { Pack } from '../model/catalogue';
import { codeKey } from '../model/fields';

interface Merge<T> {
  merged: T;
  /** The fields that both sides changed, each in its own way. `merged` has `mine` there. */
  conflicts: string[];
}

type Fields = Map<string, unknown>;

/** A list merges as a record does, with a field for each barcode. */
function byBarcode(list: unknown): Fields {
  const entries = list as (string | Pack)[];
  return new Map(entries.map((entry) => [codeKey(typeof entry === 'string' ? entry : entry.barcode), entry]));
}

function mergeFields(base: Fields, mine: Fields, theirs: Fields): Merge<Fields> {
  const merged = new Map(theirs);
  const conflicts: string[] = [];
  for (const field of new Set([...mine.keys(), ...base.keys()])) {
    const [was, my, their] = [base, mine, theirs].map((side) => side.get(field));
    if (deepEqual(my, was) || deepEqual(my, their)) continue;
    const bothChanged = !deepEqual(their, was);
    if (bothChanged && Array.isArray(my)) {
      const list = mergeFields(byBarcode(was), byBarcode(my), byBarcode(their));
      merged.set(field, [...list.merged.values()]);
      if (list.conflicts.length > 0) conflicts.push(field);
      continue;
    }
    if (my === undefined) merged.delete(field);
    else merged.set(field, my);
    if (bothChanged) conflicts.push(field);
  }
  return { merged, conflicts };
}

/** Applies what an editor changed from `base` to the item or location as others have left it meanwhile. */
export function mergeEdit<Input extends object>(base: Input, mine: Input, theirs: Input): Merge<Input> {
  const fieldsOf = (record: Input): Fields => new Map(Object.entries(record));
  const { merged, conflicts } = mergeFields(fieldsOf(base), fieldsOf(mine), fieldsOf(theirs));
  return { merged: Object.fromEntries(merged) as Input, conflicts };
}
