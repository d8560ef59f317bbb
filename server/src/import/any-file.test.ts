import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { confirm } from '../../test/work';
import { test } from '../../test/workspace-test';

const mostly = (usual, ...others) =>
  fc.oneof(
    { arbitrary: fc.constant(usual), weight: 4 },
    { arbitrary: fc.constantFrom(...others), weight: 1 },
  );

const anyRow = fc.record({
  reference: mostly('1001', '1002', ''),
  client: mostly('', 'North'),
  sku: fc.constantFrom('A', 'a', 'B', 'C'),
  location: mostly('L1', 'L2', ''),
  destination: fc.constant('D1'),
  lot: mostly('', 'LOT7'),
  barcode: mostly('', 'CODE-1', 'CODE-2'),
  qty: fc.constantFrom('2', '2', '3', '3', '5', '0', '', 'x'),
  status: mostly('', 'Cancelled', 'On hold', 'Shipped'),
});
const anyWork = fc.record({
  confirms: fc.array(fc.constantFrom('full', 'full', 'short', 'half'), { maxLength: 4 }),
  addsLine: fc.boolean(),
  ending: fc.constantFrom(null, null, 'completed', 'completed', 'cancelled'),
});
const anyRound = fc.record({
  rows: fc.array(anyRow, { minLength: 1, maxLength: 4 }),
  /** How many rows of the file before are repeated, as a WMS's next file does. */
  repeated: fc.nat(4),
  onEveryRow: mostly({}, { status: 'Cancelled' }, { status: 'Released' }),
  approvals: fc.record({ update: mostly(true, false), followUp: mostly(true, false), restore: fc.boolean() }),
  work: anyWork,
});

/** Some of this is refused, as on a task that is on hold, which leaves less work and is just as good a test. */
async function workOn(supervisor, { id }, { confirms, addsLine, ending }) {
  const {
    type,
    lines: [first],
  } = await supervisor.get(`/tasks/${id}`);
  if (addsLine) {
    const line =
      type === 'putaway'
        ? { sku: first.sku, locationCode: first.locationCode, split: { fromId: first.id, quantity: 1 } }
        : { sku: 'C', locationCode: 'L1' };
    await supervisor.post('/sync', {
      operations: [{ kind: 'addLine', operationId: randomUUID(), taskId: id, lineId: randomUUID(), ...line }],
    });
  }
  for (const [at, line] of (await supervisor.get(`/tasks/${id}`)).lines.entries()) {
    const how = confirms[at] ?? (ending === 'completed' && 'full');
    const elsewhere = type === 'putaway' && addsLine && { destinationCode: 'L1' };
    if (how === 'half' && ending !== 'completed')
      await confirm(supervisor, line, { confirmedQty: 1, skipped: true });
    else if (how === 'full') await confirm(supervisor, line, { ...elsewhere });
    else if (how)
      await confirm(supervisor, line, { confirmedQty: 1, exceptionReason: 'other: found one', ...elsewhere });
  }
  if (ending) await supervisor.send('PATCH', `/tasks/${id}`, { status: ending });
}

test(
  'no file changes anything the second time, or lowers or drops confirmed work',
  { timeout: 120_000 },
  async ({ server }) => {
    const met = new Set();
    const property = fc.asyncProperty(
      fc.constantFrom('picking', 'receiving', 'putaway', 'count'),
      fc.array(anyRound, { minLength: 3, maxLength: 6 }),
      async (type, rounds) => {
        const supervisor = await server.addMember('Supervisor');
        const rowsOf = (table) =>
          server.db.selectFrom(table).where('workspaceId', '=', supervisor.member.workspaceId);
        const state = async () => ({
          tasks: await rowsOf('tasks').selectAll().orderBy('id').execute(),
          items: await rowsOf('items').selectAll().orderBy('id').execute(),
          lines: await server.db
            .selectFrom('lines')
            .selectAll()
            .where('taskId', 'in', rowsOf('tasks').select('id'))
            .orderBy('id')
            .execute(),
        });
        const workIn = ({ lines }) =>
          lines
            .filter((line) => line.confirmedQty > 0)
            .map(({ id, sku, confirmedQty, destinationCode }) => [id, sku, confirmedQty, destinationCode]);

        let rows = [];
        for (const { approvals, work, ...file } of rounds) {
          rows = [...rows.slice(0, file.repeated), ...file.rows.map((row) => ({ ...row, type }))];
          const send = (asked) =>
            supervisor.post('/import', {
              rows: rows.map((row) => ({ ...row, ...file.onEveryRow })),
              statuses: { shipped: 'ignored' },
              ...asked,
            });
          const before = await state();
          (await send(approvals)).existing.forEach(({ changes }) =>
            changes.forEach((change) => met.add(change)),
          );
          const after = await state();
          expect(workIn(after)).toEqual(workIn(before));
          await send(approvals);
          expect(await state()).toEqual(after);

          for (const task of after.tasks)
            if (['open', 'in_progress'].includes(task.status)) await workOn(supervisor, task, work);
          const worked = await state();
          worked.lines.forEach(({ added, splitFromId }) => added && met.add(splitFromId ? 'split' : 'added'));
          // A change that was not applied while its task was open is rightly new once that task has ended.
          if (!approvals.update) continue;
          await send({ ...approvals, restore: false });
          expect(await state()).toEqual(worked);
        }
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: 30,
    });
    expect([...met].sort()).toEqual([
      'added',
      'cancelled',
      'followedUp',
      'held',
      'released',
      'split',
      'updated',
    ]);
  },
);
