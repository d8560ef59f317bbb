import type { Member } from '@warehouse/core/model/member';
import type { SignedIn } from '@warehouse/core/wire/accounts';
import { createHttpClient } from '@/services/api/http-client';
import type { Fetch } from '@/services/api/http-transport';
import { secretsIn } from '@/services/session/secrets-in-store';
import { SessionManager, type ActiveSession } from '@/services/session/session-manager';
import type { Disk, Mount } from './disk';
import { SERVER_URL, type Warehouse } from './warehouse';

export const SESSION_KEY = 'session';

export interface Device {
  name: string;
  disk: Disk;
  /** A browser's IndexedDB. A phone has none. */
  bulkDisk: Disk | null;
  /** Who uses it. */
  members: Member[];
  tabs: number;
  clockError: number;
  hasSignal: boolean;
}

/** The app's data layer, from its start on a device until it is killed. */
export class App {
  readonly manager: SessionManager;
  private readonly pending: Mount['pending'] = [];
  private readonly mount: Mount;
  private alive = true;
  private nextSignIn: SignedIn | undefined;

  constructor(
    readonly device: Device,
    network: Fetch,
    newId: () => string,
  ) {
    this.mount = device.disk.mount(this.pending);
    const { store } = this.mount;
    const send: Fetch = (url, init) =>
      this.alive && device.hasSignal ? network(url, init) : Promise.reject(new Error('No signal'));
    this.manager = new SessionManager({
      createApi: (connection) => ({
        ...createHttpClient(connection, send),
        signIn: async () => this.nextSignIn!,
      }),
      store,
      bulkStore: device.bulkDisk?.mount(this.pending).store ?? store,
      secrets: secretsIn(store, SESSION_KEY),
      endedSecrets: secretsIn(store, 'ended-sessions'),
      recallServerUrl: async () => SERVER_URL,
      rememberServerUrl: async () => {},
      now: () => Date.now() + device.clockError,
      newId,
    });
    this.manager.start();
  }

  get session(): ActiveSession | null {
    return this.manager.getState().active;
  }

  get isWriting(): boolean {
    return this.pending.length > 0;
  }

  /** Lets one storage write happen. */
  stepDisk(): void {
    this.pending.shift()?.();
  }

  async signIn(warehouse: Warehouse, member: Member): Promise<void> {
    this.nextSignIn = await warehouse.signIn(member);
    void this.manager.signIn(SERVER_URL, { email: member.email, password: '' });
  }

  /** Its unfinished writes never happen. Its requests in flight still arrive. */
  kill(): void {
    this.alive = false;
    this.device.disk.unmount(this.mount);
  }
}
