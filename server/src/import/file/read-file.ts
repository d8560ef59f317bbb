import { provenDateOrder } from '@warehouse/core/import/cells/due';
import { provenDecimalMark } from '@warehouse/core/import/cells/quantity';
import { type MappedRows, mapRows } from '@warehouse/core/import/columns/map-rows';
import { columnsFor, type Mapping, missingChoice } from '@warehouse/core/import/columns/mapping';
import { dueCells, planImport, quantityCells } from '@warehouse/core/import/plan-import';
import * as ask from '@warehouse/core/import/questions';
import type { Table } from '@warehouse/core/import/table/read-table';
import { MAX_CODE_LENGTH } from '@warehouse/core/model/fields';
import type { ImportRow } from '@warehouse/core/wire/import';
import { type Choices, isChosen, mergeChoices, type Question } from '@warehouse/core/wire/import-preview';
import { chunks } from '../../database/bulk';
import type { Db } from '../../database/tables';
import { findEarlierTasks } from '../earlier-tasks';
import { paced } from '../paced';
import { choicesToSave, type SavedChoices } from '../saved-choices';
import type { NamedFile } from '../uploads';
import { columnsByValues } from './known-columns';
import { openSheet, openTable } from './open-table';
import { findEarlierList } from './same-list';

/** A file as some choices read it. */
export interface FileReading extends Pick<MappedRows, 'rows' | 'passedOver'> {
  name: string;
  /** Of a long list, only the first rows. */
  table: Table;
  mapping: Mapping;
  /** What the workspace remembers for these headers. */
  saved: Choices;
  /** The given choices over the saved ones. */
  choices: Choices;
  questions: Question[];
  /** The first question that is open, or the first choice that is missing. */
  obstacle: string | undefined;
  /** What to remember once the file is imported. */
  toSave: SavedChoices[];
}

export function isAnswered({ options }: Question, choices: Choices): boolean {
  return options.some((option) => isChosen(option.choices, choices));
}

function openQuestion(questions: Question[], choices: Choices): string | undefined {
  return questions.find((question) => !isAnswered(question, choices))?.title;
}

/** A client column that is new to the workspace would double the orders that came in without it. */
async function clientQuestions(
  db: Db,
  workspaceId: string,
  rows: ImportRow[],
  column: number,
): Promise<Question[]> {
  const { tasks } = await paced(planImport(rows));
  for (const some of chunks(tasks.filter(({ client }) => client))) {
    const [earlier] = (
      await findEarlierTasks(
        db,
        workspaceId,
        some.map((task) => ({ ...task, client: '' })),
      )
    ).flat();
    if (earlier) return [ask.clientQuestion(earlier.reference, column)];
  }
  return [];
}

/** Asks whether a file that goes by its name is a list that is here already, and names its task by the answer. */
async function withListQuestion(db: Db, workspaceId: string, reading: FileReading): Promise<FileReading> {
  const { tasks } = await paced(planImport(reading.rows, reading.mapping));
  const planned = tasks.find(({ lines }) => lines.length > 0);
  const list = planned && (await findEarlierList(db, workspaceId, planned));
  if (!list) return reading;
  const question = ask.sameListQuestion(list.earlier, list.fresh, list.hasSameLines);
  const reference = reading.choices.sameList ? list.earlier : list.fresh;
  return {
    ...reading,
    rows: reading.rows.map((row) => ({ ...row, reference })),
    questions: [...reading.questions, question],
    obstacle: openQuestion([question], reading.choices),
  };
}

export async function readFile(
  db: Db,
  workspaceId: string,
  { name, bytes: file }: NamedFile,
  given: Choices,
): Promise<FileReading> {
  const reference =
    given.reference ??
    name
      .replace(/\.\w+$/, '')
      .slice(0, MAX_CODE_LENGTH)
      .trim();
  const { bytes, sheet, questions, toSave } = await openSheet(db, workspaceId, file, given);
  if (!bytes) {
    const table = { headers: [], rows: [], separator: ',' };
    const mapping = { kind: given.kind ?? 'tasks', columns: {}, reference };
    return {
      name,
      table,
      mapping,
      saved: {},
      choices: given,
      rows: [],
      passedOver: [],
      questions,
      obstacle: questions[0]!.title,
      toSave,
    };
  }

  const { table, top, kind, saved, isUnicode, unreadHeaders } = await openTable(
    db,
    workspaceId,
    bytes,
    given,
  );
  const choices = mergeChoices(saved, sheet ? { ...given, sheet } : given);
  const named = columnsFor(top, kind, choices.columns);
  const byValues = await columnsByValues(db, workspaceId, top, { kind, named, chosen: choices.columns });
  const mapping: Mapping = { ...choices, kind, reference, columns: { ...named, ...byValues } };
  const { rows, passedOver, formattedCode } = await paced(mapRows(table, mapping));

  // What this file proves overrules what was answered for another.
  const decimalMark = provenDecimalMark(quantityCells(rows));
  const dateOrder = provenDateOrder(dueCells(rows));
  questions.push(
    ...(isUnicode ? [] : ask.alphabetQuestions(bytes)),
    ...ask.columnQuestions(top, rows, mapping.columns),
    ...(decimalMark ? [] : ask.quantityQuestions(rows)),
    ...(formattedCode ? [ask.codeQuestion(formattedCode)] : []),
    ...(dateOrder ? [] : ask.dateQuestions(rows)),
    ...ask.statusQuestions(rows),
  );
  const { client } = mapping.columns;
  if (kind === 'tasks' && client !== undefined && saved.kind !== 'tasks') {
    questions.push(...(await clientQuestions(db, workspaceId, rows, client)));
  }

  // A column that was found by its values is kept, since the next file may have only new codes in it.
  const lasting = {
    ...mergeChoices({ columns: byValues }, choices),
    // Reading a file of orders once for its items must not turn the next day's orders into an item list.
    kind: saved.kind === 'tasks' ? saved.kind : kind,
    sheet: undefined,
    reference: undefined,
    sameList: undefined,
  };
  for (const headers of [unreadHeaders, table.headers])
    toSave.push(...choicesToSave(workspaceId, headers, lasting));

  const reading: FileReading = {
    name,
    table: top,
    mapping: { ...mapping, ...(decimalMark && { decimalMark }), ...(dateOrder && { dateOrder }) },
    saved,
    choices,
    rows,
    passedOver,
    questions,
    obstacle: missingChoice(mapping, ask.typesIn(rows)) ?? openQuestion(questions, choices),
    toSave,
  };
  const goesByName =
    kind === 'tasks' && mapping.columns.reference === undefined && given.reference === undefined;
  return goesByName && !reading.obstacle ? withListQuestion(db, workspaceId, reading) : reading;
}
