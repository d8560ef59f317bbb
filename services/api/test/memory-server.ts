import { applyOperation } from '@warehouse/core/task/apply-operation';
import { compareListed, matchesFilter } from '@warehouse/core/task/listing';
import { assignTask, moveTask } from '@warehouse/core/task/task-state';
import { workingOrder } from '@warehouse/core/task/working-order';
import { compactItem } from '@warehouse/core/wire/catalogue';
import { restored } from '@warehouse/core/wire/pull';
import { Refusal } from '@warehouse/core/wire/refusal';
import { operator, otherOperator, supervisor } from '@/core/test/fixtures';
import { headerOf } from '@/services/work/cache/task-merging';
import { Unreachable } from '../api-client';

export const SERVER_URL = 'https://warehouse.example.com';
export const PASSWORD = 'correct horse';

const member = (actor, email) => ({ ...actor, email, workspaceId: 'workspace', active: true });
export const members = {
  operator: member(operator, 'picker@example.com'),
  otherOperator: member(otherOperator, 'picker2@example.com'),
  supervisor: member(supervisor, 'supervisor@example.com'),
};

const overWire = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const now = () => new Date().toISOString();
const account = (me) => ({ member: me, workspaceName: 'Test warehouse', serverTime: now() });

/**
 * The sign-in and task calls of `ApiClient`, in memory and on the shared rules. A test gives any other call
 * that it needs in `calls`. Set `offline` to cut the connection.
 */
