import { existsSync } from 'node:fs';
import type { Engine } from '../database/engine';
import { openDatabase, sqliteFile } from '../database/open';
import type { Settings } from '../settings';

/** A command that is run from the wrong folder must not make an empty database and report success. */
export async function withExistingDatabase(
  settings: Settings,
  run: (engine: Engine) => Promise<void>,
): Promise<void> {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw new Error(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server`,
    );
  }
  const engine = await openDatabase(settings);
  await run(engine).finally(() => engine.db.destroy());
}
