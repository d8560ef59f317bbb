import type { Pool } from 'pg';

const CHECK_MS = 1_000;

async function analyzeGrownTables(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace = (select relnamespace from pg_class where oid = 'workspaces'::regclass)
      and pg_has_role(relowner, 'usage')
      and pg_relation_size(oid) / current_setting('block_size')::integer > 1.5 * relpages + 20`);
  if (rows.length > 0) await pool.query(`analyze (skip_locked) ${rows.map(({ name }) => name).join(', ')}`);
}

/**
 * Autovacuum looks at a table's statistics once a minute. Until then the planner takes a table that an import
 * is filling for a small one, and reads all of it for each lookup. So while the server is in use, a table that
 * has grown by half is analysed at once. That blocks no reader or writer.
 */
export function keepStatisticsFresh(pool: Pool): void {
  let dueAt = Date.now() + CHECK_MS;
  const checkLater = (): void => void (dueAt = Date.now() + CHECK_MS);
  pool.on('release', () => {
    if (Date.now() < dueAt) return;
    dueAt = Infinity;
    // After a failure, autovacuum still does it.
    setImmediate(() => analyzeGrownTables(pool).then(checkLater, checkLater));
  });
}
