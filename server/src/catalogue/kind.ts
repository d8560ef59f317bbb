import type { TaskStatus } from '@warehouse/core/model/task';
import type { z } from 'zod';
import type { ItemRow, LocationRow } from './tables';

export type Stored<Input> = Input & { id: string; workspaceId: string };
export type CatalogueRow = ItemRow | LocationRow;

/** What differs between items and locations, which share their routes and queries. */
export interface Kind<Input extends object> {
  name: 'item' | 'location';
  table: 'items' | 'locations';
  /** The field that is unique in a workspace, in any case. */
  codeField: 'sku' | 'code';
  /** The columns by which a line uses such a record. */
  links: ('itemId' | 'locationId' | 'destinationId')[];
  /** A record cannot be deleted while a task in one of these states uses it. */
  keptBy: readonly TaskStatus[];
  schemas: { input: z.ZodObject & z.ZodType<Input>; record: z.ZodType; page: z.ZodType };
  codeOf(input: Input): string;
  /** The record for a code that a line names and the catalogue lacks. */
  fromCode(code: string): Input;
  toRow(record: Stored<Input>): CatalogueRow;
  fromRow(row: CatalogueRow): Stored<Input>;
}