export function createMemoryServer(initialTasks = [], { pageSize = 50, calls = {} } = {}) {
  const sessions = new Map();
  const removed = new Set();
  let [tasks, changedAt, results] = [new Map(), new Map(), new Map()];
  /** Each change to an item, in order. A deleted one has only its id. */
  let itemChanges = [];
  let cursors = new Set();
  let [counter, restores, tokens] = [0, 0, 0];

  function cursorAt(position) {
    cursors.add(`${position}.${restores}`);
    return `${position}.${restores}`;
  }

  function checkCursors(given) {
    if (!given.every((cursor) => cursors.has(cursor))) throw restored();
  }

  function find(taskId) {
    if (!tasks.has(taskId)) throw new Refusal(404, 'This task no longer exists');
    return tasks.get(taskId);
  }

  function put(task) {
    const revision = (tasks.get(task.id)?.revision ?? 0) + 1;
    tasks.set(task.id, { ...task, revision, lines: workingOrder(task.type, task.lines, task.locations) });
    changedAt.set(task.id, ++counter);
    return find(task.id);
  }

  function tokenFor(me) {
    sessions.set(`token-${++tokens}`, me);
    return `token-${tokens}`;
  }

  function refusalOf(operation, me) {
    if (removed.has(me.uid)) return 'You were removed from the team';
    try {
      put(applyOperation(find(operation.taskId), operation, me, now()));
      server.applied.push(operation);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      throw error;
    }
  }

  const callsOf = (me, token) => ({
    signIn({ email, password }) {
      const found = Object.values(members).find((other) => other.email === email);
      if (!found || password !== PASSWORD) throw new Refusal(401, 'The email or password is wrong');
      return { ...account(found), token: tokenFor(found) };
    },
    signOut: () => void sessions.delete(token),
    getAccount: () => account(me),
    getTeam: () => ({ inviteCode: 'ABCD2345', members: Object.values(members) }),
    knowsMember: (uid) => Object.values(members).some((other) => other.uid === uid),
    reportError: (report) => void server.errors.push(report),
    getTask: find,
    listTasks(filter, after) {
      const listed = [...tasks.values()]
        .filter(
          (task) =>
            matchesFilter(task, filter, me.uid) && (!after || compareListed(task, JSON.parse(after)) > 0),
        )
        .sort(compareListed);
      const page = listed.slice(0, pageSize).map(headerOf);
      return {
        tasks: page,
        next: listed.length > pageSize ? JSON.stringify(page.at(-1)) : null,
        cursor: cursorAt(counter),
      };
    },
    getChanges(cursor, seen) {
      checkCursors([cursor, ...seen]);
      const since = parseInt(cursor);
      const changed = [...changedAt].filter(([, at]) => at > since).sort((a, b) => a[1] - b[1]);
      const ids = changed.slice(0, pageSize).map(([id]) => id);
      return {
        tasks: ids.filter((id) => tasks.has(id)).map((id) => headerOf(find(id))),
        deletedIds: ids.filter((id) => !tasks.has(id)),
        cursor: cursorAt(changed.length > pageSize ? changedAt.get(ids.at(-1)) : counter),
        hasMore: changed.length > pageSize,
        catalogueChanged: itemChanges.some(({ at }) => at > since),
        member: me,
        serverTime: now(),
      };
    },
    getCatalogueChanges(cursor) {
      checkCursors(cursor ? [cursor] : []);
      const changed = itemChanges.filter(({ at }) => at > parseInt(cursor ?? '0'));
      const page = changed.slice(0, pageSize);
      return {
        items: page.filter(({ sku }) => sku).map(compactItem),
        locations: [],
        deletedIds: page.filter(({ sku }) => !sku).map(({ id }) => id),
        cursor: cursorAt(changed.length > pageSize ? page.at(-1).at : counter),
        hasMore: changed.length > pageSize,
      };
    },
    patchTask(taskId, { status, assigneeUid }) {
      const assignee = Object.values(members).find(({ uid }) => uid === assigneeUid) ?? null;
      const moved = status ? moveTask(find(taskId), status, me, now()) : find(taskId);
      return put(assigneeUid === undefined ? moved : assignTask(moved, assignee, me));
    },
    deleteTask(taskId) {
      tasks.delete(taskId);
      changedAt.set(taskId, ++counter);
    },
    sync(operations, seen) {
      checkCursors(seen ?? []);
      const before = [...tasks.values()].filter(({ id }) => operations.some(({ taskId }) => taskId === id));
      for (const operation of operations) {
        if (results.has(operation.operationId)) continue;
        results.set(operation.operationId, refusalOf(operation, me));
        if (results.get(operation.operationId) !== null) server.refused.push(operation);
      }
      return {
        results: operations.map(({ operationId }) => ({ operationId, refusal: results.get(operationId) })),
        updates: before.map(({ id, revision }) => ({
          task: headerOf(find(id)),
          lines: find(id).lines.filter((line) =>
            operations.some(({ lineId, split }) => [lineId, split?.fromId].includes(line.id)),
          ),
          items: [],
          locations: [],
          baseRevision: revision,
        })),
        cursor: cursorAt(++counter),
        serverTime: now(),
      };
    },
    ...calls,
  });

  function createApi({ token, onUnauthorized }) {
    async function call(name, ...args) {
      server.requests.push(name);
      if (server.offline) throw new Unreachable();
      const holder = sessions.get(token);
      if (token && (!holder || (removed.has(holder.uid) && name !== 'sync'))) {
        onUnauthorized?.();
        throw new Refusal(401, 'Sign in again');
      }
      return overWire(await callsOf(holder, token)[name](...overWire(args)));
    }
    return Object.fromEntries(Object.keys(callsOf()).map((name) => [name, call.bind(null, name)]));
  }

  const server = {
    offline: false,
    /** The operations that took effect, those that did not, and the names of the calls that were tried. */
    applied: [],
    refused: [],
    requests: [],
    errors: [],
    createApi,
    apiFor: (me) => createApi({ token: tokenFor(me) }),
    task: find,
    put,
    sessions,
    revokeTokens: () => sessions.clear(),
    removeMember: ({ uid }) => removed.add(uid),
    putItem: (item) => itemChanges.push({ ...item, at: ++counter }),
    /** Takes a backup, and gives the function that restores it. */
    backUp() {
      const backup = structuredClone([tasks, changedAt, results, itemChanges, cursors, counter]);
      return () => {
        [tasks, changedAt, results, itemChanges, cursors, counter] = structuredClone(backup);
        restores++;
      };
    },
  };
  initialTasks.forEach(put);
  return server;
}
