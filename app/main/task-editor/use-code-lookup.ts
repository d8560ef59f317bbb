import { barcodeIn, itemsNamed, locationsNamed } from '@warehouse/core/catalogue/named';
import { codeKey } from '@warehouse/core/model/fields';
import { CodeIndex } from '@warehouse/core/scan/code-index';
import { readScan } from '@warehouse/core/scan/read-scan';
import { useSignedIn } from '@/context/session-context';
import { codeOf, readPage, type CatalogueRecord, type RecordKind } from '../catalogue/use-records';

export interface CodeLookup {
  client: string;
  /** The records that a text names, among the device's and these newer ones. More than one is a clash. */
  named(kind: RecordKind, text: string, fetched?: CatalogueRecord[]): CatalogueRecord[];
  /** The SKU or location code to put on a line, for what was typed or scanned. Null when several share it. */
  codeFor(kind: RecordKind, text: string): Promise<string | null>;
}

export function useCodeLookup(client: string): CodeLookup {
  const { api, work } = useSignedIn();

  const named: CodeLookup['named'] = (kind, text, fetched = []) => {
    const records = {
      items: fetched.filter((record) => 'sku' in record),
      locations: fetched.filter((record) => 'code' in record),
    };
    const [index, reading] = [new CodeIndex(records, work.getCodes()), readScan(text)];
    const found: CatalogueRecord[] =
      kind === 'item' ? itemsNamed(index, reading, client) : locationsNamed(index, reading);
    // A line can always name a record by its own SKU or code, even where that is another's barcode.
    const own = found.filter((record) => codeKey(codeOf(record)) === codeKey(text));
    return own.length > 0 ? own : found;
  };

  const codeFor: CodeLookup['codeFor'] = async (kind, text) => {
    if (text.trim() === '') return '';
    let found = named(kind, text);
    if (found.length !== 1) {
      // The device may not have the record yet. If the server cannot say either, it looks again on saving.
      const page = await readPage(api, kind, { q: text }).catch(() => undefined);
      found = named(kind, text, page?.records);
    }
    if (found.length > 1) return null;
    return found[0] ? codeOf(found[0]) : barcodeIn(text);
  };
  return { client, named, codeFor };
}
