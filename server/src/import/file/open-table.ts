import { isUtf8 } from 'node:buffer';
import { guessKind } from '@warehouse/core/import/columns/mapping';
import { sheetQuestion } from '@warehouse/core/import/questions';
import { decodeText } from '@warehouse/core/import/table/alphabets';
import { readTable, type Table } from '@warehouse/core/import/table/read-table';
import { MAX_ROWS } from '@warehouse/core/model/fields';
import { MAX_LIST_ROWS, TOO_MANY_ROWS } from '@warehouse/core/wire/import';
import {
  type Choices,
  type FileKind,
  mergeChoices,
  type Question,
} from '@warehouse/core/wire/import-preview';
import { invalid } from '@warehouse/core/wire/refusal';
import type { Db } from '../../database/tables';
import { paced } from '../paced';
import { choicesToSave, recallChoices, type SavedChoices } from '../saved-choices';
import { isWorkbook, readWorkbook } from './workbook';

const TOO_MANY_LIST_ROWS = 'A list of items or locations can have at most 100,000 rows. Split the file';

export interface OpenedSheet {
  /** CSV: the file itself, or its chosen sheet. Null until one is chosen. */
  bytes: Buffer | null;
  sheet?: string;
  questions: Question[];
  toSave: SavedChoices[];
}

export async function openSheet(
  db: Db,
  workspaceId: string,
  file: Buffer,
  given: Choices,
): Promise<OpenedSheet> {
  if (!isWorkbook(file)) return { bytes: file, questions: [], toSave: [] };
  const sheets = await readWorkbook(file);
  if (sheets.length < 2) return { bytes: Buffer.from(sheets[0]?.text ?? ''), questions: [], toSave: [] };
  // The first name keeps a workbook's sheets apart from a file's headers of the same names.
  const names = ['\0', ...sheets.map(({ name }) => name)];
  const sheet = given.sheet ?? (await recallChoices(db, workspaceId, names)).sheet;
  const chosen = sheets.find(({ name }) => name === sheet);
  return {
    bytes: chosen ? Buffer.from(chosen.text) : null,
    sheet,
    questions: [sheetQuestion(sheets)],
    toSave: choicesToSave(workspaceId, names, { sheet }),
  };
}

export interface OpenedTable {
  table: Table;
  /** Its first rows, which are enough to guess columns from. */
  top: Table;
  kind: FileKind;
  /** What the workspace remembers for these headers. */
  saved: Choices;
  isUnicode: boolean;
  /** The headers as they read before an alphabet is known, under which that answer is found again. */
  unreadHeaders: string[];
}

export async function openTable(
  db: Db,
  workspaceId: string,
  bytes: Buffer,
  given: Choices,
): Promise<OpenedTable> {
  let text = decodeText(bytes);
  let top = await paced(readTable(text, MAX_ROWS + 1));
  const unreadHeaders = top.headers;
  let saved = await recallChoices(db, workspaceId, unreadHeaders);

  const isUnicode = isUtf8(bytes) || !text.includes('\ufffd');
  const encoding = given.encoding ?? saved.encoding;
  if (!isUnicode && encoding) {
    text = decodeText(bytes, encoding);
    top = await paced(readTable(text, MAX_ROWS + 1));
    saved = mergeChoices(saved, await recallChoices(db, workspaceId, top.headers));
  }

  const kind = given.kind ?? (given.type ? 'tasks' : saved.kind) ?? (saved.type ? 'tasks' : guessKind(top));
  const isLong = top.rows.length > MAX_ROWS;
  if (isLong && kind === 'tasks')
    throw invalid('file', `${TOO_MANY_ROWS}. An item list or a location list can be longer`);
  const table = isLong ? await paced(readTable(text, MAX_LIST_ROWS + 1)) : top;
  if (table.rows.length > MAX_LIST_ROWS) throw invalid('file', TOO_MANY_LIST_ROWS);
  return { table, top, kind, saved, isUnicode, unreadHeaders };
}
