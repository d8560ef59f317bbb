import type { ResultLine } from '@warehouse/core/export/table';
import { sql } from 'kysely';
import { groupBy, idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { runsOfLines, type CompletedTask } from './completed-tasks';

const LINES_A_QUERY = 1_000;
/** A longer list of serials is read by itself, since a thousand of them could fill the memory. */
const SHORT_LIST_BYTES = 2_000;

function linesOf(db: Db, taskIds: string[], layoutId: string | null) {
  return db
    .selectFrom('lines')
    .select(['id', 'taskId', 'lineNo', 'sku', 'locationCode', 'destinationCode', 'plannedDestinationCode'])
    .select([
      'expectedQty',
      'confirmedQty',
      'status',
      'exceptionReason',
      'lots',
      'capturedText',
      'scannedByName',
    ])
    .select(
      sql<string | null>`case when octet_length(serials) <= ${SHORT_LIST_BYTES} then serials end`.as(
        'serials',
      ),
    )
    .$if(layoutId !== null, (query) =>
      query.select((eb) =>
        eb
          .selectFrom('fileRows')
          .select('cells')
          .whereRef('lineId', '=', 'lines.id')
          .where('layoutId', '=', layoutId)
          .as('cells'),
      ),
    )
    .where('taskId', 'in', taskIds)
    .orderBy('taskId')
    .orderBy('lineNo');
}

type Row = Awaited<ReturnType<ReturnType<typeof linesOf>['execute']>>[number];

/** Many short tasks in one query, and a long one in several. */
async function* readRows(db: Db, run: CompletedTask[], layoutId: string | null): AsyncGenerator<Row[]> {
  const query = linesOf(db, idsOf(run), layoutId);
  if (run.length > 1) return yield query.execute();
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: Row[] = await query.where('lineNo', '>', after).limit(LINES_A_QUERY).execute();
    after = rows[LINES_A_QUERY - 1]?.lineNo;
    yield rows;
  }
}

/** The tasks' lines in order, a few at a time. */
export async function* readResults(
  db: Db,
  tasks: readonly CompletedTask[],
  layoutId: string | null,
): AsyncGenerator<ResultLine[]> {
  for (const run of runsOfLines(tasks, LINES_A_QUERY)) {
    for await (const rows of readRows(db, run, layoutId)) {
      const rowsOf = groupBy(rows, ({ taskId }) => taskId);
      const lines: ResultLine[] = [];
      for (const { id, reference, type, client, completedAt } of run) {
        for (const row of rowsOf.get(id) ?? []) {
          const isLong = row.serials === null;
          const { serials } = isLong
            ? await db
                .selectFrom('lines')
                .select('serials')
                .where('id', '=', row.id)
                .executeTakeFirstOrThrow()
            : row;
          const lists = {
            serials: JSON.parse(serials!),
            lots: JSON.parse(row.lots),
            capturedText: JSON.parse(row.capturedText),
            cells: row.cells ? JSON.parse(row.cells) : undefined,
          };
          lines.push(Object.assign(row, { reference, type, client, completedAt }, lists));
          if (isLong) yield lines.splice(0);
        }
      }
      yield lines;
    }
  }
}
