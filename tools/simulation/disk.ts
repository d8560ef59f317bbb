import type { KeyValueStore } from '@/services/storage/key-value-store';

type Listener = (key: string, value: string | null) => void;

/** One running app's hold on a disk. */
export interface Mount {
  store: KeyValueStore;
  /** Its writes, and its news of other tabs' writes, that have yet to happen. */
  pending: (() => void)[];
  listeners: Set<Listener>;
}

/** A device's storage. Each write waits for its turn, so that the app can be stopped between any two. */
export class Disk {
  private readonly values = new Map<string, string>();
  private readonly mounts = new Set<Mount>();

  constructor(readonly capacity: number) {}

  /** An app that uses two disks gives both the same `pending`. */
  mount(pending: Mount['pending']): Mount {
    const write = (key: string, value: string | null): Promise<void> =>
      new Promise((resolve, reject) => {
        mount.pending.push(() =>
          this.write(mount, key, value) ? resolve() : reject(new Error('Storage is full')),
        );
      });
    const mount: Mount = {
      pending,
      listeners: new Set(),
      store: {
        keys: async () => [...this.values.keys()],
        get: async (key) => this.read(key),
        set: write,
        remove: async (keys) => void (await Promise.all(keys.map((key) => write(key, null)))),
        watch(listener) {
          mount.listeners.add(listener);
          return () => mount.listeners.delete(listener);
        },
      },
    };
    this.mounts.add(mount);
    return mount;
  }

  read(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  unmount(mount: Mount): void {
    this.mounts.delete(mount);
  }

  private write(writer: Mount, key: string, value: string | null): boolean {
    if (value === this.read(key)) return true;
    if (value === null) this.values.delete(key);
    else if (this.fits(key, value)) this.values.set(key, value);
    else return false;
    for (const other of this.mounts) {
      // A tab hears only of writes made while it was listening.
      const listening = other === writer ? [] : [...other.listeners];
      const tell = (): void =>
        listening.forEach((listener) => other.listeners.has(listener) && listener(key, value));
      if (listening.length > 0) other.pending.push(tell);
    }
    return true;
  }

  private fits(key: string, value: string): boolean {
    let used = value.length;
    for (const [other, text] of this.values) if (other !== key) used += text.length;
    return used <= this.capacity;
  }
}
