import type { Db } from '@warehouse/server/database/tables';
import { sql } from 'kysely';

/** One backup of a SQLite database. It is restored row by row under the running server, as pg_restore would. */
export interface Backups {
  take(): Promise<void>;
  restore(): Promise<void>;
  empty(): Promise<void>;
}

export async function openBackups(db: Db): Promise<Backups> {
  // Triggers keep the search indexes in step with these tables.
  const { rows } = await sql<{ name: string }>`
    select name from pragma_table_list
    where schema = 'main' and type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`.execute(
    db,
  );

  async function onEachTable(...statements: ((table: string, copy: string) => string)[]): Promise<void> {
    const all = statements.flatMap((statement) =>
      rows.map(({ name }) => statement(`"${name}"`, `"${name}Copy"`)),
    );
    for (const text of ['begin', 'pragma defer_foreign_keys = on', ...all, 'commit'])
      await sql.raw(text).execute(db);
  }

  await onEachTable((table, copy) => `create temp table ${copy} as select * from ${table}`);
  const clear = (table: string): string => `delete from ${table}`;
  return {
    take: () =>
      onEachTable(
        (_, copy) => clear(copy),
        (table, copy) => `insert into ${copy} select * from ${table}`,
      ),
    restore: () => onEachTable(clear, (table, copy) => `insert into ${table} select * from ${copy}`),
    empty: () => onEachTable(clear),
  };
}
