/** True when the last digit is the GS1 check digit of the others, as on a GTIN or an SSCC. */
export function hasGs1CheckDigit(digits: string): boolean {
  if (!/^\d{2,}$/.test(digits)) return false;
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 === 0 ? 3 : 1);
  }
  return sum % 10 === 0;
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
