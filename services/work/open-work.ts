import type { ApiClient } from '@/services/api/api-client';
import { Follower } from './follower';
import { Recorder, type Intent } from './recorder';
import { Repeater } from './repeater';
import { Replica, type ReplicaOptions } from './replica';
import { searchCache } from './search-cache';
import { Sender } from './sender';
import type { ClockReading } from './server-clock';
import { TaskDownloads } from './task-downloads';
import { TaskLists } from './task-lists';
import { isSame } from './task-merging';
import type { SyncStatus, Work } from './work';

interface WorkOptions extends ReplicaOptions {
  api: ApiClient;
  /** From signing in, so that even the first change has a corrected stamp. */
  clockReading?: ClockReading;
}

/** Loads a member's work from the store. It asks the server for nothing until it is used or resumed. */
export async function openWork({ api, clockReading, ...options }: WorkOptions): Promise<Work> {
  const replica = new Replica(options);
  const stopFollowingTabs = replica.followOtherTabs();
  await replica.load();
  if (clockReading) await replica.clock.learn(clockReading);

  const recorder = new Recorder(replica, options.newId);
  const sender = new Sender(replica, api);
  const lists = new TaskLists(replica, api);
  const downloads = new TaskDownloads(replica, api, options.now);
  const follower = new Follower(replica, api, lists);
  let closed = false;
  let status: SyncStatus | undefined;

  // Sending and receiving run apart, so that a long download never holds up a confirmation.
  const sending: Repeater = new Repeater(
    async () => !closed && sender.step(),
    () => reportConnection(sending, receiving),
  );
  const receiving: Repeater = new Repeater(
    async () => !closed && receive(),
    () => reportConnection(receiving, sending),
  );

  async function receive(): Promise<boolean> {
    if (await follower.step()) return true;
    const [more] = await Promise.all([downloads.step(), lists.step().then(() => replica.index.save())]);
    return more;
  }

  function reportConnection(changed: Repeater, other: Repeater): void {
    replica.changed();
    if (changed.failure === null && other.failure !== null) void other.run();
  }

  async function record(taskId: string, intent: Intent): Promise<void> {
    await recorder.record(taskId, intent);
    if (sending.failure === null) sending.runSoon();
  }

  function getStatus(): SyncStatus {
    const waiting = replica.queue.waiting().length;
    const latest = {
      online: sending.failure === null && receiving.failure === null,
      waiting,
      refused: replica.queue.all().length - waiting,
      storageError: recorder.storageError(),
    };
    return status && isSame(status, latest) ? status : (status = latest);
  }

  return {
    claim: (taskId) => record(taskId, { kind: 'claim' }),
    release: (taskId) => record(taskId, { kind: 'release' }),
    confirm: (taskId, lineId, entry) => record(taskId, { ...entry, kind: 'confirm', lineId }),
    complete: (taskId) => record(taskId, { kind: 'complete' }),
    loadDraft: async (taskId) => replica.drafts.get(taskId),
    saveDraft: (taskId, draft) => recorder.saveDraft(taskId, draft),

    getTask: (taskId) => replica.view(taskId),
    getTaskError: (taskId) => (replica.cache.get(taskId) ? null : downloads.errorOf(taskId)),
    getList: (filter) => lists.state(filter, receiving.failure),
    getStatus,
    getChanges: () => replica.queue.all(),
    subscribe: (listener) => replica.subscribe(listener),

    watchTask: (taskId) => downloads.watch(taskId),
    retryTask: (taskId) => downloads.retry(taskId),
    watchList: (filter) => lists.watch(filter),
    loadMore: (filter) => lists.loadMore(filter),
    searchCache: async (query) => searchCache(replica, query),

    accept: (task) => void replica.accept(task),
    forget: (taskId) => void replica.forget(taskId),
    async dismiss(operationIds) {
      await replica.queue.dismiss(operationIds);
      replica.changed();
    },
    setMember(member) {
      replica.member = member;
    },

    async refresh() {
      await Promise.all([sending.run(), receiving.run()]);
    },
    resume() {
      sending.start();
      receiving.start();
    },
    pause: () => receiving.stop(),
    async close() {
      closed = true;
      sending.stop();
      receiving.stop();
      stopFollowingTabs();
      await recorder.settled();
      await replica.store.close();
    },
  };
}
