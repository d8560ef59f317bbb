import { mappingFor } from '../mapping';
import { previewImport } from '../preview';
import { readTable } from '../read-table';

/** Reads a file as the Import screen does, with the choices that a supervisor made. */
export function importFile(content, { encoding, decimalMark, ...choices } = {}) {
  const table = readTable(Buffer.from(content), encoding);
  const mapping = mappingFor(table, choices, 'monday');
  const preview = previewImport(table, mapping, decimalMark);
  const lines = preview.plan?.tasks.flatMap(({ reference, lines }) =>
    lines.map(({ sku, locationCode, destinationCode, expectedQty }) =>
      [reference, sku, locationCode, destinationCode, String(expectedQty)].filter(Boolean).join(' '),
    ),
  );
  return { ...preview, mapping, lines, errors: preview.plan?.errors };
}
