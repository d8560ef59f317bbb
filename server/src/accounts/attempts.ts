import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Db } from '../database/tables';
import type { Api } from '../http/api';
import { findLogin } from './queries';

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
  const queues = new Map<string, LimitFunction>();
  return (reply, check) => {
    const { ip } = reply.request;
    const queue = queues.get(ip) ?? pLimit(1);
    queues.set(ip, queue);
    return queue(async () => {
      try {
        for (const limit of limits) await refuseIfSpent(limit, reply);
        const result = await check();
        if (result === undefined) for (const limit of limits) await limit(reply.request);
        return result;
      } finally {
        if (queue.pendingCount === 0) queues.delete(ip);
      }
    });
  };
}

/** Failures count against the password that was being guessed, so a reset one starts with none. */
async function passwordAtAddress(db: Db, { ip, member, body }: FastifyRequest): Promise<string> {
  const email = member?.email ?? (body as { email: string }).email;
  return `${ip} ${email} ${(await findLogin(db, email))?.passwordHash}`;
}

/** Only failures count, since a whole warehouse shares one address. */
export async function limitAttempts(api: Api, db: Db): Promise<{ password: Attempt; inviteCode: Attempt }> {
  await api.register(rateLimit, { global: false, timeWindow: '5 minutes' });
  return {
    password: limitedBy([
      api.createRateLimit({ max: 10, keyGenerator: (request) => passwordAtAddress(db, request) }),
      api.createRateLimit({ max: 200 }),
    ]),
    inviteCode: limitedBy([api.createRateLimit({ max: 30 })]),
  };
}
