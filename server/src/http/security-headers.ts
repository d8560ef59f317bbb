import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

/** Helmet itself, since its Fastify plugin works the headers out again for every request. */
export function sendSecurityHeaders(app: FastifyInstance, { lan }: Settings): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks a server on plain HTTP in a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        connectSrc: LOCAL,
        fontSrc: LOCAL,
        imgSrc: LOCAL,
        mediaSrc: LOCAL,
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // Browsers report these two as errors on plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    // HSTS covers every port of a host, so it would shut phones out of the set-up page.
    strictTransportSecurity: lan ? false : { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
