import { Migrator } from 'kysely';
import type { EngineName } from './engine';
import { format1 } from './migrations/001-format-1';
import { format2 } from './migrations/002-format-2/index';
import type { Db } from './tables';

/** A released migration never changes: a new format is a new entry here. */
export async function migrate(db: Db, engine: EngineName): Promise<void> {
  const migrations = { '001-format-1': format1(engine), '002-format-2': format2(engine) };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new Error('This database was written by a newer release. Run that release or a later one');
  }
  if (error) throw error;
}
