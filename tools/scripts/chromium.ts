import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM, or a browser on the PATH. Where there is neither, Playwright looks for its own. */
export function chromiumPath(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return (
    process.env.CHROMIUM ??
    names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}
