import { sql } from 'kysely';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forAnyone, type Api } from '../http/api';
import { errorReportRoutes } from './error-reports';

export function healthRoutes(api: Api, { db }: Engine): void {
  api.register(errorReportRoutes);

  api.get(
    '/health',
    {
      ...forAnyone,
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
}
