import { serialsOfItem } from '../loop/counted-once';
import type { LineView } from '../loop/line-view';
import { itemLookup, knownCode, locationLookup } from '../ocr/catalogue';
import type { DateOrder } from '../ocr/page/dates';
import type { LabelRequest } from '../ocr/page/types';
import type { LineField, LineRequest, Reading } from '../ocr/types';

/** The SKU of the one item that a code names. */
export function skuOf({ index, task }: LineView, code: string): string | undefined {
  const match = index.findItem({ text: code, codes: [code] }, task.client);
  return match && match.kind !== 'clash' ? match.item.sku : undefined;
}

/** `waiting` are serials that were read and not yet accepted. */
export function lineRequest(view: LineView, field: LineField, waiting: readonly string[] = []): LineRequest {
  const { task, codes, index } = view;
  switch (field) {
    case 'location':
    case 'destination':
      return { field, expected: codes[field], lookUp: locationLookup(index) };
    case 'sku':
      return { field, expected: codes.item, lookUp: itemLookup(index, task.client) };
    case 'serial':
      return { field, otherSerials: [...serialsOfItem(view), ...waiting] };
    default:
      return { field };
  }
}

export function labelRequest(view: LineView, dateOrder?: DateOrder): LabelRequest {
  return {
    ...lineRequest(view, 'sku'),
    skuOf: (code) => skuOf(view, code),
    otherSerials: serialsOfItem(view),
    serialTracked: view.serialTracked,
    dateOrder,
  };
}

/** The known codes that a doubtful read of one may just as well be, itself first. None where it has no rival. */
export function rivalCodes(
  view: LineView,
  field: LineField,
  { text, confident, alternatives }: Reading,
): string[] {
  const request = lineRequest(view, field);
  const codes = [text, ...alternatives].filter((code) => knownCode(code, request));
  return !confident && codes[0] === text && codes.length > 1 ? codes : [];
}
