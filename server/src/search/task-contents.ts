import { chunks, groupBy, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { mergeSearchTexts, searchText } from './text';

/**
 * Stores the text of each task's items and locations with the task. A search then reads the newest matches
 * straight from one index, however many items or lines hold the term.
 */
export async function indexTaskContents(trx: Db, workspaceId: string, taskIds: string[]): Promise<void> {
  for (const ids of chunks(taskIds)) {
    const lines = await trx
      .selectFrom('lines')
      .leftJoin('items', 'items.id', 'lines.itemId')
      .leftJoin('locations', 'locations.id', 'lines.locationId')
      .leftJoin('locations as destinations', 'destinations.id', 'lines.destinationId')
      .select(['taskId', 'lines.sku', 'locationCode', 'destinationCode'])
      .select(['items.searchText as item', 'locations.searchText as from', 'destinations.searchText as to'])
      .where('taskId', 'in', ids)
      .execute();
    const linesOf = groupBy(lines, ({ taskId }) => taskId);
    const rows = ids.map((id) => {
      const own = linesOf.get(id) ?? [];
      // A finished line's own codes may no longer be in the catalogue.
      const codes = searchText(
        own.flatMap((line) => [line.sku, line.locationCode, line.destinationCode ?? '']),
      );
      const records = own.map(({ item, from, to }) => [item, from, to].join(''));
      return { id, workspaceId, searchText: mergeSearchTexts([codes, ...records]) };
    });
    await upsertRows(trx, 'taskContents', rows, ['searchText']);
  }
}
