import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASHED = /^(_expo|assets)[/\\]/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(root)) return app.log.warn(`There is no web build in ${root}, so only the API is served`);
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const immutable = CONTENT_HASHED.test(relative(root, file));
      reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
