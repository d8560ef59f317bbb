import { codeKey, MAX_CODE_LENGTH } from '../model/fields';
import type { TaskType } from '../model/task';
import { type ImportField, type ImportRow, ROW_STATUSES, type RowStatus } from '../wire/import';
import type { Question } from '../wire/import-preview';
import { twoDates } from './cells/due';
import { twoMeanings } from './cells/quantity';
import { statusReader, taskTypeOf } from './cells/words';
import type { FormattedCode } from './columns/formatted-codes';
import { columnByHeader, type Columns, spareColumns } from './columns/mapping';
import { FIELD_LABELS } from './fields';
import { quantityCells } from './plan-import';
import { alphabetChoices } from './table/alphabets';
import { columnName, exampleOf, type Table } from './table/read-table';

// What a file does not say for itself. One with the five main columns, in Unicode, raises none of these.

/** A column with more unknown words than this is hardly a status, and its other words become row errors. */
const MAX_STATUS_QUESTIONS = 12;
const MAX_COLUMN_OPTIONS = 6;

const STATUS_OPTIONS: Record<RowStatus, { label: string; detail: string }> = {
  open: { label: 'Ready to work', detail: 'Operators can start it' },
  onHold: { label: 'On hold', detail: 'Kept from operators until a later file releases it' },
  cancelled: { label: 'Cancelled', detail: 'Cancels the task, or drops the line' },
  ignored: { label: 'Leave these rows out', detail: 'Such as orders that have been shipped' },
};

export function sheetQuestion(sheets: readonly { name: string; text: string }[]): Question {
  return {
    title: 'Which sheet is to be imported?',
    options: sheets.map(({ name, text }) => ({
      label: name,
      detail: /[^\s",].{0,80}/.exec(text)?.[0].replace(/"/g, '').replace(/,+/g, ', ') ?? '',
      choices: { sheet: name },
    })),
  };
}

/** For a file that is not Unicode. Every column counts, since all are kept and can be exported again. */
export function alphabetQuestions(bytes: Uint8Array): Question[] {
  const options = alphabetChoices(bytes).map(({ encoding, name, sample }) => ({
    label: sample,
    detail: name,
    choices: { encoding },
  }));
  if (options.length === 0) return [];
  options.push({
    label: 'None of these',
    detail: 'Skip the rows that have such letters',
    choices: { encoding: 'utf-8' },
  });
  return [{ title: 'The file is not UTF-8. Which spelling is right?', options }];
}

export function quantityQuestions(rows: readonly ImportRow[]): Question[] {
  const cell = [...quantityCells(rows)].find(twoMeanings);
  if (!cell) return [];
  const { row } = rows.find(({ qty, caseQty }) => qty === cell || caseQty === cell)!;
  const options = (['.', ','] as const).map((decimalMark) => ({
    label: String(twoMeanings(cell)![decimalMark]),
    detail: cell.includes(decimalMark) ? 'The last three digits are decimals' : 'It is in the thousands',
    choices: { decimalMark },
  }));
  return [{ title: `What is the quantity ${cell} in row ${row}?`, options }];
}

export function dateQuestions(rows: readonly ImportRow[]): Question[] {
  const { row, due } = rows.find((cells) => cells.due && twoDates(cells.due)) ?? {};
  if (!due) return [];
  const { dayFirst, monthFirst } = twoDates(due)!;
  const options: Question['options'] = [
    { label: dayFirst, detail: 'The day comes first', choices: { dateOrder: 'dayFirst' } },
    { label: monthFirst, detail: 'The month comes first', choices: { dateOrder: 'monthFirst' } },
  ];
  return [{ title: `Which day is ${due} in row ${row}?`, options }];
}

export function codeQuestion({ field, written, digits }: FormattedCode): Question {
  return {
    title: `${FIELD_LABELS[field]} ${written}: how does your WMS write it?`,
    options: [
      { label: digits, detail: 'The file has codes formatted as numbers', choices: { plainCodes: true } },
      { label: written, detail: 'Keep the codes as they are', choices: { plainCodes: false } },
    ],
  };
}

export function statusQuestions(rows: readonly ImportRow[]): Question[] {
  const statusOf = statusReader();
  const written = new Set(rows.map(({ status = '' }) => status));
  const unknown = [...written].filter((cell) => codeKey(cell).length <= MAX_CODE_LENGTH && !statusOf(cell));
  return [...new Map(unknown.map((cell) => [codeKey(cell), cell]))]
    .slice(0, MAX_STATUS_QUESTIONS)
    .map(([key, cell]) => ({
      title: `What does the status "${cell}" mean?`,
      options: ROW_STATUSES.map((status) => ({
        ...STATUS_OPTIONS[status],
        choices: { statuses: { [key]: status } },
      })),
    }));
}

export function typesIn(rows: readonly ImportRow[]): Set<TaskType | undefined> {
  return new Set([...new Set(rows.map(({ type = '' }) => type))].filter(Boolean).map(taskTypeOf));
}

/** Asks for a column that a task can do without, since its header may only have been missed. */
export function columnQuestions(table: Table, rows: readonly ImportRow[], columns: Columns): Question[] {
  const types = typesIn(rows);
  const ask = (
    field: ImportField,
    title: string,
    label: string,
    detail: string,
    fits: RegExp,
  ): Question[] => {
    const { [field]: chosen, ...others } = columns;
    const spare = spareColumns(table, others);
    if (spare.includes(columnByHeader(table, field, 'tasks') ?? -1)) return [];
    const likely = spare.filter((column) => fits.test(exampleOf(table, column))).slice(0, MAX_COLUMN_OPTIONS);
    const options = spare
      .filter((column) => column === chosen || likely.includes(column))
      .map((column) => ({
        label: columnName(table, column),
        detail: exampleOf(table, column),
        choices: { columns: { [field]: column } },
      }));
    return [{ title, options: [...options, { label, detail, choices: { columns: { [field]: null } } }] }];
  };
  return [
    ...(types.has('count') && types.size === 1
      ? ask(
          'qty',
          'Which column has the expected quantity?',
          'None: a blind count',
          'Operators see no expected figure',
          /^[\d.,\s]+$/,
        )
      : []),
    ...(types.has('putaway')
      ? ask(
          'destination',
          'Which column has the destination?',
          'None',
          'The put away names no destination',
          /./,
        )
      : []),
  ];
}

export function sameListQuestion(earlier: string, fresh: string, hasSameLines: boolean): Question {
  return {
    title: `Is this the same list as ${earlier}?`,
    options: [
      {
        label: 'The same list',
        detail: hasSameLines ? 'It has the same lines, so nothing is added' : 'Its lines have changed since',
        choices: { sameList: true },
      },
      { label: 'A new list', detail: `It becomes the task ${fresh}`, choices: { sameList: false } },
    ],
  };
}

export function clientQuestion(reference: string, column: number): Question {
  return {
    title: `${reference} is here already, with no client. Is the file's ${reference} the same order?`,
    options: [
      {
        label: 'The same order',
        detail: 'Do not use the client column',
        choices: { columns: { client: null } },
      },
      {
        label: 'Another order',
        detail: "Keep each client's orders and items apart",
        choices: { columns: { client: column } },
      },
    ],
  };
}
