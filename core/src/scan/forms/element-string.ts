import { expiryOfDigits } from '../expiry';
import { GROUP_SEPARATOR } from '../scanner-profile';
import { identifierAt, isDate, isNumberedKey, isValidField, type Gs1Field } from './gs1-identifiers';

/** Keeps the search quick on a long run of digits. A real label needs a few dozen steps. */
const MAX_SEARCH_STEPS = 300;

interface ElementString {
  fields: Gs1Field[];
  /** True when no field had to be left out. */
  whole: boolean;
}

/** A faulty field spoils no other, unless it is the item's number: nobody could say whose the rest are. */
function validAmong(found: Gs1Field[]): ElementString {
  const faulty = found.filter((field) => !isValidField(field));
  const nameless = faulty.some((field) => field === found[0] || isNumberedKey(field[0]));
  return { fields: nameless ? [] : found.filter(isValidField), whole: faulty.length === 0 };
}

/** Reads GS1 data in which every field of variable length ends at a separator, or at the end. */
export function readElementString(data: string): ElementString {
  const fields: Gs1Field[] = [];
  for (let rest of data.split(GROUP_SEPARATOR)) {
    while (rest) {
      const { identifier = '', format } = identifierAt(rest) ?? {};
      const end = format && format.min === format.max ? identifier.length + format.max : rest.length;
      const field = [identifier, rest.slice(identifier.length, end)] as const;
      fields.push(field);
      // Only a separator shows where a faulty field ends.
      rest = isValidField(field) ? rest.slice(end) : '';
    }
  }
  return validAmong(fields);
}

/** Reads the form that is printed under the bars, `(01) 0 4006381 33393 1 (10) L7`. */
export function readBracketed(text: string): Gs1Field[] {
  const printed = [...text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/gsy)];
  return validAmong(
    printed.map(([, identifier = '', value = '']) => {
      const spaced = value.replace(GROUP_SEPARATOR, '').trim();
      return [identifier, identifierAt(identifier)?.format.digitsOnly ? spaced.replace(/\s/g, '') : spaced];
    }),
  ).fields;
}

export interface Division {
  fields: Gs1Field[];
  /** How many separators must have been dropped for this to be what the label says. */
  dropped: number;
}

/** The ways to divide data with no separators into valid fields, those with the fewest fields first. */
export function possibleDivisions(data: string): Division[] {
  const complete: Division[] = [];
  const identifiers = Array.from({ length: data.length }, (_, position) => identifierAt(data, position));
  const begun = [{ fields: [] as Gs1Field[], dropped: 0, position: 0 }];
  for (const { fields, dropped, position } of begun) {
    const found = identifiers[position];
    if (!found || fields.some(([identifier]) => identifier === found.identifier)) continue;
    const { identifier, format } = found;
    const start = position + identifier.length;
    for (let end = Math.min(start + format.max, data.length); end >= start + format.min; end--) {
      if (end < data.length && (!identifiers[end] || begun.length >= MAX_SEARCH_STEPS)) continue;
      const field = [identifier, data.slice(start, end)] as const;
      if (!isValidField(field) || (dropped > 0 && isDate(identifier) && !expiryOfDigits(field[1]))) continue;
      if (end === data.length) complete.push({ fields: [...fields, field], dropped });
      else {
        const needsSeparator = format.min !== format.max;
        begun.push({ fields: [...fields, field], dropped: dropped + Number(needsSeparator), position: end });
      }
    }
  }
  return complete;
}
