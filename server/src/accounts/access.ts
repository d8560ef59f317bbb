import type { Member } from '@warehouse/core/model/member';
import { Refusal } from '@warehouse/core/wire/refusal';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/tables';
import type { Api } from '../http/api';
import { signedOut } from '../http/errors';
import { findTokenHolders } from './queries';
import { hashToken } from './secrets';

export function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return hashToken(token);
}

/** Checks the token and the role on every route, before a body is read. */
export function checkAccess(api: Api, db: Db): void {
  const holders = new DataLoader<string, Member | undefined>((hashes) => findTokenHolders(db, hashes), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  api.decorateRequest('member');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'supervisor' } = request.routeOptions.config;
    if (access === 'anyone') return;
    const member = await holders.load(tokenHashOf(request));
    if (!member || (!member.active && access !== 'handIn')) throw signedOut();
    if (access === 'supervisor' && member.role !== 'supervisor')
      throw new Refusal(403, 'Only a supervisor can do this');
    request.member = member;
  });
}
