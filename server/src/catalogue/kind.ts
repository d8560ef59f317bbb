import type { RecordCode } from '@warehouse/core/catalogue/codes';
import type { MergeRules } from '@warehouse/core/catalogue/merge-entry';
import type { TaskStatus } from '@warehouse/core/model/task';
import type { ScanReading } from '@warehouse/core/scan/reading';
import type { z } from 'zod';
import type { ItemRow, LocationRow } from './tables';

export type Stored<Input> = Input & { id: string; workspaceId: string };
export type CatalogueRow = ItemRow | LocationRow;
export type KindName = 'item' | 'location';

/** What differs between items and locations, which share their routes and queries. */
export interface Kind<Input extends object> {
  name: KindName;
  table: 'items' | 'locations';
  /** The field that lines name the record by. */
  codeField: 'sku' | 'code';
  /** A record cannot be deleted while a task in one of these states uses it. */
  keptBy: readonly TaskStatus[];
  /** `replacement` is the body of a PUT. */
  schemas: {
    input: z.ZodObject & z.ZodType<Input>;
    replacement: z.ZodObject;
    record: z.ZodType;
    page: z.ZodType;
  };
  codeOf(input: Input): string;
  /** Empty for a location, since locations are common to all clients. */
  clientOf(input: Input): string;
  /** Equal for two inputs that are the same record. */
  keyOf(input: Input): string;
  codesOf(input: Input): RecordCode[];
  textOf(input: Input): string;
  /** The record for a code that the catalogue lacks. */
  fromCode(code: string, client: string): Input;
  merge(known: Input, entry: Partial<Input>, rules: MergeRules): Input;
  /** Gives those of the records that a scan names. More than one is a clash. */
  finderOf(records: Stored<Input>[], client: string): (reading: ScanReading) => Stored<Input>[];
  toRow(record: Stored<Input>, changeSeq: number): CatalogueRow;
  fromRow(row: CatalogueRow): Stored<Input>;
}
