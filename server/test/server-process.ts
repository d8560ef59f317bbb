import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../src/cli.ts', import.meta.url).href)];

/** Nothing of the caller's own settings gets through, so that a test never touches a real database. */
function environmentOf(env: Record<string, string>): NodeJS.ProcessEnv {
  return { NODE_ENV: 'production', PATH: process.env.PATH, PORT: '0', ...env };
}

export interface ServerProcess {
  origin: string;
  pid: number;
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server on a free loopback port, and waits for it to print its address. */
export async function startServer(
  env: Record<string, string>,
  nodeArgs = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, { env: environmentOf(env) });
  const closed = once(child, 'close');
  let output = '';
  const origin = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output += chunk;
      const address = /running at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => reject(new Error(`The server ended early:\n${output}`)), reject);
  });
  return {
    origin,
    pid: child.pid!,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

export function runCommand(
  args: string[],
  env: Record<string, string>,
): Promise<{ ok: boolean; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [...FROM_SOURCE, ...args], { env: environmentOf(env) }, (error, out, err) =>
      resolve({ ok: !error, output: out + err }),
    );
  });
}
