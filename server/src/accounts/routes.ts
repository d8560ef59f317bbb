import {
  accountSchema,
  loginSchema,
  passwordChangeSchema,
  profileSchema,
  signedInSchema,
  signupSchema,
  type Login,
} from '@warehouse/core/wire/accounts';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import type { FastifyReply } from 'fastify';
import type { Engine } from '../database/engine';
import { emptySchema, forAnyone, forMembers, type Api } from '../http/api';
import { leaveEmptyWorkspace } from '../team/queries';
import { tokenHashOf } from './access';
import { limitAttempts } from './attempts';
import {
  createMember,
  endSession,
  findInvitingWorkspace,
  findLogin,
  readAccount,
  renameMember,
  setPassword,
  startSession,
  type Credentials,
} from './queries';
import { hashPassword, isPassword } from './secrets';

export async function accountRoutes(api: Api, { db }: Engine): Promise<void> {
  const attempt = await limitAttempts(api, db);

  function checkPassword(
    reply: FastifyReply,
    email: string,
    password: string,
  ): Promise<Credentials | undefined> {
    return attempt.password(reply, async () => {
      const login = await findLogin(db, email);
      return (await isPassword(password, login?.passwordHash)) ? login : undefined;
    });
  }

  async function checkInviteCode(reply: FastifyReply, inviteCode: string): Promise<string> {
    const workspaceId = await attempt.inviteCode(reply, () => findInvitingWorkspace(db, inviteCode));
    if (!workspaceId)
      throw invalid('inviteCode', 'This invite code is not valid. Ask your supervisor for the current one');
    return workspaceId;
  }

  /** Someone who created a workspace by mistake can join the right one with the same email and password. */
  async function freeEmail(reply: FastifyReply, { email, password }: Login): Promise<void> {
    const login = (await findLogin(db, email)) && (await checkPassword(reply, email, password));
    if (login) await leaveEmptyWorkspace(db, login.member);
  }

  api.post(
    '/auth/signup',
    {
      ...forAnyone,
      schema: {
        summary: 'Create a workspace as its supervisor, or join one as an operator',
        body: signupSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }, reply) => {
      const invitedTo = body.inviteCode && (await checkInviteCode(reply, body.inviteCode));
      if (invitedTo) await freeEmail(reply, body);
      const passwordHash = await hashPassword(body.password);
      return startSession(db, {
        member: await createMember(db, body, passwordHash, invitedTo),
        passwordHash,
      });
    },
  );

  api.post(
    '/auth/login',
    { ...forAnyone, schema: { summary: 'Sign in', body: loginSchema, response: { 200: signedInSchema } } },
    async ({ body }, reply) => {
      const login = await checkPassword(reply, body.email, body.password);
      if (!login) throw new Refusal(401, 'Wrong email or password');
      return startSession(db, login);
    },
  );

  api.post(
    '/auth/logout',
    { ...forMembers, schema: { summary: 'End this token', response: { 200: emptySchema } } },
    async (request) => {
      await endSession(db, tokenHashOf(request));
      return {};
    },
  );

  api.get(
    '/me',
    { ...forMembers, schema: { summary: 'Your account', response: { 200: accountSchema } } },
    ({ member }) => readAccount(db, member),
  );

  api.patch(
    '/me',
    {
      ...forMembers,
      schema: { summary: 'Change your name', body: profileSchema, response: { 200: accountSchema } },
    },
    ({ member, body }) => renameMember(db, member, body.displayName),
  );

  api.delete(
    '/me',
    {
      ...forMembers,
      schema: { summary: 'Leave an empty workspace, which frees your email', response: { 200: emptySchema } },
    },
    async ({ member }) => {
      if (await leaveEmptyWorkspace(db, member)) return {};
      throw new Refusal(409, 'Only a workspace with no other members, tasks, items or locations can be left');
    },
  );

  api.post(
    '/me/password',
    {
      ...forMembers,
      schema: {
        summary: 'Change your password, and end your other tokens',
        body: passwordChangeSchema,
        response: { 200: emptySchema },
      },
    },
    async (request, reply) => {
      const { member, body } = request;
      const login = await checkPassword(reply, member.email, body.currentPassword);
      if (!login) throw invalid('currentPassword', 'This is not your current password');
      await setPassword(db, member, await hashPassword(body.newPassword), tokenHashOf(request));
      return {};
    },
  );
}
