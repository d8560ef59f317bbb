import type { Member } from '@warehouse/core/model/member';
import {
  accountSchema,
  signedInSchema,
  teamSchema,
  type Account,
  type Login,
  type PasswordChange,
  type Profile,
  type SignedIn,
  type Signup,
  type Team,
} from '@warehouse/core/wire/accounts';
import { id, json, nothing, type Call } from '../http-transport';

const account = json(accountSchema);
const signedIn = json(signedInSchema);
const team = json(teamSchema);

export interface AccountCalls {
  signUp(signup: Signup): Promise<SignedIn>;
  signIn(login: Login): Promise<SignedIn>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  updateProfile(profile: Profile): Promise<Account>;
  changePassword(change: PasswordChange): Promise<void>;
  leaveWorkspace(): Promise<void>;

  getTeam(): Promise<Team>;
  renewInviteCode(): Promise<Team>;
  setRole(uid: string, role: Member['role']): Promise<Team>;
  signOutMember(uid: string): Promise<Team>;
  removeMember(uid: string): Promise<Team>;
}

export function accountCalls(call: Call): AccountCalls {
  return {
    signUp: (body) => call('POST', '/auth/signup', signedIn, { body }),
    signIn: (body) => call('POST', '/auth/login', signedIn, { body }),
    signOut: () => call('POST', '/auth/logout', nothing, { body: {} }),
    getAccount: () => call('GET', '/me', account),
    updateProfile: (body) => call('PATCH', '/me', account, { body }),
    changePassword: (body) => call('POST', '/me/password', nothing, { body }),
    leaveWorkspace: () => call('DELETE', '/me', nothing),

    getTeam: () => call('GET', '/team', team),
    renewInviteCode: () => call('POST', '/team/invite-code', team, { body: {} }),
    setRole: (uid, role) => call('PATCH', `/team/${id(uid)}`, team, { body: { role } }),
    signOutMember: (uid) => call('POST', `/team/${id(uid)}/sign-out`, team, { body: {} }),
    removeMember: (uid) => call('DELETE', `/team/${id(uid)}`, team),
  };
}
