import { idSchema } from '@warehouse/core/model/fields';
import { memberSchema } from '@warehouse/core/model/member';
import { teamSchema, type LocalNetwork, type Team } from '@warehouse/core/wire/accounts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { tokenHashOf } from '../accounts/access';
import type { Engine } from '../database/engine';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { forSupervisors, type Api } from '../http/api';
import { readTeam, removeMember, renewInviteCode, setRole, signOutMember } from './queries';

declare module 'fastify' {
  interface FastifyInstance {
    /** Present when the server was started with `--lan`. */
    localNetwork?(): LocalNetwork;
  }
}

const params = z.object({ uid: idSchema });
const response = { 200: teamSchema };

export function teamRoutes(api: Api, { db }: Engine): void {
  async function answer({ member }: FastifyRequest): Promise<Team> {
    const team = await readTeam(db, member.workspaceId);
    return api.localNetwork ? { ...team, localNetwork: api.localNetwork() } : team;
  }

  async function change(
    request: FastifyRequest,
    write: (trx: Db, workspaceId: string) => Promise<void>,
  ): Promise<Team> {
    const { workspaceId } = request.member;
    await writeWorkspace(db, workspaceId, (trx) => write(trx, workspaceId));
    return answer(request);
  }

  api.get(
    '/team',
    { ...forSupervisors, schema: { summary: 'The invite code and the members', response } },
    answer,
  );

  api.post(
    '/team/invite-code',
    { ...forSupervisors, schema: { summary: 'Renew the invite code', response } },
    (request) => change(request, renewInviteCode),
  );

  api.patch(
    '/team/:uid',
    {
      ...forSupervisors,
      schema: {
        summary: "Change a member's role",
        params,
        body: memberSchema.pick({ role: true }),
        response,
      },
    },
    (request) =>
      change(request, (trx, workspaceId) => setRole(trx, workspaceId, request.params.uid, request.body.role)),
  );

  api.post(
    '/team/:uid/sign-out',
    { ...forSupervisors, schema: { summary: 'Sign a member out of every device', params, response } },
    (request) =>
      change(request, (trx, workspaceId) =>
        signOutMember(trx, workspaceId, request.params.uid, tokenHashOf(request)),
      ),
  );

  api.delete(
    '/team/:uid',
    {
      ...forSupervisors,
      schema: { summary: 'Remove a member, free their tasks and renew the invite code', params, response },
    },
    (request) => change(request, (trx, workspaceId) => removeMember(trx, workspaceId, request.params.uid)),
  );
}
