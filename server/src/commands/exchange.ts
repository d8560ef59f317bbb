import { realpath } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { messageOf } from '@warehouse/core/text/words';
import { Refusal } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import { importFile } from '../exchange/import-file';
import { OrdersFolder } from '../exchange/orders-folder';
import { writeResults } from '../exchange/results-folder';
import { linkTo } from '../exchange/server-link';

interface Options {
  in?: string;
  out?: string;
  server?: string;
  settle?: string;
  'follow-up'?: boolean;
}

function log(message: string): void {
  console.log(`${now()} ${message}`);
}

function folder(option: string, path: string | undefined): Promise<string> {
  if (!path) throw new Error(`exchange needs --${option} with a folder`);
  return realpath(path).catch((cause: unknown) => {
    throw new Error(`There is no folder ${path}`, { cause });
  });
}

/** Repeats a job for good. It waits out failures, and logs each once, but stops for a token that is no use. */
async function repeat(pauseMs: number, job: () => Promise<void>): Promise<never> {
  let lastFailure = '';
  for (;;) {
    try {
      await job();
      lastFailure = '';
    } catch (error) {
      if (error instanceof Refusal && [401, 403].includes(error.status)) {
        throw new Error("The server does not take TOKEN as a supervisor's token", { cause: error });
      }
      if (messageOf(error) !== lastFailure) log(`${messageOf(error)}. Trying again`);
      lastFailure = messageOf(error);
    }
    await setTimeout(pauseMs);
  }
}

/** Carries files between the WMS's folders and the server, until it is stopped. */
export async function exchange(options: Options, token: string | undefined): Promise<void> {
  const { server = 'http://127.0.0.1:8080', settle = '3', 'follow-up': followUp = false } = options;
  const [inDir, outDir] = [await folder('in', options.in), await folder('out', options.out)];
  const settleMs = Number(settle) * 1_000;
  if (inDir === outDir) throw new Error('--in and --out must be different folders');
  if (!(settleMs > 0)) throw new Error('--settle takes a number of seconds');
  if (!/^https?:\/\/./.test(server))
    throw new Error('--server takes an address that starts with http:// or https://');
  if (!token) throw new Error("Set TOKEN to a supervisor's token, from POST /auth/login");

  const call = linkTo(server, token);
  const orders = new OrdersFolder(inDir, settleMs, async (file) => {
    const reason = await importFile(call, file, followUp);
    log(reason ? `Set aside ${file.name}: ${reason}` : `Imported ${file.name}`);
    return reason;
  });
  log(`Taking files from ${inDir}, and writing results to ${outDir}`);
  const pauseMs = Math.min(1_000, settleMs / 2);
  await Promise.all([
    repeat(pauseMs, () => orders.check()),
    repeat(2 * pauseMs, async () =>
      (await writeResults(call, outDir)).forEach((name) => log(`Wrote ${name}`)),
    ),
  ]);
}
