import type { Member } from '@warehouse/core/model/member';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A test of a row of `tasks`. Operators find no task that was never published, and none that is on hold. */
export function isFindable({ role }: Member): RawBuilder<SqlBool> {
  return role === 'supervisor' ? sql`true` : sql`("publishedAt" is not null and "onHold" = 0)`;
}
