import type { Member } from '@warehouse/core/model/member';
import type { Account, Login, SignedIn, Signup } from '@warehouse/core/wire/accounts';
import { invalid } from '@warehouse/core/wire/refusal';
import { deepEqual } from 'fast-equals';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/api-client';
import { decode, encode } from '@/services/storage/versioned';
import { openWork } from '@/services/work/open-work';
import type { ClockReading } from '@/services/work/sync/server-clock';
import type { Work } from '@/services/work/work';
import { EndedSessions, type EndedOptions } from './ended-sessions';
import { refusedNotice, removedNotice, signedOutNotice } from './notices';
import { adoptErasedAccounts } from './rejoin';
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

interface SessionOptions extends EndedOptions {
  secrets: SecretStore;
  recallServerUrl(): Promise<string>;
  rememberServerUrl(serverUrl: string): Promise<void>;
}

const LOADING: SessionState = { status: 'loading', serverUrl: '', notice: null, active: null };

/** Who is signed in on this device. Signing out, by choice or not, loses none of their queued work. */
export class SessionManager {
  private readonly state = createStore(() => LOADING);
  private readonly oneAtATime = pLimit(1);
  private readonly ended: EndedSessions;
  private session: StoredSession | undefined;
  private lastWork: Work | undefined;
  private lastToken: string | undefined;

  constructor(private readonly options: SessionOptions) {
    this.ended = new EndedSessions(options, (session, wasRemoved) => {
      if (session.token === this.lastToken)
        this.state.setState({ notice: wasRemoved ? removedNotice(session) : null });
    });
  }

  getState: () => SessionState = this.state.getState;
  subscribe: (listener: () => void) => () => void = this.state.subscribe;

  /** Resumes the stored session with no need of the network, and follows other tabs until the result is called. */
  start(): () => void {
    const resume = (): Promise<void> => this.oneAtATime(() => this.resume());
    const stopWatching = this.options.secrets.watch(resume);
    void resume().then(this.finishEnded);
    return () => {
      stopWatching();
      void this.oneAtATime(() => this.leave({ status: 'loading' }));
    };
  }

  signIn = (serverUrl: string, login: Login): Promise<void> =>
    this.begin(serverUrl, (api) => api.signIn(login));

  signUp = (serverUrl: string, signup: Signup): Promise<void> =>
    this.begin(serverUrl, (api) => api.signUp(signup));

  /** Works offline too. What waits is sent, and the token is ended, at the next connection. */
  signOut = (): Promise<void> => this.oneAtATime(() => this.end(true));

  /** Sends the work of members who are no longer signed in, and ends their tokens. */
  finishEnded = (): Promise<void> => this.ended.finishAll();

  private async begin(typedUrl: string, call: (api: ApiClient) => Promise<SignedIn>): Promise<void> {
    const { data: serverUrl, error } = serverUrlSchema.safeParse(typedUrl);
    if (error) throw invalid('serverUrl', error.issues[0]?.message ?? error.message);
    const sentAt = this.options.now();
    const { serverTime, ...signedIn } = await call(this.options.createApi({ serverUrl }));
    const clockReading = { sentAt, answeredAt: this.options.now(), serverTime };
    const session = { ...signedIn, serverUrl };
    await this.oneAtATime(async () => {
      const api = this.options.createApi({ serverUrl, token: session.token });
      // If this fails, the work stays where it is until the next sign-in.
      await adoptErasedAccounts(this.options, api, session).catch(() => {});
      await this.enter(session, clockReading);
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

  private async resume(): Promise<void> {
    const [stored] = await Promise.all([this.readStored(), this.ended.load()]);
    if (!stored) return this.leave({ serverUrl: await this.options.recallServerUrl().catch(() => '') });
    if (stored.token === this.session?.token) return this.show(stored);
    const { api, updateAccount } = await this.enter(stored);
    api.getAccount().then(updateAccount, () => {});
  }

  private async enter(session: StoredSession, clockReading?: ClockReading): Promise<ActiveSession> {
    const { serverUrl, token, member, workspaceName } = session;
    // An answer can come after its session has ended, and must not touch the next one.
    const whileCurrent = (job: (current: StoredSession) => Promise<void>): void =>
      void this.oneAtATime(async () => this.session?.token === token && job(this.session));
    const onUnauthorized = (): void => whileCurrent(() => this.end(false));
    const onMember = (latest: Member): void =>
      whileCurrent((current) => this.update({ ...current, member: latest }));
    const updateAccount = (account: Account): void =>
      whileCurrent(() =>
        this.update({ ...session, member: account.member, workspaceName: account.workspaceName }),
      );

    await Promise.all([this.lastWork?.close(), this.ended.setSignedIn(session)]);
    const api = this.options.createApi({ serverUrl, token, onUnauthorized });
    const work = await openWork({ ...this.options, api, serverUrl, member, clockReading, onMember });
    const active = { member, workspaceName, api, work, updateAccount };
    [this.session, this.lastWork, this.lastToken] = [session, work, token];
    this.state.setState({ status: 'signedIn', serverUrl, notice: null, active });
    return active;
  }

  private async update(session: StoredSession): Promise<void> {
    if (deepEqual(session, this.session)) return;
    this.show(session);
    if ((await this.readStored())?.token !== session.token) return;
    await this.options.secrets.write(encode(session)).catch(() => {});
  }

  private show(session: StoredSession): void {
    const { active } = this.getState();
    if (!active || deepEqual(session, this.session)) return;
    const { member, workspaceName } = (this.session = session);
    active.work.setMember(member);
    this.state.setState({ active: { ...active, member, workspaceName } });
  }

  private async end(byChoice: boolean): Promise<void> {
    const { session } = this;
    if (!session) return;
    const waiting = this.lastWork?.getStatus().waiting ?? 0;
    // A refused token may be the only way to hand in the queue, so on a full device it stays where it is.
    const mayClear = (await this.ended.add(session)) || byChoice;
    // Another tab may have stored a newer session.
    if (mayClear && (await this.readStored())?.token === session.token) await this.options.secrets.clear();
    await this.leave({ notice: byChoice ? signedOutNotice(waiting) : refusedNotice(session, waiting) });
    void this.finishEnded();
  }

  private async leave(changes: Partial<SessionState>): Promise<void> {
    this.session = undefined;
    this.state.setState({ status: 'signedOut', active: null, ...changes });
    await this.lastWork?.close();
    await this.ended.setSignedIn(undefined);
  }
}
