import { Refusal } from '@warehouse/core/wire/refusal';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { ApiFactory } from '@/services/api/api-client';
import { decode, encode } from '@/services/storage/versioned';
import type { Device } from '@/services/work/local-work';
import { openLeftWork, type LeftWork } from '@/services/work/sync/left-work';
import type { SecretStore } from './secret-store';
import { storedSessionSchema, type StoredSession } from './stored-session';

/** How often a removed member's device checks that the server still has what it handed in. */
const RECHECK_MS = 300_000;

export interface EndedOptions extends Device {
  createApi: ApiFactory;
  endedSecrets: SecretStore;
}

/** False when the server refuses the token. */
async function isAdmitted(call: Promise<void>): Promise<boolean> {
  try {
    await call;
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) return false;
    throw error;
  }
}

/**
 * Sessions that are over on this device, and not yet on the server. Their tokens are kept only to send what
 * their members left in the queue, under those members' own names, and then to be ended.
 */
export class EndedSessions {
  private readonly ended = new Map<string, StoredSession>();
  private readonly handedInAt = new Map<string, number>();
  private readonly sending = pLimit(1);
  private readonly storing = pLimit(1);
  private signedIn: StoredSession | undefined;
  private open: { uid: string; work: Promise<LeftWork> } | undefined;
  private unstored = false;

  constructor(
    private readonly options: EndedOptions,
    /** Hears that nothing of a session waits any more. */
    private readonly onSent: (session: StoredSession, wasRemoved: boolean) => void,
  ) {}

  async load(): Promise<void> {
    for (const session of await this.read()) this.ended.set(session.token, session);
  }

  /** False when the device has no room to store it yet. */
  async add(session: StoredSession): Promise<boolean> {
    this.ended.set(session.token, session);
    await this.store();
    return !this.unstored;
  }

  /** Leaves a member's records to their new session, and resolves when it is safe for that to read them. */
  async setSignedIn(session: StoredSession | undefined): Promise<void> {
    this.signedIn = session;
    if (this.open && this.open.uid === session?.member.uid) await (await this.open.work).close();
  }

  /** Does what the connection allows. It never rejects: what is left stays for the next call. */
  finishAll(): Promise<void> {
    if (this.sending.pendingCount > 0) return Promise.resolve();
    return this.sending(async () => {
      for (const session of this.ended.values()) await this.finish(session).catch(() => {});
      if (this.unstored) await this.store();
    });
  }

  private async finish(session: StoredSession): Promise<void> {
    const { serverUrl, token, member } = session;
    const { createApi, now } = this.options;
    const sinceHandIn = Math.abs(now() - (this.handedInAt.get(token) ?? Infinity));
    if (token === this.signedIn?.token || sinceHandIn < RECHECK_MS) return;

    const api = createApi({ serverUrl, token });
    if (member.uid === this.signedIn?.member.uid) {
      await isAdmitted(api.signOut());
      return this.forget(token);
    }
    this.open = { uid: member.uid, work: openLeftWork(api, { ...this.options, serverUrl, member }) };
    const work = await this.open.work;
    try {
      if (!(await isAdmitted(work.send()))) return await this.forget(token);
      if (await isAdmitted(api.signOut())) {
        this.onSent(session, false);
        return await this.forget(token);
      }
      // Another tab may have ended the token just now.
      if (!(await isAdmitted(work.send()))) return await this.forget(token);
      // Only a removed member's token can send work and do nothing else. They have lost their tasks, so their
      // half counts go too. The token is kept in case of a restore, until the server stops taking it.
      await work.queueHalfCounts();
      await work.send();
      if (!this.handedInAt.has(token)) this.onSent(session, true);
      this.handedInAt.set(token, now());
    } finally {
      await work.close();
    }
  }

  private forget(token: string): Promise<void> {
    this.ended.delete(token);
    return this.store(token);
  }

  private async read(): Promise<StoredSession[]> {
    return (
      decode(await this.options.endedSecrets.read().catch(() => null), z.array(storedSessionSchema)) ?? []
    );
  }

  /** Keeps what another tab has added to the list. */
  private store(forgotten?: string): Promise<void> {
    const { endedSecrets } = this.options;
    return this.storing(async () => {
      const others = (await this.read()).filter(({ token }) => token !== forgotten && !this.ended.has(token));
      const all = [...others, ...this.ended.values()];
      const writing = all.length > 0 ? endedSecrets.write(encode(all)) : endedSecrets.clear();
      this.unstored = (await Promise.allSettled([writing]))[0].status === 'rejected';
    });
  }
}
