import { columnName, exampleOf } from '@warehouse/core/import/table/read-table';
import { MAX_ROWS } from '@warehouse/core/model/fields';
import type { Choices, ImportEffects, Preview } from '@warehouse/core/wire/import-preview';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import type { Db } from '../database/tables';
import { previewRecords } from './check-records';
import { type FileReading, isAnswered, readFile } from './file/read-file';
import { reviewFile } from './review';
import type { NamedFile } from './uploads';

const SHOWN_ROWS = 20;
const NAMED_PASSED_OVER = 10;

async function effectsOf(db: Db, workspaceId: string, file: FileReading): Promise<ImportEffects> {
  const { tasks, overwrite, ...review } = await reviewFile(db, workspaceId, file, {});
  const locations = await previewRecords(db, LOCATIONS, workspaceId, review.locations, overwrite);
  const items = await previewRecords(db, ITEMS, workspaceId, review.items, overwrite);
  const errors = [...review.errors, ...locations.errors, ...items.errors].sort((a, b) => a.row - b.row);
  const lines = tasks.flatMap(({ planned }) => planned.lines);
  return {
    items: items.summary,
    locations: locations.summary,
    tasks: tasks.map(({ preview }) => preview),
    totals: {
      lines: lines.length,
      units: lines.reduce((sum, { expectedQty }) => sum + (expectedQty ?? 0), 0),
      unlocatedLines: lines.filter(({ locationCode }) => !locationCode).length,
    },
    errors: errors.slice(0, MAX_ROWS),
    errorCount: errors.length,
  };
}

export async function previewFile(
  db: Db,
  workspaceId: string,
  upload: NamedFile,
  given: Choices,
): Promise<Preview> {
  const file = await readFile(db, workspaceId, upload, given);
  const { table, mapping, choices, saved, questions, obstacle = null, rows, passedOver } = file;
  const earlierQuestions = questions.filter((question) => isAnswered(question, saved));
  return {
    kind: mapping.kind,
    choices,
    remembered:
      Boolean(saved.type ?? saved.shown) ||
      Object.keys(saved.columns ?? {}).length + earlierQuestions.length > 0,
    headers: table.headers.map((_, column) => ({
      name: columnName(table, column),
      example: exampleOf(table, column),
    })),
    columns: mapping.columns,
    reference: mapping.reference,
    questions: questions.filter((question) => !earlierQuestions.includes(question)),
    earlierQuestions,
    obstacle,
    rowCount: rows.length + passedOver.length,
    rows: rows.slice(0, SHOWN_ROWS),
    passedOver: { count: passedOver.length, rows: passedOver.slice(0, NAMED_PASSED_OVER) },
    // While a question is open, the effects would list errors that its answer is about to remove.
    effects: obstacle ? null : await effectsOf(db, workspaceId, file),
  };
}
