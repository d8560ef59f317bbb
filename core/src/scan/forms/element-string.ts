import { expiryOfDigits } from '../expiry';
import { GROUP_SEPARATOR } from '../scanner-profile';
import { identifierAt, isDate, isValidField, type Gs1Field } from './gs1-identifiers';

/** Keeps the search quick on a long run of digits. A real label needs a few dozen steps. */
const MAX_SEARCH_STEPS = 1_000;

export interface ElementString {
  /** The fields before the first invalid one. */
  fields: Gs1Field[];
  /** True when no invalid field cut it short. */
  whole: boolean;
}

/** Reads GS1 data in which every field of variable length ends at a separator, or at the end. */
export function readElementString(data: string): ElementString {
  const fields: Gs1Field[] = [];
  for (const piece of data.split(GROUP_SEPARATOR)) {
    for (let position = 0; position < piece.length;) {
      const found = identifierAt(piece, position);
      if (!found) return { fields, whole: false };
      const { identifier, format } = found;
      const start = position + identifier.length;
      position = format.min === format.max ? start + format.max : piece.length;
      const field = [identifier, piece.slice(start, position)] as const;
      if (!isValidField(field)) return { fields, whole: false };
      fields.push(field);
    }
  }
  return { fields, whole: true };
}

/** Reads the form that is printed under the bars, `(01) 0 4006381 33393 1 (10) L7`. */
export function readBracketed(text: string): ElementString {
  const [before, ...parts] = text.split(/\((\d{2,4})\)/);
  const fields: Gs1Field[] = [];
  if (before !== '') return { fields, whole: false };
  for (let index = 0; index < parts.length; index += 2) {
    const [identifier = '', printed = ''] = parts.slice(index, index + 2);
    const value = identifierAt(identifier)?.format.digitsOnly ? printed.replace(/\s/g, '') : printed;
    const field = [identifier, value.replace(GROUP_SEPARATOR, '').trim()] as const;
    if (!isValidField(field)) return { fields, whole: false };
    fields.push(field);
  }
  return { fields, whole: true };
}

export interface Division {
  fields: Gs1Field[];
  /** How many separators must have been dropped for this to be what the label says. */
  dropped: number;
}

/** The ways to divide data with no separators into valid fields, those with the fewest fields first. */
export function possibleDivisions(data: string): Division[] {
  const complete: Division[] = [];
  const begun = [{ fields: [] as Gs1Field[], dropped: 0, position: 0 }];
  for (const { fields, dropped, position } of begun) {
    const found = identifierAt(data, position);
    if (!found || fields.some(([identifier]) => identifier === found.identifier)) continue;
    const { identifier, format } = found;
    const start = position + identifier.length;
    for (let end = Math.min(start + format.max, data.length); end >= start + format.min; end--) {
      const field = [identifier, data.slice(start, end)] as const;
      if (!isValidField(field) || (dropped > 0 && isDate(identifier) && !expiryOfDigits(field[1]))) continue;
      if (end === data.length) complete.push({ fields: [...fields, field], dropped });
      else if (begun.length < MAX_SEARCH_STEPS && identifierAt(data, end)) {
        const needsSeparator = format.min !== format.max;
        begun.push({ fields: [...fields, field], dropped: dropped + Number(needsSeparator), position: end });
      }
    }
  }
  return complete;
}
