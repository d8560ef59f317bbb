import { hasGs1CheckDigit } from './gtin';

/** ASCII 29, which ends a field of variable length. */
export const GROUP_SEPARATOR = '\x1d';

/** Application identifiers whose values have a set number of digits, and need no separator. */
const FIXED: readonly (readonly [RegExp, number])[] = [
  [/^00/, 18],
  [/^0[1-3]/, 14],
  [/^1[1-35-7]/, 6],
  [/^20/, 2],
  [/^3[1-6]\d\d/, 6],
  [/^41\d/, 13],
];

/** The others, with the most characters that a value can have. */
const VARIABLE: readonly (readonly [RegExp, number])[] = [
  [/^(10|21|22)/, 20],
  [/^(30|37)/, 8],
  [/^(2[3-5]|4[02]|71)\d/, 30],
  [/^(39|43|7[02]|8[0-2])\d\d/, 90],
  [/^9\d/, 90],
];

interface Element {
  ai: string;
  value: string;
}

function firstElement(data: string): Element | null {
  for (const table of [FIXED, VARIABLE]) {
    for (const [pattern, length] of table) {
      const ai = pattern.exec(data)?.[0];
      if (!ai) continue;
      const [field = ''] = data.slice(ai.length).split(GROUP_SEPARATOR, 1);
      if (table === VARIABLE) return field && field.length <= length ? { ai, value: field } : null;
      const value = field.slice(0, length);
      const valid = ai.startsWith('0') ? hasGs1CheckDigit(value) : /^\d+$/.test(value);
      return valid && value.length === length ? { ai, value } : null;
    }
  }
  return null;
}

/** A scan without the symbology prefix (`]C1`) and the leading separator that some scanners add. */
export function withoutPrefix(scan: string): string {
  const data = scan.trim().replace(/^\][A-Za-z]\d/, '');
  return data.startsWith(GROUP_SEPARATOR) ? data.slice(1) : data;
}

/**
 * The values of a GS1 element string by application identifier, from a scan or from printed text such as
 * `(01)04006381333931(10)L7`. It stops at a field that is invalid or too long, which is how a dropped
 * separator shows: a boundary is never guessed. Null when not even the first field is valid.
 */
export function parseGs1(text: string): Map<string, string> | null {
  let data = withoutPrefix(text);
  if (data.startsWith('(')) data = data.replace(/\s*\((\d{2,4})\)\s*/g, `${GROUP_SEPARATOR}$1`).slice(1);
  const values = new Map<string, string>();
  for (let element = firstElement(data); element; element = firstElement(data)) {
    if (!values.has(element.ai)) values.set(element.ai, element.value);
    data = data.slice(element.ai.length + element.value.length);
    if (data.startsWith(GROUP_SEPARATOR)) data = data.slice(1);
  }
  return values.size > 0 ? values : null;
}
