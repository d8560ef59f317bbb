import { codesNotIn, type RecordCode } from '@warehouse/core/catalogue/codes';
import { codeKey } from '@warehouse/core/model/fields';
import { lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { counted } from '@warehouse/core/text/words';
import type { Db } from '../database/tables';
import type { Kind, Stored } from './kind';
import { findAnyByCodes } from './queries';

export interface CodeFault extends Pick<RecordCode, 'field' | 'path'> {
  message: string;
}

/** Keeps the rule that one code names one thing, for some records that are about to be stored. */
export class CodeHolders<Input extends object> {
  /** By lookup key and client. Null for a code that its record has just given up. */
  private readonly holders = new Map<string, Stored<Input> | null>();

  constructor(
    private readonly kind: Kind<Input>,
    private readonly workspaceId: string,
  ) {}

  /** Call this first, with every code that `claim` will meet. */
  async load(db: Db, codes: string[]): Promise<void> {
    for (const record of await findAnyByCodes(db, this.kind, this.workspaceId, codes)) {
      for (const { key } of this.keyedCodes(record))
        if (!this.holders.has(key)) this.holders.set(key, record);
    }
  }

  /**
   * Gives the record its codes, or says why not and changes nothing. Only the codes that it gains are checked,
   * so an old clash does not block other changes.
   */
  claim(record: Stored<Input>, before?: Stored<Input>): CodeFault | undefined {
    const { name, codeOf, clientOf } = this.kind;
    const [has, had] = [this.keyedCodes(record), before ? this.keyedCodes(before) : []];
    const sameClient = before && codeKey(clientOf(before)) === codeKey(clientOf(record));
    // Packs come last, and are the likelier slip when one repeats a unit's barcode.
    for (const { key, code, field, path, units } of [...codesNotIn(has, sameClient ? had : [])].reverse()) {
      const holder = this.holders.get(key);
      if (holder && holder.id !== record.id) {
        return { field, path, message: `${code} already belongs to the ${name} ${codeOf(holder)}` };
      }
      const own = has.find((other) => other.units !== units && other.key === key);
      if (own)
        return {
          field,
          path,
          message: `${code} already stands for ${counted(own.units, 'unit')} of this item`,
        };
    }
    for (const { key } of had)
      if ((this.holders.get(key) ?? record).id === record.id) this.holders.set(key, null);
    for (const { key } of has) this.holders.set(key, record);
    return undefined;
  }

  private keyedCodes(record: Input): (RecordCode & { key: string })[] {
    const client = codeKey(this.kind.clientOf(record));
    const keyed = [];
    for (const code of this.kind.codesOf(record)) {
      for (const key of lookupKeys(code.code))
        keyed.push({ key: client ? `${key}\0${client}` : key, ...code });
    }
    return keyed;
  }
}
