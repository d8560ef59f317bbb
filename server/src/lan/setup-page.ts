import type { X509Certificate } from 'node:crypto';
import type { RequestListener } from 'node:http';

const ROOT_FILE = 'warehouse.crt';

/** An iPad's browser says that it is a Mac, so a Mac is shown both. */
const SYSTEMS = [
  {
    name: 'Android',
    agent: /Android/,
    steps: [
      'Open <b>Settings</b>, search for <b>CA certificate</b>, and choose it.',
      `Tap <b>Install anyway</b>, and pick <b>${ROOT_FILE}</b> from Downloads.`,
      'The fingerprint is under <b>Trusted credentials › User</b>.',
    ],
  },
  {
    name: 'iPhone or iPad',
    agent: /iPhone|iPad|Macintosh/,
    steps: [
      'Download it in Safari, and tap <b>Allow</b>.',
      'Open <b>Settings › Profile Downloaded</b>. The fingerprint is under <b>More Details</b>. Tap <b>Install</b>.',
      'Open <b>Settings › General › About › Certificate Trust Settings</b>, and turn on <b>Warehouse</b>.',
    ],
  },
  {
    name: 'Windows',
    agent: /Windows/,
    steps: [
      `Open <b>${ROOT_FILE}</b>, and choose <b>Install Certificate</b>.`,
      'Place it in <b>Trusted Root Certification Authorities</b>.',
    ],
  },
  {
    name: 'Mac',
    agent: /Macintosh/,
    steps: [
      `Open <b>${ROOT_FILE}</b>, which adds it to Keychain Access.`,
      'Open <b>Warehouse</b> there, and under <b>Trust</b> choose <b>Always Trust</b>.',
    ],
  },
  {
    name: 'Linux or ChromeOS',
    agent: /X11/,
    steps: [
      `In the browser's settings, search for <b>certificates</b>, and import <b>${ROOT_FILE}</b> as a trusted authority.`,
    ],
  },
];

const STYLE = `
:root { color-scheme: light dark; --ground: #F5F5F7; --card: #FFF; --text: #1D1D1F }
@media (prefers-color-scheme: dark) { :root { --ground: #050208; --card: #1A1024; --text: #FFF } }
body { max-width: 30rem; margin: auto; padding: 16px; font: 16px/1.4 system-ui, sans-serif; background: var(--ground); color: var(--text) }
h1 { margin: 8px 0; font-size: 28px; font-weight: 800 }
h2 { margin: 0 0 8px; font-size: 18px }
section { margin-top: 12px; padding: 16px; border-radius: 16px; background: var(--card) }
a { display: block; padding: 14px; border-radius: 99px; background: #7B2CBF; color: #FFF; font-weight: 700; text-align: center; text-decoration: none }
summary { padding: 13px 0; font-weight: 700 }
ol { margin: 0; padding-left: 24px }
li { margin-bottom: 8px }
code { font-size: 15px }`;

function page(userAgent: string, appUrl: string, fingerprint: string): string {
  const systems = SYSTEMS.map((system) => ({ ...system, open: system.agent.test(userAgent) }))
    .sort((a, b) => Number(b.open) - Number(a.open))
    .map(
      ({ name, steps, open }) =>
        `<details${open ? ' open' : ''}><summary>${name}</summary><ol><li>${steps.join('<li>')}</ol></details>`,
    );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Set up this device</title>
<style>${STYLE}</style>
<main>
<h1>Set up this device</h1>
<p>To scan and to work offline, it must trust your warehouse's server. You do this once.</p>
<section><h2>1. Download</h2><a href="/${ROOT_FILE}">Download the certificate</a></section>
<section><h2>2. Install it</h2>${systems.join('')}
<p>Keep it only if its SHA-256 fingerprint is the one that the server or your supervisor shows:</p>
<code>${fingerprint.replace(/(.{24})/g, '$1<wbr>')}</code></section>
<section><h2>3. Start</h2><p>Scan your supervisor's invite code to join, or sign in here.</p><a href="${appUrl}">Open the app</a></section>
</main>`;
}

/** All that plain HTTP offers to the network: the root certificate, and the steps to trust it. */
export function setupPage(root: X509Certificate, appUrlAt: (address?: string) => string): RequestListener {
  return ({ method, url = '', headers, socket }, response) => {
    const send = (status: number, type: string, body: string | Buffer): void => {
      response.writeHead(status, {
        'content-type': type,
        'cache-control': 'no-store',
        'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
      });
      response.end(body);
    };
    const path = (method === 'GET' || method === 'HEAD') && url.split('?')[0];
    if (path === `/${ROOT_FILE}`) return send(200, 'application/x-x509-ca-cert', root.raw);
    if (path !== '/') return send(404, 'text/plain', 'There is nothing at this address');
    send(
      200,
      'text/html; charset=utf-8',
      page(headers['user-agent'] ?? '', appUrlAt(socket.localAddress), root.fingerprint256),
    );
  };
}
