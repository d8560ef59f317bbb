import { z } from 'zod';
import { itemSchema, locationSchema } from '../model/catalogue';
import { taskSchema } from '../model/task';

/** The most tasks, and the most items, that one search gives. */
export const MAX_RESULTS = 50;

/** `GET /search?q=` */
export const searchResultsSchema = z.object({ tasks: z.array(taskSchema), items: z.array(itemSchema) });
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** `GET /items?q=&after=`, by SKU. `next` is the `after` of the next page. */
export const itemPageSchema = z.object({ items: z.array(itemSchema), next: z.string().nullable() });
export type ItemPage = z.infer<typeof itemPageSchema>;

/** `GET /locations?q=&after=`, by code. */
export const locationPageSchema = z.object({
  locations: z.array(locationSchema),
  next: z.string().nullable(),
});
export type LocationPage = z.infer<typeof locationPageSchema>;
