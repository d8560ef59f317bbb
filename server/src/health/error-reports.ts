import rateLimit from '@fastify/rate-limit';
import { errorReportSchema } from '@warehouse/core/wire/error-report';
import { emptySchema, forMembers, type Api } from '../http/api';

const PER_MEMBER = 20;
const PER_ADDRESS = 200;

/** Writes the app's errors to the log. Reports past the hour's limit are dropped, so that none can fill it. */
export async function errorReportRoutes(api: Api): Promise<void> {
  await api.register(rateLimit, { global: false, timeWindow: '1 hour' });
  const limits = [
    api.createRateLimit({ max: PER_MEMBER, keyGenerator: ({ member }) => member.uid }),
    api.createRateLimit({ max: PER_ADDRESS }),
  ];

  api.post(
    '/errors',
    {
      ...forMembers,
      schema: {
        summary: "Write an error of the app to the server's log",
        body: errorReportSchema,
        response: { 200: emptySchema },
      },
    },
    async (request) => {
      for (const limit of limits) {
        const state = await limit(request);
        if (!state.isAllowed && state.isExceeded) return {};
      }
      request.log.error({ uid: request.member.uid, appError: request.body }, 'a screen of the app failed');
      return {};
    },
  );
}
