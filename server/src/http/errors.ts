import { Refusal } from '@warehouse/core/wire/refusal';
import type { FastifyError, FastifyInstance } from 'fastify';

/** Also the answer for another workspace's record, so that ids give nothing away. */
export function missing(what: string): Refusal {
  return new Refusal(404, `This ${what} does not exist`);
}

export function signedOut(): Refusal {
  return new Refusal(401, 'Sign in to continue');
}

export function tooLarge(limit: number): Refusal {
  return new Refusal(413, `This request can hold at most ${limit.toLocaleString('en')} bytes`);
}

/** Every failure is answered as `{message}`, and a 422 as `{message, fields}`. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'There is nothing at this address' }),
  );
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    if (error instanceof Refusal) {
      const { status, message, fields } = error;
      return reply.code(status).send(status === 422 ? { message, fields } : { message });
    }
    const { statusCode = 500, message } = error;
    if (statusCode === 413)
      return reply.code(413).send({ message: tooLarge(request.routeOptions.bodyLimit).message });
    if (statusCode === 415) return reply.code(415).send({ message: 'Send the body as application/json' });
    if (statusCode < 500) return reply.code(statusCode).send({ message });
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    return reply.code(500).send({ message: 'The server could not do that. Try again' });
  });
}
