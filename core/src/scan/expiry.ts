/** GS1's rule for a year of two digits: it lies from 49 years back to 50 years ahead. */
function fullYear(year: number): number {
  if (year >= 100) return year;
  const earliest = new Date().getFullYear() - 49;
  return earliest + ((year - (earliest % 100) + 100) % 100);
}

/**
 * An expiry as `2028-03-31`, from a year of two or four digits. With no day, or day 0, it is the month's
 * last day. Undefined for an impossible date.
 */
export function expiryOf(year: number, month: number, day = 0): string | undefined {
  const inFull = fullYear(year);
  if (![year, month, day].every((part) => Number.isInteger(part) && part >= 0)) return undefined;
  if (inFull < 1900 || inFull > 9999 || month < 1 || month > 12) return undefined;
  const lastDay = new Date(Date.UTC(inFull, month, 0)).getUTCDate();
  if (day > lastDay) return undefined;
  return new Date(Date.UTC(inFull, month - 1, day || lastDay)).toISOString().slice(0, 10);
}

/** A barcode's date, `YYMMDD` or `YYYYMMDD`. */
export function expiryOfDigits(digits: string | undefined): string | undefined {
  const parts = /^(\d{2}|\d{4})(\d{2})(\d{2})$/.exec(digits ?? '');
  return parts ? expiryOf(Number(parts[1]), Number(parts[2]), Number(parts[3])) : undefined;
}
