import { MAX_CODE_LENGTH } from '../../model/fields';
import { hasGs1CheckDigit } from '../gtin';

/** The values that a GS1 application identifier takes. */
export interface ValueFormat {
  digitsOnly: boolean;
  min: number;
  max: number;
}

/** The identifier, such as `10`, and its value. */
export type Gs1Field = readonly [identifier: string, value: string];

function digits(min: number, max = min): ValueFormat {
  return { digitsOnly: true, min, max };
}

function characters(max: number): ValueFormat {
  return { digitsOnly: false, min: 1, max };
}

/** After GS1's Barcode Syntax Dictionary. Identifiers that no carton carries share their group's widest format. */
const FORMATS: readonly (readonly [RegExp, ValueFormat])[] = [
  [/^00/, digits(18)],
  [/^0[1-3]/, digits(14)],
  [/^(10|21|22|243|254|420|71[0-7])/, characters(20)],
  [/^1[1-35-7]/, digits(6)],
  [/^20/, digits(2)],
  [/^(30|37)/, digits(1, 8)],
  [/^(235|24[01]|25[01]|40[013]|90)/, characters(30)],
  [/^242/, digits(1, 6)],
  [/^253/, { ...characters(30), min: 13 }],
  [/^255/, digits(13, 25)],
  [/^3(1[0-6]|[246]\d|[35][0-7]|95)[0-5]/, digits(6)],
  [/^39[02]\d/, digits(1, 15)],
  [/^39[13]\d/, digits(4, 18)],
  [/^394[0-3]/, digits(4)],
  [/^402/, digits(17)],
  [/^(41[0-7]|7001)/, digits(13)],
  [/^421/, { ...characters(12), min: 4 }],
  [/^42[246]/, digits(3)],
  [/^42[35]/, digits(3, 15)],
  [/^427/, characters(3)],
  [/^7003/, digits(10)],
  [/^70(0[24-9]|1[01]|2[0-3]|3\d|4[01])/, characters(30)],
  [/^(43[0-3]\d|72[3-5]\d|80[0-4]\d|811[0-2]|8200|9[1-9])/, characters(90)],
];

/** The application identifier that stands at `position`. */
export function identifierAt(data: string, position = 0): { identifier: string; format: ValueFormat } | null {
  const start = data.slice(position, position + 4);
  for (const [pattern, format] of FORMATS) {
    const identifier = pattern.exec(start)?.[0];
    if (identifier) return { identifier, format };
  }
  return null;
}

/** An SSCC or a GTIN, whose check digit shows that it was read correctly. */
export function isNumberedKey(identifier: string): boolean {
  return identifier.startsWith('0');
}

export function isDate(identifier: string): boolean {
  return /^1[1-7]$/.test(identifier);
}

export function isValidField([identifier, value]: Gs1Field): boolean {
  const found = identifierAt(identifier);
  if (found?.identifier !== identifier) return false;
  const { digitsOnly, min, max } = found.format;
  // Real labels carry lots and serials that are longer than GS1 allows.
  if (value.length < min || value.length > (digitsOnly ? max : MAX_CODE_LENGTH)) return false;
  if (isNumberedKey(identifier)) return hasGs1CheckDigit(value);
  return digitsOnly ? /^\d+$/.test(value) : !/\p{Cc}/u.test(value);
}
