import type { LineView } from '../loop/line-view';
import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';
import type { LabelRequest } from '../ocr/page/types';
import type { LineField, LineRequest } from '../ocr/types';
import { itemCodes, locationCodes } from '../scan/matching';

/** Gives the same array for the same records, since the reader indexes each array once. */
function catalogue<T>(codesOf: (record: T) => string[]): (records: readonly T[]) => string[] {
  const known = new WeakMap<readonly T[], string[]>();
  return (records) => {
    const codes = known.get(records) ?? records.flatMap(codesOf);
    known.set(records, codes);
    return codes;
  };
}

export const itemCatalogue = catalogue<Item>(itemCodes);
const locationCatalogue = catalogue<Location>(locationCodes);

function serialsOfItem({ task, line, draft }: LineView): string[] {
  const others = task.lines.filter(({ id, sku }) => id !== line.id && codeKey(sku) === codeKey(line.sku));
  return [...others.flatMap(({ serials }) => serials), ...draft.serials];
}

export function lineRequest(view: LineView, field: LineField): LineRequest {
  const { task, codes } = view;
  switch (field) {
    case 'location':
    case 'destination':
      return { field, expected: codes[field], catalogue: locationCatalogue(task.locations) };
    case 'sku':
      return { field, expected: codes.item, catalogue: itemCatalogue(task.items) };
    case 'serial':
      return { field, otherSerials: serialsOfItem(view) };
    default:
      return { field };
  }
}

export function labelRequest(view: LineView): LabelRequest {
  return {
    expected: view.codes.item,
    catalogue: itemCatalogue(view.task.items),
    otherSerials: serialsOfItem(view),
    serialTracked: view.serialTracked,
  };
}
