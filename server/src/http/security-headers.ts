import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

export async function sendSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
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
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
