import { text } from '@warehouse/core/model/fields';
import { searchResultsSchema } from '@warehouse/core/wire/lookups';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forMembers, type Api } from '../http/api';
import { search } from './queries';

export function searchRoutes(api: Api, engine: Engine): void {
  api.get(
    '/search',
    {
      ...forMembers,
      schema: {
        summary: 'Find tasks and items by any part of a reference, SKU, barcode, description or location',
        querystring: z.object({ q: text('A search').default('') }),
        response: { 200: searchResultsSchema },
      },
    },
    ({ member, query }) => search(engine, member, query.q),
  );
}
