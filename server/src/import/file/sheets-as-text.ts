export interface Workbook {
  bytes: Uint8Array;
  hasErrorCells: boolean;
}

export interface Sheet {
  name: string;
  /** As CSV, with its empty rows, so that rows keep their numbers. */
  text: string;
}

/**
 * A workbook's sheets that are not empty. This function's own text runs in another process, so it can use only its
 * arguments: no imports, and no named functions inside or outside it.
 */
export async function sheetsAsText(
  load: NodeJS.Require,
  { bytes: packed, hasErrorCells }: Workbook,
): Promise<Sheet[]> {
  const readWorkbook: typeof import('read-excel-file/node').default = load('read-excel-file/node').default;
  const { strFromU8, strToU8, unzipSync, zipSync }: typeof import('fflate') = load('fflate');
  const Papa: typeof import('papaparse') = load('papaparse');

  // A code such as 00123 may be stored as the number 123 with the format 00000. The reader gives no formats,
  // and gives an error such as #N/A as a blank. So such cells are first rewritten as the text that the sheet shows.
  const [stylesFile] = Object.values(
    unzipSync(packed, {
      filter({ name }) {
        return name === 'xl/styles.xml';
      },
    }),
  );
  const styles = stylesFile ? strFromU8(stylesFile) : '';
  const formats = (styles.match(/<numFmt [^>]*formatCode="00+"[^>]*>/g) ?? []).map(
    (tag) => [/numFmtId="\d+"/.exec(tag)?.[0], /formatCode="(0+)"/.exec(tag)![1]!.length] as const,
  );
  const widths = (/<cellXfs[^]*<\/cellXfs>/.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? []).map(
    (tag) => formats.find(([id]) => id && tag.includes(id))?.[1],
  );
  let bytes = packed;
  if (hasErrorCells || widths.some(Boolean)) {
    const files = unzipSync(packed);
    for (const name of Object.keys(files).filter((path) => /worksheets\/[^/]+\.xml$/.test(path))) {
      const xml = strFromU8(files[name]!).replace(
        /<c ([^>]*)><v>(\d+)<\/v>/g,
        (cell, attributes: string, digits: string) => {
          const width = !/\bt="[^n]/.test(attributes) && widths[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
          return width
            ? `<c ${/\br="\w+"/.exec(attributes)} t="str"><v>${digits.padStart(width, '0')}</v>`
            : cell;
        },
      );
      files[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
    }
    bytes = zipSync(files, { level: 0 });
  }

  const sheets = await readWorkbook(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  return sheets.flatMap(({ sheet, data }) => {
    for (const row of data) {
      row.forEach((value, column) => {
        // A date cell has no time zone, although the reader gives it as UTC.
        if (value instanceof Date)
          row[column] = new Date(Math.round(+value / 1_000) * 1_000)
            .toISOString()
            .slice(0, 19)
            .replace('T00:00:00', '')
            .replace('T', ' ');
        if (typeof value !== 'number') return;
        // A spreadsheet keeps 15 digits. A longer number is written as it shows it, which is reported as cut.
        row[column] =
          Math.abs(value) < 1e15
            ? String(Number(value.toPrecision(15)))
            : value.toExponential(5).toUpperCase();
      });
    }
    return data.length > 0 ? { name: sheet.trim(), text: Papa.unparse(data, { newline: '\n' }) } : [];
  });
}
