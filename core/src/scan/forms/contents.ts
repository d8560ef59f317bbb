import { expiryOfDigits } from '../expiry';
import { labelValues, type LabelValues } from '../reading';
import type { Gs1Field } from './gs1-identifiers';

/** What the fields of a structured code say. */
export interface Contents extends LabelValues {
  codes: string[];
}

export function present(codes: (string | undefined)[]): string[] {
  return codes.filter((code) => code !== undefined);
}

/** A quantity such as `0012` or `12.0`. A fraction is no count of units. */
export function wholeNumber(text: string | undefined): number | undefined {
  return text && /^\d{1,15}(\.0*)?$/.test(text) ? Number(text) : undefined;
}

export function gs1Contents(fields: readonly Gs1Field[]): Contents {
  const value = (wanted: string): string | undefined =>
    fields.find(([identifier]) => identifier === wanted)?.[1].trim() || undefined;
  // (37) counts what (02) names. A (01) beside them names the whole load, which must not be multiplied.
  const gtins = value('02') && value('37') ? [value('02')] : [value('01'), value('02')];
  return {
    codes: present([...gtins, value('240'), value('241')]),
    ...labelValues({
      units: wholeNumber(value('30')),
      packCount: wholeNumber(value('37')),
      lot: value('10'),
      expiry: expiryOfDigits(value('17') ?? value('15')),
      serial: value('21'),
      container: value('00'),
    }),
  };
}
