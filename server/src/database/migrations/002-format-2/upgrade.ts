import { sql, type Kysely } from 'kysely';
import type { EngineName } from '../../engine';
import { TYPES } from '../001-format-1';

/** What each part of the migration is given. */
export interface Upgrade {
  db: Kysely<unknown>;
  engine: EngineName;
  /** This engine's column types. */
  text: string;
  serial: string;
  run(...statements: string[]): Promise<void>;
}

export function upgradeOf(db: Kysely<unknown>, engine: EngineName): Upgrade {
  return {
    db,
    engine,
    ...TYPES[engine],
    async run(...statements) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}
