import { codeKey } from '@warehouse/core/model/fields';
import { withoutPrefix } from '@warehouse/core/scan/gs1';
import { readProduct } from '@warehouse/core/scan/matching';

// A record's search text is its values in lower case, each on a line of its own. So a term never matches
// across two values, and a term between line breaks matches only a whole value.

function searchKey(value: string): string {
  return codeKey(value).normalize().replace(/\s+/g, ' ');
}

/** The GTIN-14s of a code, spelled in capitals so that no typed term matches a part of one. */
function gtinKeys(code: string): string[] {
  return readProduct(code).gtins.map((gtin) =>
    gtin.replace(/\d/g, (digit) => 'ABCDEFGHIJ'.charAt(Number(digit))),
  );
}

/** The second break at the end lets the last character start a trigram. */
function join(keys: string[]): string {
  return `\n${[...new Set(keys)].filter(Boolean).join('\n')}\n\n`;
}

/** `productCodes` are also found by the same product number in another form. */
export function searchText(values: string[], productCodes: string[] = []): string {
  return join([...[...productCodes, ...values].map(searchKey), ...productCodes.flatMap(gtinKeys)]);
}

export function mergeSearchTexts(texts: string[]): string {
  return join(texts.join('').split('\n'));
}

interface Terms {
  /** Matches any part of a value. */
  part: string;
  /** Matches a whole value. */
  whole: string;
  /** Match the product that a scan names. */
  products: string[];
}

export function termsOf(query: string): Terms {
  const part = searchKey(withoutPrefix(query));
  return { part, whole: `\n${part}\n`, products: gtinKeys(query) };
}
