import { codeKey } from '@warehouse/core/model/fields';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import { chunks, groupBy, insertRows, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';

/** A line on which a serial stands. */
interface Sighting extends Pick<Task, 'type' | 'status' | 'reference'> {
  lineId: string;
  taskId: string;
  itemId: string;
  updatedAt: string;
}

/** Serials that another task also received, or also picked, with no move the other way in between. */
export interface Repeat {
  reference: string;
  serials: string[];
}

function repeatOf(own: Sighting, others: Sighting[]): Sighting | undefined {
  const moves = others
    .filter(({ itemId, status }) => itemId === own.itemId && status !== 'cancelled')
    .filter(({ type }) => type === 'receiving' || type === 'picking')
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  // Work that was done offline can arrive after later work, so the move that follows counts too.
  const earlier = moves.filter(({ updatedAt }) => updatedAt <= own.updatedAt).length;
  return [moves[earlier - 1], moves[earlier]].find((move) => move?.type === own.type);
}

/** Where some serials stand in a workspace. It reads them by index, however many other serials there are. */
export class SerialRegister {
  private readonly changes = new Map<string, Record<'stored' | 'wanted', Set<string>>>();

  private constructor(private readonly sightings: Map<string, Sighting[]>) {}

  static async load(trx: Db, workspaceId: string, serials: string[]): Promise<SerialRegister> {
    const rows = await selectEach(serials.map(codeKey), (keys) =>
      trx.selectFrom('lineSerials').selectAll().where('key', 'in', keys).execute(),
    );
    const lines = await selectEach(
      rows.map(({ lineId }) => lineId),
      (ids) =>
        trx
          .selectFrom('lines')
          .innerJoin('tasks', 'tasks.id', 'lines.taskId')
          .select(['lines.id as lineId', 'taskId', 'itemId', 'updatedAt'])
          .select(['workspaceId', 'type', 'tasks.status', 'reference'])
          .where('lines.id', 'in', ids)
          .execute(),
    );
    const own = groupBy(
      lines.filter((line) => line.workspaceId === workspaceId),
      ({ lineId }) => lineId,
    );
    const sightings = new Map<string, Sighting[]>();
    for (const [key, found] of groupBy(rows, (row) => row.key)) {
      sightings.set(
        key,
        found.flatMap(({ lineId }) => own.get(lineId) ?? []),
      );
    }
    return new SerialRegister(sightings);
  }

  private elsewhere(key: string, line: TaskLine): Sighting[] {
    return this.sightings.get(key)?.filter(({ lineId }) => lineId !== line.id) ?? [];
  }

  /** Those of the serials that stand on another line of the line's task. */
  onOtherLines(line: TaskLine, serials: readonly string[]): string[] {
    return serials.filter((serial) =>
      this.elsewhere(codeKey(serial), line).some(({ taskId }) => taskId === line.taskId),
    );
  }

  /** Notes a line's serials, and gives the repeats among those that are new on it. */
  record({ type, status, reference }: Task, itemId: string, before: TaskLine, line: TaskLine): Repeat[] {
    if (before.serials.length + line.serials.length === 0) return [];
    const [had, wanted] = [new Set(before.serials.map(codeKey)), new Set(line.serials.map(codeKey))];
    this.changes.set(line.id, { stored: this.changes.get(line.id)?.stored ?? had, wanted });
    for (const key of had) if (!wanted.has(key)) this.sightings.set(key, this.elsewhere(key, line));

    const own = {
      type,
      status,
      reference,
      itemId,
      lineId: line.id,
      taskId: line.taskId,
      updatedAt: line.updatedAt,
    };
    const repeats = new Map<string, Repeat>();
    for (const serial of line.serials) {
      const key = codeKey(serial);
      if (had.has(key)) continue;
      const others = this.elsewhere(key, line);
      this.sightings.set(key, [...others, own]);
      const other = others.length > 0 && repeatOf(own, others);
      if (!other) continue;
      const repeat = repeats.get(other.reference) ?? { reference: other.reference, serials: [] };
      repeats.set(other.reference, repeat);
      repeat.serials.push(serial);
    }
    return [...repeats.values()];
  }

  async save(trx: Db): Promise<void> {
    for (const [lineId, { stored, wanted }] of this.changes) {
      for (const keys of chunks([...stored].filter((key) => !wanted.has(key)))) {
        await trx.deleteFrom('lineSerials').where('key', 'in', keys).where('lineId', '=', lineId).execute();
      }
    }
    const rows = [...this.changes].flatMap(([lineId, { stored, wanted }]) =>
      [...wanted].filter((key) => !stored.has(key)).map((key) => ({ key, lineId })),
    );
    await insertRows(trx, 'lineSerials', rows);
  }
}
