import { codesNotIn, type RecordCode } from '@warehouse/core/catalogue/codes';
import { codeKey } from '@warehouse/core/model/fields';
import { isSameCode, lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { counted } from '@warehouse/core/text/words';
import type { Db } from '../database/tables';
import type { Kind, Stored } from './kind';
import { findAnyByCodes } from './queries';

export interface CodeFault extends Pick<RecordCode, 'field' | 'path'> {
  message: string;
}

/** Keeps the rule that one code names one thing, for some records that are about to be stored. */
export class CodeHolders<Input extends object> {
  /** The latest version of each record that was loaded or put, by id. */
  private readonly records = new Map<string, Stored<Input>>();
  /** The ids of the records that have, or had, a code with each lookup key. */
  private readonly holders = new Map<string, string[]>();

  constructor(
    private readonly kind: Kind<Input>,
    private readonly workspaceId: string,
  ) {}

  /** Call this first, with every code that `faultOf` will meet. */
  async load(db: Db, codes: string[]): Promise<void> {
    for (const record of await findAnyByCodes(db, this.kind, this.workspaceId, codes)) {
      if (!this.records.has(record.id)) this.put(record);
    }
  }

  put(record: Stored<Input>): void {
    this.records.set(record.id, record);
    for (const { code } of this.kind.codesOf(record)) {
      for (const key of lookupKeys(code)) {
        const ids = this.holders.get(key);
        if (!ids) this.holders.set(key, [record.id]);
        else if (!ids.includes(record.id)) ids.push(record.id);
      }
    }
  }

  /** Only the codes that the record gains are checked, so an old clash does not block other changes. */
  faultOf(record: Stored<Input>, before?: Stored<Input>): CodeFault | undefined {
    const { codesOf, codeOf, name } = this.kind;
    const codes = codesOf(record);
    const kept = before && this.isSameClient(before, record) ? codesOf(before) : [];
    // Packs come last, and are the likelier slip when one repeats a unit's barcode.
    for (const { code, field, path, units } of [...codesNotIn(codes, kept)].reverse()) {
      const holder = this.otherHolder(code, record);
      if (holder) return { field, path, message: `${code} already belongs to the ${name} ${codeOf(holder)}` };
      const own = codes.find((other) => other.units !== units && isSameCode(other.code, code));
      if (own) {
        return {
          field,
          path,
          message: `${code} already stands for ${counted(own.units, 'unit')} of this item`,
        };
      }
    }
    return undefined;
  }

  private otherHolder(code: string, record: Stored<Input>): Stored<Input> | undefined {
    for (const key of lookupKeys(code)) {
      for (const id of this.holders.get(key) ?? []) {
        const other = this.records.get(id)!;
        if (id === record.id || !this.isSameClient(other, record)) continue;
        if (this.kind.codesOf(other).some((own) => isSameCode(own.code, code))) return other;
      }
    }
    return undefined;
  }

  private isSameClient(a: Input, b: Input): boolean {
    return codeKey(this.kind.clientOf(a)) === codeKey(this.kind.clientOf(b));
  }
}
