import { button } from './support/app';

export async function choose(page, content, name = 'orders.csv', opener: string | RegExp = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
