import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadAuthority } from '../../server/src/lan/authority-file';
import { issueServerCertificate } from '../../server/src/lan/certificates';
import { button, openTab, signIn, startTask, status } from './support/app';
import { attachCamera, barcodePicture, decodePicture } from './support/camera';
import { test as base, expect, newEmail, PASSWORD } from './support/test';

const test = base.extend({
  /** A server started with --lan, held to loopback. */
  lan: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'warehouse-lan-'));
      const settings = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: '' };
      const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', '--lan'], {
        env: { ...process.env, ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exited = once(server, 'exit');
      const stop = () => (server.kill(), exited);
      let printed = '';
      server.stdout.setEncoding('utf8').on('data', (text) => (printed += text));
      await expect.poll(() => printed, { timeout: 60_000 }).toContain('https://');
      const [url, setupUrl, appUrl] = printed.match(/https?:\/\/[\d.:]+/g);
      await provide({ url, setupUrl, appUrl, dataDir, stop });
      await stop();
      rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [({ lan }, provide) => provide(lan.url), { scope: 'worker' }],

  /** A browser of its own, which has installed the root from the set-up page, and finds every name on loopback. */
  phone: async ({ playwright, launchOptions, lan }, provide) => {
    const home = mkdtempSync(join(tmpdir(), 'warehouse-phone-'));
    const store = join(home, '.pki/nssdb');
    mkdirSync(store, { recursive: true });
    const root = Buffer.from(await (await fetch(`${lan.setupUrl}/warehouse.crt`)).arrayBuffer());
    execFileSync('certutil', ['-d', `sql:${store}`, '-N', '--empty-password']);
    execFileSync('certutil', ['-d', `sql:${store}`, '-A', '-n', 'Warehouse', '-t', 'C,,'], { input: root });
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      env: { ...process.env, HOME: home },
      args: ['--host-resolver-rules=MAP * 127.0.0.1', '--no-proxy-server'],
    });
    await provide(await browser.newPage({ serviceWorkers: 'allow' }));
    await browser.close();
    rmSync(home, { recursive: true });
  },
});

// The second test stops the server.
test.describe.configure({ mode: 'serial' });

test('our intermediate cannot vouch for a public name', async ({ phone, lan }) => {
  const authority = await loadAuthority(lan.dataDir);
  const visit = async (name) => {
    const site = createServer(await issueServerCertificate(authority, [name]), (_, answer) => answer.end());
    await once(site.listen(0, '127.0.0.1'), 'listening');
    return phone.goto(`https://${name}:${site.address().port}`).finally(() => site.close());
  };
  expect((await visit('localhost')).status()).toBe(200);
  await expect(visit('example.com')).rejects.toThrow(/ERR_CERT_(INVALID|NAME_CONSTRAINT_VIOLATION)/);
});

test('a phone joins by the QR codes, scans, and starts with the server stopped', async ({
  page,
  phone,
  lan,
  workspace,
}) => {
  await workspace.addTask([{ sku: 'NUT', location: 'A1-B1', qty: '1' }]);
  const readQrCode = async (name) => decodePicture(await page.getByRole('img', { name }).screenshot());
  await signIn(page, workspace.supervisor);
  await openTab(page, 'Manage');
  await button(page, /^Team/).click();
  const invite = await readQrCode('Invite QR code');
  await button(page, 'Set up a new phone first').click();

  const camera = await attachCamera(phone);
  await phone.goto(await readQrCode('Set-up QR code'));
  await expect(phone.getByRole('link', { name: 'Open the app' })).toHaveAttribute('href', lan.appUrl);
  await phone.goto(invite);
  await phone.getByLabel('Your name').fill('Operator 2');
  await phone.getByLabel('Email').fill(newEmail());
  await phone.getByLabel('Password').fill(PASSWORD);
  await button(phone, 'Join workspace').click();
  await startTask(phone);
  expect(phone.url()).toBe(`${lan.appUrl}/`);
  await button(phone, 'Open camera').click();
  await camera.show(await barcodePicture('A1-B1'));
  await expect(status(phone)).toContainText('Location verified');

  await phone.evaluate(async () => void (await navigator.serviceWorker.ready));
  await lan.stop();
  await phone.reload();
  await startTask(phone);
});
