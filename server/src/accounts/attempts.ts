import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { gather } from '../database/gather';
import type { Api } from '../http/api';

type Limit = ReturnType<Api['createRateLimit']>;

/** Runs a check of a secret, which gives nothing when the secret is wrong. Throws a 429 past the limit. */
type Attempt = <T>(reply: FastifyReply, check: () => Promise<T | undefined>) => Promise<T | undefined>;

async function refuseIfSpent(limit: Limit, reply: FastifyReply): Promise<void> {
  const state = await limit(reply.request, { increment: false });
  if (state.isAllowed || !state.isExceeded) return;
  reply.header('retry-after', state.ttlInSeconds);
  const minutes = Math.ceil(state.ttlInSeconds / 60);
  throw new Refusal(
    429,
    `Too many wrong attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}`,
  );
}

/** One address's attempts run in turn, so that a burst of guesses cannot slip past the count. */
function limitedBy(limits: Limit[]): Attempt {
  const inTurn = gather<() => Promise<unknown>, unknown>(1, (jobs) => Promise.all(jobs.map((job) => job())));
  return <T>(reply: FastifyReply, check: () => Promise<T | undefined>) => {
    const attempt = async (): Promise<T | undefined> => {
      for (const limit of limits) await refuseIfSpent(limit, reply);
      const result = await check();
      if (result === undefined) for (const limit of limits) await limit(reply.request);
      return result;
    };
    return inTurn(attempt, reply.request.ip) as ReturnType<typeof attempt>;
  };
}

function accountAtAddress({ ip, member, body }: FastifyRequest): string {
  return `${ip} ${member?.email ?? (body as { email: string }).email}`;
}

/** Only failures count, since a whole warehouse shares one address. */
export async function limitAttempts(api: Api): Promise<{ password: Attempt; inviteCode: Attempt }> {
  await api.register(rateLimit, { global: false, timeWindow: '5 minutes' });
  return {
    password: limitedBy([
      api.createRateLimit({ max: 10, keyGenerator: accountAtAddress }),
      api.createRateLimit({ max: 200 }),
    ]),
    inviteCode: limitedBy([api.createRateLimit({ max: 30 })]),
  };
}
