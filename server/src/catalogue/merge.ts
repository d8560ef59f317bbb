import { MAX_BARCODES } from '@warehouse/core/model/catalogue';
import { isSameCode } from '@warehouse/core/scan/lookup-keys';
import { codesNotIn } from '@warehouse/core/catalogue/codes';
import { deepEqual } from 'fast-equals';
import { groupBy, selectEach } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db, Tables } from '../database/tables';
import { giveWay } from '../give-way';
import { slicesOf } from '../slices';
import { CodeHolders, type CodeFault } from './code-holders';
import type { Kind, Stored } from './kind';
import { findByKeys } from './queries';
import { saveRecords, type RecordChange } from './store';

const CODES_PER_SLICE = 1_000;

/** What became of one entry. `index` is its place among the entries. */
export type Merged<Input> = { index: number } & (
  | (RecordChange<Input> & { outcome: 'added' | 'changed' | 'unchanged' })
  | ({ outcome: 'refused' } & Omit<CodeFault, 'path'>)
);

interface MergeOptions {
  /** The entries' values replace ours. Otherwise they only fill gaps. */
  overwrite?: boolean;
}

/** The record that an entry would make by itself. */
function recordOf<Input extends object>(kind: Kind<Input>, entry: Partial<Input>): Input {
  const blank = kind.fromCode(kind.codeOf(entry as Input), kind.clientOf(entry as Input));
  return kind.merge(blank, entry, { overwrite: true, admits: () => true });
}

interface Entry<Input> {
  index: number;
  given: Partial<Input>;
  alone: Input;
  key: string;
}

function* prepare<Input extends object>(
  kind: Kind<Input>,
  entries: Iterable<Partial<Input>>,
): Generator<Entry<Input>> {
  let index = 0;
  for (const given of entries) {
    const alone = recordOf(kind, given);
    yield { index: index++, given, alone, key: kind.keyOf(alone) };
  }
}

/** Works out what entries do to the catalogue. Each builds on those before it, stored or not. */
class MergePlan<Input extends object> {
  /** By the record's key. */
  readonly changes = new Map<string, RecordChange<Input>>();
  private readonly holders: CodeHolders<Input>;

  constructor(
    private readonly kind: Kind<Input>,
    private readonly workspaceId: string,
    private readonly overwrite: boolean,
    private readonly idOf: (key: string) => string,
  ) {
    this.holders = new CodeHolders(kind, workspaceId);
  }

  async add(db: Db, entries: Entry<Input>[]): Promise<Merged<Input>[]> {
    const { kind, workspaceId } = this;
    const stored = await findByKeys(
      db,
      kind,
      workspaceId,
      entries.map(({ key }) => key),
    );
    const gains = entries.map(({ key, alone }) => {
      const known = stored.get(key);
      return { known, codes: codesNotIn(kind.codesOf(alone), known ? kind.codesOf(known) : []) };
    });
    await this.holders.load(
      db,
      gains.flatMap(({ codes }) => codes.map(({ code }) => code)),
    );
    const removals = await selectEach(
      gains.flatMap(({ known, codes }) => (known && codes.length > 0 ? known.id : [])),
      (ids) => db.selectFrom('removedBarcodes').selectAll().where('recordId', 'in', ids).execute(),
    );
    const removedFrom = groupBy(removals, ({ recordId }) => recordId);
    return entries.map((entry) => {
      const known = stored.get(entry.key);
      return this.take(entry, known, (known && removedFrom.get(known.id)) ?? []);
    });
  }

  private take(
    { index, given, alone, key }: Entry<Input>,
    stored: Stored<Input> | undefined,
    removals: Tables['removedBarcodes'][],
  ): Merged<Input> {
    const { kind, workspaceId, overwrite } = this;
    const admits = (field: string, barcode: string): boolean =>
      !removals.some((removal) => removal.field === field && isSameCode(removal.barcode, barcode));

    const before = this.changes.get(key)?.record ?? stored;
    const record = before
      ? { ...before, ...kind.merge(before, given, { overwrite, admits }) }
      : { id: this.idOf(key), workspaceId, ...alone };
    if (deepEqual(before, record)) return { index, outcome: 'unchanged', before, record };

    const fault = this.overLimit(record) ?? this.holders.claim(record, before);
    if (fault) return { index, outcome: 'refused', field: fault.field, message: fault.message };
    this.changes.set(key, { before: stored, record });
    return { index, outcome: before ? 'changed' : 'added', before, record };
  }

  private overLimit(record: Input): Omit<CodeFault, 'path'> | undefined {
    const codes = this.kind.codesOf(record);
    if (codes.length <= MAX_BARCODES) return undefined;
    const field = (['barcodes', 'packs'] as const).find(
      (list) => codes.filter((code) => code.field === list).length > MAX_BARCODES,
    );
    return (
      field && { field, message: `${this.kind.codeOf(record)} can have at most ${MAX_BARCODES} ${field}` }
    );
  }
}

/**
 * Merges some of a file's rows into the catalogue, in the caller's transaction. Each entry has at least its SKU
 * or code. A thousand codes hold nobody up. After the commit, call `refreshTasks`.
 */
export async function mergeSlice<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: Partial<Input>[],
  { overwrite = false }: MergeOptions = {},
): Promise<Merged<Input>[]> {
  const plan = new MergePlan(kind, workspaceId, overwrite, newId);
  const outcomes = await plan.add(trx, [...prepare(kind, entries)]);
  await saveRecords(trx, kind, workspaceId, [...plan.changes.values()]);
  return outcomes;
}

/** The outcomes that merging any number of entries would have, a slice at a time. It stores nothing. */
export async function* previewMerge<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: Iterable<Partial<Input>>,
  { overwrite = false }: MergeOptions = {},
): AsyncGenerator<Merged<Input>[]> {
  // Every new record is held to the end, so their keys stand in for ids, which saves memory.
  const plan = new MergePlan(kind, workspaceId, overwrite, (key) => key);
  const weightOf = ({ alone }: Entry<Input>): number => kind.codesOf(alone).length;
  for (const slice of slicesOf(prepare(kind, entries), weightOf, CODES_PER_SLICE)) {
    yield await plan.add(db, slice);
    await giveWay();
  }
}
