import { isValidField, type Gs1Field } from './gs1-identifiers';

/** The path ends in a GTIN or an SSCC, then pairs such as `/10/L7`. Other fields are in the query. */
const LINK = /^https?:\/\/[^?#]*?\/(0[01]\/\d{8,18}(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:\?([^#]*))?(?:#.*)?$/i;

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A broken escape leaves the value unknown, and an empty field is not valid.
    return '';
  }
}

/** The fields of a GS1 Digital Link such as `https://example.com/01/04006381333931/10/L7?17=280331`. */
export function readDigitalLink(text: string): Gs1Field[] | null {
  const [, path = '', query = ''] = LINK.exec(text) ?? [];
  const fields = [...path.matchAll(/(\d+)\/([^/]+)/g), ...query.matchAll(/(?:^|[&;])(\d+)=([^&;]*)/g)].map(
    ([, identifier = '', value = '']): Gs1Field => [
      identifier,
      identifier === '01' ? value.padStart(14, '0') : decoded(value),
    ],
  );
  return fields[0] && isValidField(fields[0]) ? fields.filter(isValidField) : null;
}
