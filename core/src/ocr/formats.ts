import { gtinForms, hasGs1CheckDigit } from '../scan/gtin';
import type { Field } from './types';

export interface Format {
  name: string;
  field: Field;
  shape: RegExp;
  /** True when the shape alone shows the format, so that a failed check means a misread. */
  distinctive?: boolean;
  /** What nearly all numbers in use look like, where the format allows more. */
  usual?: RegExp;
  holds(code: string): boolean;
}

/** UPS counts A as 2, B as 3 and so on, modulo 10. */
const valueOf = (character: string): number =>
  character > '9' ? (character.charCodeAt(0) - 63) % 10 : Number(character);

/** The weighted sum of all but the last character. The weights repeat. */
function sum(code: string, weights: number[]): number {
  return [...code.slice(0, -1)].reduce(
    (total, character, i) => total + valueOf(character) * weights[i % weights.length]!,
    0,
  );
}

const endsIn = (code: string, digit: number): boolean => code.endsWith(String(digit));
const ups = (code: string): boolean => endsIn(code, (10 - (sum(code, [1, 2]) % 10)) % 10);
const fedEx = (code: string): boolean => endsIn(code, (sum(code.padStart(14, '0'), [1, 7, 3]) % 11) % 10);
const dhl = (code: string): boolean => endsIn(code, Number(code.slice(0, -1)) % 7);

function s10(code: string): boolean {
  const rest = sum(code, [8, 6, 4, 2, 3, 5, 9, 7]) % 11;
  return endsIn(code, rest === 0 ? 5 : (11 - rest) % 10);
}

function luhn(code: string): boolean {
  const doubled = [...code].reverse().map((digit, i) => Number(digit) * (1 + (i % 2)));
  return doubled.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Older numbers leave out the leading 91 that their check digit counts. */
const usps = (code: string): boolean =>
  hasGs1CheckDigit(code) || (code.length === 20 && hasGs1CheckDigit(`91${code}`));

const USPS_NUMBER = /^9[1-5]\d{20}(\d{4}){0,2}$/;

/** After 420 comes a ZIP code of five or nine digits, which the check digit does not cover. */
const routedUsps = (code: string): boolean =>
  [code.slice(8), code.slice(12)].some(
    (rest) => (rest.length === 20 || USPS_NUMBER.test(rest)) && usps(rest),
  );

const FORMATS: readonly Format[] = [
  { name: 'GTIN', field: 'sku', shape: /^(\d{8}|\d{12,14})$/, holds: (code) => gtinForms(code).length > 0 },
  { name: 'IMEI', field: 'serial', shape: /^\d{15}$/, holds: luhn },
  {
    name: 'UPS',
    field: 'tracking',
    shape: /^1Z[A-Z\d]{15}\d$/,
    usual: /^.{8}[^OI]{2}\d{8}$/,
    distinctive: true,
    holds: (code) => ups(code.slice(2)),
  },
  { name: 'UPS', field: 'tracking', shape: /^[AHJKTV]\d{10}$/, holds: (code) => ups(code.slice(1)) },
  {
    name: 'S10',
    field: 'tracking',
    shape: /^[A-Z]{2}\d{9}[A-Z]{2}$/,
    distinctive: true,
    holds: (code) => s10(code.slice(2, 11)),
  },
  { name: 'USPS', field: 'tracking', shape: USPS_NUMBER, distinctive: true, holds: usps },
  { name: 'USPS', field: 'tracking', shape: /^420\d{25,31}$/, distinctive: true, holds: routedUsps },
  { name: 'SSCC', field: 'tracking', shape: /^(00)?\d{18}$/, holds: hasGs1CheckDigit },
  { name: 'USPS', field: 'tracking', shape: /^\d{20}$/, holds: usps },
  { name: 'FedEx', field: 'tracking', shape: /^\d{12}$/, holds: fedEx },
  {
    name: 'FedEx',
    field: 'tracking',
    shape: /^(96\d{5})?\d{15}$/,
    holds: (code) => hasGs1CheckDigit(code.slice(-15)),
  },
  { name: 'FedEx', field: 'tracking', shape: /^3\d{31}$/, holds: (code) => fedEx(code.slice(16, 28)) },
  { name: 'FedEx', field: 'tracking', shape: /^\d{34}$/, holds: (code) => fedEx(code.slice(-14)) },
  { name: 'DHL', field: 'tracking', shape: /^\d{10,11}$/, holds: dhl },
];

/** The formats of a field whose shape a code has, whether or not its check digit holds. */
export function formatsShapedLike(code: string, field: Field): Format[] {
  return FORMATS.filter((format) => format.field === field && format.shape.test(code));
}

/** The format whose check digit vouches for a code, which is in capitals and has no spaces. */
export function checkDigitOf(code: string, field: Field): Format | undefined {
  return formatsShapedLike(code, field).find((format) => format.holds(code));
}
