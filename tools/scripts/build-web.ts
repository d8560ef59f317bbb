import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildOcr } from './build-ocr';
import { buildServiceWorker } from './build-service-worker';

/** The server sends these siblings as they are, so that no request waits for compression. */
async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(m?js|wasm|ttf)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    }),
  );
}

/** The app, with the barcode decoder and the OCR engine beside it. The folder appears whole or not at all. */
export async function buildWeb(folder: string): Promise<void> {
  const unfinished = `${folder}.unfinished`;
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', unfinished],
    {
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await cp(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    join(unfinished, 'decoder/zxing_reader.wasm'),
  );
  await buildOcr(unfinished);
  await buildServiceWorker(unfinished);
  await precompress(unfinished);
  await rm(folder, { recursive: true, force: true });
  await rename(unfinished, folder);
}
