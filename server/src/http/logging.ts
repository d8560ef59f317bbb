import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

// No header, query or body is logged. Nor are an error's own fields, where PostgreSQL quotes whole rows.

export function logOptions(level: string): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level,
      serializers: { err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }) },
    },
  };
}

const DENIED = [401, 403, 429];

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method, ip, routeOptions } = request;
    const entry = { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), ip };
    request.log[DENIED.includes(status) ? 'warn' : 'info'](entry, 'request');
    done();
  });
}
