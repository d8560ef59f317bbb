import { idSchema } from '@warehouse/core/model/fields';
import { teamSchema } from '@warehouse/core/wire/accounts';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { writeWorkspace } from '../database/transactions';
import { forSupervisors, type Api } from '../http/api';
import { readTeam, removeMember, renewInviteCode } from './queries';

const response = { 200: teamSchema };

export function teamRoutes(api: Api, { db }: Engine): void {
  api.get(
    '/team',
    { ...forSupervisors, schema: { summary: 'The invite code and the members', response } },
    ({ member }) => readTeam(db, member.workspaceId),
  );

  api.post(
    '/team/invite-code',
    { ...forSupervisors, schema: { summary: 'Renew the invite code', response } },
    ({ member: { workspaceId } }) =>
      writeWorkspace(db, workspaceId, (trx) => renewInviteCode(trx, workspaceId)),
  );

  api.delete(
    '/team/:uid',
    {
      ...forSupervisors,
      schema: {
        summary: 'Remove a member, free their tasks and renew the invite code',
        params: z.object({ uid: idSchema }),
        response,
      },
    },
    ({ member: { workspaceId }, params }) =>
      writeWorkspace(db, workspaceId, (trx) => removeMember(trx, workspaceId, params.uid)),
  );
}
