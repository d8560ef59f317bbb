function checkDigit(digits: string, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index++)
    sum += Number(digits[index]) * ((length - index) % 2 === 1 ? 3 : 1);
  return (10 - (sum % 10)) % 10;
}

/** The digits with GS1's check digit after them, as on a GTIN or an SSCC. */
export function withGs1CheckDigit(digits: string): string {
  return `${digits}${checkDigit(digits, digits.length)}`;
}

export function hasGs1CheckDigit(digits: string): boolean {
  return /^\d{2,}$/.test(digits) && checkDigit(digits, digits.length - 1) === Number(digits.at(-1));
}

/** The UPC-A number that an 8-digit UPC-E abbreviates. Its seventh digit says where the zeros were. */
function expandUpcE(digits: string): string {
  const kind = Number(digits[6]);
  const check = digits.slice(7);
  if (kind <= 2) return `${digits.slice(0, 3)}${kind}0000${digits.slice(3, 6)}${check}`;
  if (kind <= 4) return `${digits.slice(0, kind + 1)}00000${digits.slice(kind + 1, 6)}${check}`;
  return `${digits.slice(0, 6)}0000${kind}${check}`;
}

/** The GTIN-14s that a text stands for: none, one, or two where 8 digits are both an EAN-8 and a UPC-E. */
export function gtinForms(text: string): string[] {
  if (!/^(\d{8}|\d{12,14})$/.test(text)) return [];
  const readings = /^[01]\d{7}$/.test(text) ? [text, expandUpcE(text)] : [text];
  return readings.filter(hasGs1CheckDigit).map((digits) => digits.padStart(14, '0'));
}

/** A case's GTIN-14 is its item's number under a first digit from 1 to 9. Gives it under each other first digit. */
export function otherPackagingLevels(code: string): string[] {
  if (!/^[1-9]\d{13}$/.test(code) || !hasGs1CheckDigit(code)) return [];
  const levels = Array.from({ length: 10 }, (_, level) => withGs1CheckDigit(`${level}${code.slice(1, -1)}`));
  return levels.filter((gtin) => gtin !== code);
}
