import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { checkAccess } from './accounts/access';
import { accountRoutes } from './accounts/routes';
import { attentionRoutes } from './attention/routes';
import { catalogueRoutes } from './catalogue/routes';
import type { Engine } from './database/engine';
import { exportRoutes } from './export/routes';
import { healthRoutes } from './health/routes';
import { USUAL_BODY_BYTES, type Api } from './http/api';
import { answerErrors } from './http/errors';
import { speakJson } from './http/json';
import { logOptions, logRequests } from './http/logging';
import { describeApi } from './http/openapi';
import { sendSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { importRoutes } from './import/routes';
import { operationRoutes } from './operations/routes';
import { pullRoutes } from './pull/routes';
import { searchRoutes } from './search/routes';
import type { Settings } from './settings';
import { taskListRoutes } from './task-lists/routes';
import { taskRoutes } from './tasks/routes';
import { teamRoutes } from './team/routes';
import { todayRoutes } from './today/routes';
import { walkRoutes } from './walks/routes';

const RESOURCES = [
  healthRoutes,
  accountRoutes,
  teamRoutes,
  taskListRoutes,
  taskRoutes,
  pullRoutes,
  operationRoutes,
  searchRoutes,
  catalogueRoutes,
  importRoutes,
  exportRoutes,
  attentionRoutes,
  walkRoutes,
  todayRoutes,
];

async function serveApi(api: Api, engine: Engine): Promise<void> {
  await api.register(compress, { encodings: ['gzip'], threshold: 4_096, globalDecompression: false });
  speakJson(api);
  checkAccess(api, engine.db);
  await describeApi(api);
  for (const addRoutes of RESOURCES) await addRoutes(api, engine);
}

/** The API and the web app on an open database, not yet listening. */
export async function buildApp(engine: Engine, settings: Settings): Promise<FastifyInstance> {
  const { tls } = settings;
  const app: FastifyInstance = fastify({
    ...logOptions(settings.logLevel),
    ...(tls && { https: { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } }),
    trustProxy: settings.trustedProxies,
    bodyLimit: USUAL_BODY_BYTES,
    requestTimeout: 120_000,
  });
  logRequests(app);
  answerErrors(app);
  sendSecurityHeaders(app, settings);
  await serveWebApp(app, settings.webDir);
  app.register((api) => serveApi(api.withTypeProvider(), engine));
  return app;
}
