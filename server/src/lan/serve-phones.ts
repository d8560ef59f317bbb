import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { LocalNetwork } from '@warehouse/core/wire/accounts';
import dayjs from 'dayjs';
import type { FastifyInstance } from 'fastify';
import { renderUnicodeCompact } from 'uqr';
import { explainBusyPort, type Settings } from '../settings';
import { isPrivate, reachableAddresses } from './addresses';
import { loadAuthority } from './authority-file';
import { issueServerCertificate } from './certificates';
import { setupPage } from './setup-page';

const CHECK_EVERY_MS = 10_000;
const RENEW_AFTER_DAYS = 30;

interface PhoneServers {
  /** Prints how to set a phone up. */
  announce(): void;
  close(): Promise<void>;
}

/** Gives the port. A machine may also have a public address, so callers from outside are dropped. */
async function listen(server: Server, host: string, port: number, setting: string): Promise<number> {
  server.on('connection', (socket) => isPrivate(socket.remoteAddress ?? '') || socket.destroy());
  await once(server.listen(port, host), 'listening').catch(explainBusyPort(setting, port));
  return (server.address() as AddressInfo).port;
}

/** Requests under way finish first. */
async function close(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 100);
  await once(server.close(), 'close');
  clearInterval(sweep);
}

/** The library draws the light squares, so a terminal is told to show white on black, whatever its theme. */
function qrCode(text: string): string {
  const code = renderUnicodeCompact(text, { border: 2 });
  return process.stdout.isTTY ? code.replace(/.+/g, '\x1b[97;40m$&\x1b[0m') : code;
}

function printDirections({ setupUrl, appUrl, fingerprint }: LocalNetwork): void {
  console.log(`
To set up a phone on this network, scan this code with its camera, or open ${setupUrl}

${qrCode(setupUrl)}

The certificate's SHA-256 fingerprint is ${fingerprint}
A phone that is set up opens ${appUrl}`);
}

/** Serves the app over HTTPS to the local network, and beside it the page from which a phone learns to trust it. */
export async function servePhones(
  app: FastifyInstance,
  lan: NonNullable<Settings['lan']>,
  dataDir: string,
  findAddresses: () => string[] = () => reachableAddresses(lan.host),
): Promise<PhoneServers> {
  let addresses = findAddresses();
  if (!addresses.every(isPrivate))
    throw new Error('With --lan, HOST must be a private IPv4 address, or not set');
  const authority = await loadAuthority(dataDir);
  const root = new X509Certificate(authority.root);
  const ports = { app: lan.port, setup: lan.setupPort };
  const appUrlAt = (address = addresses[0]): string => `https://${address}:${ports.app}`;
  const describe = (): LocalNetwork => ({
    appUrl: appUrlAt(),
    setupUrl: `http://${addresses[0]}:${ports.setup}`,
    fingerprint: root.fingerprint256,
  });
  app.decorate('localNetwork', describe);
  await app.ready();

  const { requestTimeout, keepAliveTimeout } = app.server;
  const secure = createSecureServer({ requestTimeout, keepAliveTimeout }, app.routing);
  const setup = createServer(setupPage(root, appUrlAt));

  let issuedAt = dayjs();
  async function renew(present: string[]): Promise<void> {
    secure.setSecureContext(await issueServerCertificate(authority, [...authority.names, ...present]));
    addresses = present;
    issuedAt = dayjs();
  }
  async function renewIfDue(): Promise<void> {
    const [before, present] = [addresses, findAddresses()];
    // The clock may also have been put back.
    const old = Math.abs(issuedAt.diff(dayjs(), 'day')) >= RENEW_AFTER_DAYS;
    if (old || present.join() !== before.join()) await renew(present);
    if (present[0] !== before[0]) printDirections(describe());
  }

  await renew(addresses);
  ports.app = await listen(secure, lan.host, lan.port, 'LAN_PORT');
  ports.setup = await listen(setup, lan.host, lan.setupPort, 'SETUP_PORT');
  const timer = setInterval(() => {
    renewIfDue().catch((err: unknown) => app.log.error({ err }, 'the certificate could not be renewed'));
  }, CHECK_EVERY_MS);

  return {
    announce: () => printDirections(describe()),
    async close() {
      clearInterval(timer);
      await Promise.all([close(secure), close(setup)]);
    },
  };
}
