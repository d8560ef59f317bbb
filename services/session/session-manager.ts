import type { Member } from '@warehouse/core/model/member';
import type { Account, Login, SignedIn, Signup } from '@warehouse/core/wire/accounts';
import { invalid } from '@warehouse/core/wire/refusal';
import type { ApiClient, ApiFactory } from '@/services/api/api-client';
import { takeTurns } from '@/services/storage/in-turn';
import { decode, encode } from '@/services/storage/versioned';
import { openWork } from '@/services/work/open-work';
import type { ReplicaOptions } from '@/services/work/replica';
import type { ClockReading } from '@/services/work/server-clock';
import type { Work } from '@/services/work/work';
import type { SecretStore } from './secret-store';
import { serverUrlSchema } from './server-url';
import { storedSessionSchema, type StoredSession } from './stored-session';

export interface ActiveSession {
  member: Member;
  workspaceName: string;
  api: ApiClient;
  work: Work;
  /** Takes on the answer to a change of profile. */
  updateAccount(account: Account): void;
}

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  serverUrl: string;
  /** What a member who was signed out needs to know. */
  notice: string | null;
  active: ActiveSession | null;
}

interface SessionOptions extends Pick<ReplicaOptions, 'store' | 'now' | 'newId'> {
  createApi: ApiFactory;
  secrets: SecretStore;
  recallServerUrl(): Promise<string>;
  rememberServerUrl(serverUrl: string): Promise<void>;
}

function unsentNotice({ work, member }: ActiveSession): string | null {
  const { waiting } = work.getStatus();
  if (waiting === 0) return null;
  const changes = waiting === 1 ? '1 change is' : `${waiting} changes are`;
  return `${changes} saved on this device, to be sent when ${member.email} signs in here again.`;
}

/** Who is signed in on this device. Signing out, by choice or not, leaves their queued work stored. */
export class SessionManager {
  private state: SessionState = { status: 'loading', serverUrl: '', notice: null, active: null };
  private session: StoredSession | undefined;
  private lastWork: Work | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = takeTurns();

  constructor(private readonly options: SessionOptions) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resumes the stored session with no need of the network, and follows other tabs until the result is called. */
  start(): () => void {
    const restore = (): void => void this.inTurn(() => this.restore());
    const stopWatching = this.options.secrets.watch(restore);
    restore();
    return () => {
      stopWatching();
      void this.inTurn(async () => this.leave({ status: 'loading' }));
    };
  }

  signIn = (serverUrl: string, login: Login): Promise<void> =>
    this.begin(serverUrl, (api) => api.signIn(login));

  signUp = (serverUrl: string, signup: Signup): Promise<void> =>
    this.begin(serverUrl, (api) => api.signUp(signup));

  /** Works offline too, so the server is told without waiting for its answer. */
  signOut = (): Promise<void> =>
    this.inTurn(async () => {
      const { active } = this.state;
      if (!active) return;
      await this.options.secrets.clear();
      this.leave({ notice: unsentNotice(active) });
      active.api.signOut().catch(() => {});
    });

  private async begin(typedUrl: string, call: (api: ApiClient) => Promise<SignedIn>): Promise<void> {
    const { data: serverUrl, error } = serverUrlSchema.safeParse(typedUrl);
    if (error) throw invalid('serverUrl', error.issues[0]?.message ?? error.message);
    const sentAt = this.options.now();
    const { serverTime, ...signedIn } = await call(this.options.createApi({ serverUrl }));
    const session = { ...signedIn, serverUrl };
    await this.inTurn(async () => {
      await this.enter(session, { sentAt, serverTime });
      // A full device must still let its member in, since sending their queue is what frees it.
      await Promise.allSettled([
        this.options.secrets.write(encode(session)),
        this.options.rememberServerUrl(serverUrl),
      ]);
    });
  }

  private async readStored(): Promise<StoredSession | undefined> {
    return decode(await this.options.secrets.read().catch(() => null), storedSessionSchema);
  }

  private async restore(): Promise<void> {
    const stored = await this.readStored();
    if (!stored) return this.leave({ serverUrl: await this.options.recallServerUrl().catch(() => '') });
    if (stored.token === this.session?.token) return this.show(stored);
    const { api, updateAccount } = await this.enter(stored);
    api.getAccount().then(updateAccount, () => {});
  }

  private async enter(session: StoredSession, clockReading?: ClockReading): Promise<ActiveSession> {
    const { serverUrl, token, member, workspaceName } = session;
    const { createApi, store, now, newId } = this.options;
    // An answer can come after its session has ended, and must not touch the next one.
    const whileCurrent = (job: () => Promise<void>): void =>
      void this.inTurn(async () => this.session?.token === token && job());

    await this.lastWork?.close();
    const api = createApi({ serverUrl, token, onUnauthorized: () => whileCurrent(() => this.expire(token)) });
    const work = await openWork({ api, store, now, newId, serverUrl, member, clockReading });
    const updateAccount = (account: Account): void =>
      whileCurrent(() =>
        this.update({ ...session, member: account.member, workspaceName: account.workspaceName }),
      );
    const active = { member, workspaceName, api, work, updateAccount };
    this.session = session;
    this.lastWork = work;
    this.set({ status: 'signedIn', serverUrl, notice: null, active });
    return active;
  }

  private async update(session: StoredSession): Promise<void> {
    this.show(session);
    if ((await this.readStored())?.token !== session.token) return;
    await this.options.secrets.write(encode(session)).catch(() => {});
  }

  private show({ member, workspaceName }: StoredSession): void {
    const { active } = this.state;
    if (!active || encode([member, workspaceName]) === encode([active.member, active.workspaceName])) return;
    active.work.setMember(member);
    this.set({ active: { ...active, member, workspaceName } });
  }

  private async expire(token: string): Promise<void> {
    if ((await this.readStored())?.token === token) await this.options.secrets.clear().catch(() => {});
    const unsent = this.state.active && unsentNotice(this.state.active);
    this.leave({ notice: `You were signed out. ${unsent ?? 'Sign in again to go on.'}` });
  }

  private leave(changes: Partial<SessionState>): void {
    void this.lastWork?.close();
    this.session = undefined;
    this.set({ status: 'signedOut', active: null, ...changes });
  }

  private set(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
