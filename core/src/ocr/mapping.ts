import { knownCode } from './catalogue';
import { countOf, keyOf, shapeOf } from './characters';
import type { Entry } from './entries';
import { checkDigitOf } from './formats';
import { judge } from './judge';
import type { Cell } from './look';
import { looksLikeCode } from './phrases';
import { LABEL_FIELDS, type LabelRequest, type LabelValue } from './page/types';

export type Mapping = Pick<LabelValue, 'field' | 'sure'>;

const UNMAPPED: Mapping = { field: null, sure: false };
/** So many codes of one length, with no caption, are a sheet of serials. */
const SHEET = 4;

const isBareCode = (text: string): boolean =>
  looksLikeCode(text) && /\d/.test(text) && keyOf(text).length >= 5;

/** The field that a code shows by its check digit. One short number in ten passes by chance, so that is not sure. */
function byCheckDigit(value: Cell, request: LabelRequest): Mapping | undefined {
  if (keyOf(value.text).length < 8 || countOf(value.text, /\d/g) < 7) return undefined;
  const passes = (['sku', 'tracking', 'serial'] as const).flatMap((field) => {
    const key = keyOf(judge([value], field, {}).text);
    const format = checkDigitOf(key, field);
    if (!format) return [];
    const unchanged = key === keyOf(value.text);
    const sure = !!format.distinctive || (unchanged && key.length >= 18) || !!knownCode(key, request);
    return unchanged || sure || field === 'sku' ? { field, sure, unchanged } : [];
  });
  const pass = passes.find(({ unchanged }) => unchanged) ?? passes[0];
  return pass && { field: pass.field, sure: pass.sure };
}

/** The field that a value belongs in, by its caption or else by what it looks like. */
export function mappingOf(
  { topic, value }: Entry,
  entries: readonly Entry[],
  request: LabelRequest,
): Mapping {
  if (!value) return UNMAPPED;
  const key = keyOf(value.text);
  const field = LABEL_FIELDS.find((name) => name === topic);
  if ((!field || field === 'serial') && key.length > 3 && knownCode(key, request))
    return { field: 'sku', sure: true };
  if (field === 'quantity') return { field, sure: !/\d \d/.test(value.text) };
  // After a caption, capitals alone may be a code, or the rest of a sentence.
  if (field) return looksLikeCode(value.text) ? { field, sure: /[\d-]/.test(key) } : UNMAPPED;
  if (topic || !isBareCode(value.text)) return UNMAPPED;

  const keysOf = (wanted: Entry['topic']): string[] =>
    entries.flatMap((entry) =>
      entry.topic === wanted && entry.value && isBareCode(entry.value.text) ? keyOf(entry.value.text) : [],
    );
  const checked = byCheckDigit(value, request);
  if (checked?.sure) return checked;
  const serials = [...(request.otherSerials ?? []).map(keyOf), ...keysOf('serial')];
  if (serials.some((serial) => shapeOf(serial) === shapeOf(key))) return { field: 'serial', sure: true };
  if (keysOf(undefined).filter((other) => other.length === key.length).length >= SHEET)
    return { field: 'serial', sure: !!request.serialTracked };
  return checked ?? (request.serialTracked ? { field: 'serial', sure: false } : UNMAPPED);
}
