import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OrderFile } from './import-file';

const UNFINISHED_NAME = /^[.~]|\.(tmp|temp|part|partial|filepart|crdownload)$/i;

// Nothing tells for sure that another program has finished a file. These are multiples of the settling time.
const WAIT_IF_CUT_OFF = 10;
/** Until then, a writer that had only paused can go on, and the longer file updates what the shorter one made. */
const WAIT_TO_REMOVE = 40;

/** Takes a finished file. Gives the reason to set it aside, or nothing. */
type Take = (file: OrderFile) => Promise<string>;

interface Watched {
  /** Its size and time of change. */
  version: string;
  unchangedSince: number;
  taken: boolean;
}

/** Text ends with a line break, and a workbook with its zip directory. */
function looksWhole(bytes: Buffer): boolean {
  const end = bytes.subarray(-100).toString('latin1');
  return /[\r\n]\0?$/.test(end) || end.includes('PK\x05\x06');
}

/** The folder where the WMS leaves its files. */
export class OrdersFolder {
  private watched = new Map<string, Watched>();

  constructor(
    private readonly folder: string,
    private readonly settleMs: number,
    private readonly take: Take,
  ) {}

  /** Takes finished files from the oldest on. None overtakes an older one, which would then undo its changes. */
  async check(): Promise<void> {
    await this.look();
    for (const [name, file] of this.watched) {
      const path = join(this.folder, name);
      const waited = (performance.now() - file.unchangedSince) / this.settleMs;
      if (file.taken) {
        if (waited >= WAIT_TO_REMOVE && this.stat(name)?.version === file.version) await rm(path);
        continue;
      }
      if (waited < 1) return;
      const bytes = await readFile(path);
      if (this.stat(name)?.version !== file.version || (!looksWhole(bytes) && waited < WAIT_IF_CUT_OFF))
        return;
      // After a restart the same file has the same id, so the server does not import it again.
      const operationId = createHash('sha256').update(`${name} ${file.version}`).update(bytes).digest('hex');
      await this.takeAndKeep({ name, bytes, operationId });
      file.taken = true;
    }
  }

  /** Keeps a copy under `done` or `set-aside`. It keeps its name, which may be its task's reference. */
  private async takeAndKeep(order: OrderFile): Promise<void> {
    const reason = await this.take(order);
    const folder = join(this.folder, reason ? 'set-aside' : 'done', order.operationId.slice(0, 12));
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, order.name), order.bytes, { flush: true });
    if (reason) await writeFile(join(folder, `${order.name}.reason.txt`), `${reason}\n`);
  }

  private stat(name: string): { name: string; version: string; changedAt: number } | undefined {
    const stats = statSync(join(this.folder, name), { throwIfNoEntry: false });
    if (!stats?.isFile() || stats.size === 0) return undefined;
    return { name, version: `${stats.size} ${stats.mtimeMs}`, changedAt: stats.mtimeMs };
  }

  private async look(): Promise<void> {
    const names = (await readdir(this.folder)).filter((name) => !UNFINISHED_NAME.test(name));
    const files = names.flatMap((name) => this.stat(name) ?? []).sort((a, b) => a.changedAt - b.changedAt);
    this.watched = new Map(
      files.map(({ name, version }) => {
        const known = this.watched.get(name);
        return [
          name,
          known?.version === version ? known : { version, unchangedSince: performance.now(), taken: false },
        ];
      }),
    );
  }
}
