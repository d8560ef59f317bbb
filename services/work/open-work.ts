import type { TaskDetail } from '@warehouse/core/model/task';
import { searchRecords } from '@warehouse/core/search/search-records';
import type { NewOperation } from '@warehouse/core/wire/operations';
import { shallowEqual } from 'fast-equals';
import { LocalWork, type LocalWorkOptions } from './local-work';
import { idOf } from './queue/queue';
import { countHalfCounted, record, saveDraft } from './queue/record';
import { keepError } from './sync/error-reports';
import type { ClockReading } from './sync/server-clock';
import { Sync, type SyncOptions } from './sync/sync';
import { acceptTask, forgetTask } from './sync/task-answers';
import type { SyncStatus, Work } from './work';

interface WorkOptions extends LocalWorkOptions, SyncOptions {
  /** From signing in, so that even the first operation has a corrected stamp. */
  clockReading?: ClockReading;
}

/** Loads a member's work from the store. It asks the server for nothing until it is used or resumed. */
export async function openWork(options: WorkOptions): Promise<Work> {
  const local = new LocalWork(options);
  await local.open();
  if (options.clockReading) await local.clock.learn(options.clockReading);

  const sync = new Sync(local, options);
  const { pushing, pulling, lists, downloads } = sync;
  let status: SyncStatus | undefined;

  async function recordAndPush(operations: readonly NewOperation[]): Promise<void> {
    await record(local, operations);
    if (pushing.failure === null) pushing.runSoon();
  }

  function getStatus(): SyncStatus {
    const waiting = local.queue.waiting().length;
    const refused = local.queue.size - waiting;
    const latest = { online: sync.isOnline(), waiting, refused, storageError: local.storageError() };
    return status && shallowEqual(status, latest) ? status : (status = latest);
  }

  function getCachedTasks(): TaskDetail[] {
    return local.views(local.cache.all().map(({ id }) => id));
  }

  function dismiss(taskId: string): Promise<void> {
    const ofTask = local.queue.all().filter(({ operation }) => operation.taskId === taskId);
    return local.showWhile(Promise.all([local.lost.remove([taskId]), local.queue.dismiss(ofTask.map(idOf))]));
  }

  return {
    record: recordAndPush,
    claim: (taskId) => recordAndPush([{ kind: 'claim', taskId }]),
    release: (taskId) => recordAndPush([{ kind: 'release', taskId }]),
    newId: local.newId,

    getDraft: (taskId) => local.drafts.get(taskId)?.content ?? null,
    saveDraft: (taskId, draft) => saveDraft(local, taskId, draft ?? null),
    countHalfCounted: () => countHalfCounted(local, local.drafts.ids()),
    saveWalk: (walk) => local.saveWalk(walk),

    getTask: (taskId) => local.view(taskId),
    getTaskError: (taskId) => (local.view(taskId) ? null : downloads.errorOf(taskId)),
    getList: (filter) => lists.state(filter, pulling.failure),
    getWalk: () => local.walk(),
    getStatus,
    getQueue: () => local.queue.all(),
    getLostTasks: () => local.lost.all(),
    subscribe: local.subscribe,

    getCachedTasks,
    getCodes: () => local.catalogue.codes,

    watchTask: (taskId) => downloads.watch(taskId),
    retryTask: (taskId) => downloads.retry(taskId),
    watchList: (filter) => lists.watch(filter),
    loadMore: (filter) => lists.loadMore(filter),
    async searchCache(query) {
      const { codes, items } = local.catalogue;
      await local.catalogue.load();
      return searchRecords(
        { tasks: local.headers(), details: getCachedTasks(), items: items.values(), codes },
        query,
      );
    },

    accept: (task) => void acceptTask(local, task, local.index.run, { isOwnChange: true }),
    forget: (taskId) => void forgetTask(local, taskId),
    dismiss,
    setMember(member) {
      // The server shows each role other tasks, and other figures of a count.
      if (member.role !== local.member.role) local.outdate();
      local.member = member;
    },
    reportError: (error, componentStack) => keepError(local, error, componentStack),

    async refresh() {
      await Promise.all([pushing.run(), pulling.run()]);
    },
    resume() {
      pushing.start();
      pulling.start();
      void local.catalogue.load();
    },
    pause: () => pulling.stop(),
    close() {
      pushing.stop();
      pulling.stop();
      return local.close();
    },
  };
}
