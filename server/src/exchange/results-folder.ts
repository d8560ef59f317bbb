import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rmdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { fileNameOf } from '@warehouse/core/export/file-name';
import { pastExportsSchema, sizeOf } from '@warehouse/core/wire/export';
import type { CallServer } from './server-link';

const WORK_FOLDER = '.exchange';

async function download(call: CallServer, operationId: string, folder: string): Promise<boolean> {
  const answer = await call('/exports', { operationId, unexported: true, byClient: true });
  const { exports } = pastExportsSchema.parse(await answer.json());
  for (const [index, file] of exports.entries()) {
    const bytes = Buffer.from(await (await call(`/exports/${file.id}/file?asScanned=true`)).arrayBuffer());
    if (bytes.length !== sizeOf(file, true)) throw new Error('Only a part of a results file arrived');
    const mark = `${operationId.slice(0, 8)}${index}${file.corrections.length > 0 ? '-corrects' : ''}`;
    await writeFile(join(folder, `${fileNameOf(file, mark)}.part`), bytes, { flush: true });
  }
  return exports.length > 0;
}

/**
 * Writes the results that have not been exported, and gives the files' names. The WMS may take a file away as
 * soon as it appears, so the folder cannot tell what was written. The state is a hidden folder's name instead:
 * - `<operationId>.asked`: the server may have made files. Asking again under that id gives the same ones.
 * - `<operationId>.whole`: they are all here. Each leaves by one rename, so it appears whole and once.
 */
export async function writeResults(call: CallServer, outDir: string): Promise<string[]> {
  const workDir = join(outDir, WORK_FOLDER);
  await mkdir(workDir, { recursive: true });
  const unfinished = (await readdir(workDir)).find((name) => /\.(asked|whole)$/.test(name));
  const { name: operationId, ext: state } = parse(unfinished ?? `${randomUUID()}.asked`);
  const asked = join(workDir, `${operationId}.asked`);
  const whole = join(workDir, `${operationId}.whole`);
  if (state === '.asked') {
    await mkdir(asked, { recursive: true });
    if (!(await download(call, operationId, asked))) return [];
    await rename(asked, whole);
  }
  const names = (await readdir(whole)).map((part) => parse(part).name);
  for (const name of names) await rename(join(whole, `${name}.part`), join(outDir, name));
  await rmdir(whole);
  return names;
}
