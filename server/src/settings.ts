import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const PORT_RULE = 'must be a number from 0 to 65535';

const portSchema = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE);
const LOOPBACK = '127.0.0.1';

const environmentSchema = z
  .object({
    PORT: portSchema.default(8080),
    LAN_PORT: portSchema.optional(),
    SETUP_PORT: portSchema.optional(),
    HOST: z.string().optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    // Both this file and the bundled server stand two folders below the package's root.
    WEB_DIR: z.string().default(fileURLToPath(new URL('../../dist/web', import.meta.url).href)),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
            "must list the proxies' addresses or ranges, or be loopback",
          ),
        ),
      )
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('warn'),
  })
  .refine((env) => (env.TLS_CERT === undefined) === (env.TLS_KEY === undefined), {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  });

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  webDir: string;
  tls?: { certFile: string; keyFile: string };
  /** Where `--lan` serves HTTPS, and the page that sets a phone up. */
  lan?: { host: string; port: number; setupPort: number };
  trustedProxies?: string[];
  logLevel: string;
}

/** An empty variable counts as not set. */
export function readSettings(
  environment: Record<string, string | undefined>,
  { lan }: { lan?: boolean } = {},
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
  if (lan && env.TLS_CERT) {
    throw new Error('--lan makes its own certificate. To serve yours, leave --lan out and set HOST=0.0.0.0');
  }
  // Port 0 asks for any free port, and then so do the ports after it.
  const portAfter = (steps: number): number => env.PORT && env.PORT + steps;
  return {
    port: env.PORT,
    // With --lan, plain HTTP never leaves this machine.
    host: lan ? LOOPBACK : (env.HOST ?? LOOPBACK),
    lan: lan
      ? {
          host: env.HOST ?? '0.0.0.0',
          port: env.LAN_PORT ?? portAfter(1),
          setupPort: env.SETUP_PORT ?? portAfter(2),
        }
      : undefined,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    webDir: resolve(env.WEB_DIR),
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}

/** For the failure of a listen: names the setting that moves a port which is taken. */
export function explainBusyPort(setting: string, port: number): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Set ${setting} to another`, { cause });
  };
}
