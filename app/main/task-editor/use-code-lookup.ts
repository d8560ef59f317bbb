import { barcodeIn, itemsNamed, locationsNamed, readCode } from '@warehouse/core/catalogue/named';
import { codeKey } from '@warehouse/core/model/fields';
import { CodeIndex } from '@warehouse/core/scan/code-index';
import { useSignedIn } from '@/context/session-context';
import { codeOf, readPage, type CatalogueRecord, type RecordKind } from '../catalogue/use-records';

export interface CodeLookup {
  client: string;
  /** The records that a text names, among the device's and these newer ones. More than one is a clash. */
  named(kind: RecordKind, text: string, fetched?: CatalogueRecord[]): CatalogueRecord[];
  /** The SKU or location code to put on a line, for what was typed or scanned. Null when several share it. */
  codeFor(kind: RecordKind, text: string): Promise<string | null>;
}

function indexOf(records: CatalogueRecord[] = [], parent?: CodeIndex): CodeIndex {
  const items = records.filter((record) => 'sku' in record);
  return new CodeIndex({ items, locations: records.filter((record) => 'code' in record) }, parent);
}

export function useCodeLookup(client: string): CodeLookup {
  const { api, work } = useSignedIn();

  const find = (index: CodeIndex, kind: RecordKind, text: string): CatalogueRecord[] => {
    const reading = readCode(text);
    const found: CatalogueRecord[] =
      kind === 'item' ? itemsNamed(index, reading, client) : locationsNamed(index, reading);
    // A line can always name a record by its own SKU or code, even where that is another's barcode.
    const own = found.filter((record) => codeKey(codeOf(record)) === codeKey(text));
    return own.length > 0 ? own : found;
  };

  return {
    client,
    named: (kind, text, fetched) => find(indexOf(fetched, work.getCodes()), kind, text),
    async codeFor(kind, text) {
      if (text.trim() === '') return '';
      // The device's copy can lag behind, so it counts only when the server does not give every match.
      const page = await readPage(api, kind, { q: text }).catch(() => undefined);
      const found = find(
        indexOf(page?.records, page?.next === null ? undefined : work.getCodes()),
        kind,
        text,
      );
      if (found.length > 1) return null;
      return found[0] ? codeOf(found[0]) : barcodeIn(text);
    },
  };
}
