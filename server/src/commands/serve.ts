import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app';
import { openDatabase } from '../database/open';
import type { Settings } from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const { host, port } = settings;
  const engine = await openDatabase(settings);
  const app = await buildApp(engine, settings);
  const address = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT to another`) : error;
  });
  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an error');
    // Requests under way finish before the database closes.
    await app.close();
    await engine.db.destroy();
  });
  console.log(`Warehouse Picking Receiving is running at ${address}`);
}
