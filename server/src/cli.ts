import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { backup } from './commands/backup';
import { exchange } from './commands/exchange';
import { resetPassword } from './commands/reset-password';
import { serve } from './commands/serve';
import { readSettings } from './settings';

const HELP = `Usage: warehouse-picking-receiving [command]

Commands:
  serve                   Serve the API and the web app (the default)
  backup <file>           Copy the database to a new file. Safe while the server runs
  reset-password <email>  Give a member a new password, print it, and sign them out everywhere
  exchange                Import the WMS's files and write its results, by folders. It needs TOKEN
    --in <folder>           Where the WMS leaves its files
    --out <folder>          Where it takes the results from
    --server <address>      The server (http://127.0.0.1:8080)
    --settle <seconds>      How long a file must stay unchanged to count as finished (3)
    --follow-up             Make follow-up tasks for completed orders without asking

Options:
  --lan                   Also serve HTTPS to phones on the local network, and print a QR code
  -h, --help              Show this help
  -v, --version           Show the version

Settings, from the environment:
  PORT                    The port (8080)
  LAN_PORT, SETUP_PORT    With --lan, the ports of HTTPS and of the set-up page (PORT + 1, PORT + 2)
  HOST                    The address to listen on (127.0.0.1). 0.0.0.0 lets other devices in
  DATA_DIR                The folder of the SQLite database (./data)
  DATABASE_URL            A postgres:// address, to use PostgreSQL in place of SQLite
  TLS_CERT, TLS_KEY       The PEM files of a certificate and its key, to serve HTTPS
  TRUST_PROXY             The addresses or ranges of reverse proxies, joined by commas
  WEB_DIR                 The folder of the web app (the one in this package)
  LOG_LEVEL               debug, info, warn, error or silent (warn). info logs every request`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      lan: { type: 'boolean' },
      in: { type: 'string' },
      out: { type: 'string' },
      server: { type: 'string' },
      settle: { type: 'string' },
      'follow-up': { type: 'boolean' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env, { lan: values.lan });
  const [command = 'serve', argument, surplus] = positionals;
  if (command === 'serve' && !argument) return serve(settings);
  if (command === 'exchange' && !argument) return exchange(values, process.env.TOKEN);
  if (command === 'backup' && argument && !surplus) return backup(settings, argument);
  if (command === 'reset-password' && argument && !surplus) return resetPassword(settings, argument);
  throw new Error(`Cannot run "${positionals.join(' ')}".\n\n${HELP}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
