import { itemSchema, locationSchema } from '@warehouse/core/model/catalogue';
import { taskDetailSchema } from '@warehouse/core/model/task';
import { accountSchema, signedInSchema, teamSchema } from '@warehouse/core/wire/accounts';
import { exportTasksSchema, importResultSchema } from '@warehouse/core/wire/files';
import { itemPageSchema, locationPageSchema, searchResultsSchema } from '@warehouse/core/wire/lookups';
import { batchResultSchema } from '@warehouse/core/wire/operations';
import { taskChangesSchema, taskPageSchema } from '@warehouse/core/wire/tasks';
import type { ApiClient, Connection } from './api-client';
import { createTransport, csv, json, nothing, type Fetch } from './http-transport';

const FILE_TIMEOUT_MS = 120_000;

const account = json(accountSchema);
const signedIn = json(signedInSchema);
const team = json(teamSchema);
const task = json(taskDetailSchema);
const tasks = json(taskPageSchema.pick({ tasks: true }).transform((page) => page.tasks));
const item = json(itemSchema);
const location = json(locationSchema);
const id = encodeURIComponent;

export function createHttpClient(
  connection: Connection,
  send: Fetch = (url, init) => fetch(url, init),
): ApiClient {
  const call = createTransport(connection, send);
  return {
    signUp: (body) => call('POST', '/auth/signup', signedIn, { body }),
    signIn: (body) => call('POST', '/auth/login', signedIn, { body }),
    signOut: () => call('POST', '/auth/logout', nothing, { body: {} }),
    getAccount: () => call('GET', '/me', account),
    updateProfile: (body) => call('PATCH', '/me', account, { body }),
    changePassword: (body) => call('POST', '/me/password', nothing, { body }),

    getTeam: () => call('GET', '/team', team),
    renewInviteCode: () => call('POST', '/team/invite-code', team, { body: {} }),
    removeMember: (uid) => call('DELETE', `/team/${id(uid)}`, nothing),

    listTasks: (filter, after) =>
      call('GET', '/task-list', json(taskPageSchema), { query: { ...filter, after } }),
    getChanges: (since) => call('GET', '/tasks', json(taskChangesSchema), { query: { since } }),
    getTask: (taskId) => call('GET', `/tasks/${id(taskId)}`, task),
    createTask: (body) => call('POST', '/tasks', task, { body }),
    replaceTask: (taskId, body) => call('PUT', `/tasks/${id(taskId)}`, task, { body }),
    patchTask: (taskId, body) => call('PATCH', `/tasks/${id(taskId)}`, task, { body }),
    deleteTask: (taskId) => call('DELETE', `/tasks/${id(taskId)}`, nothing),
    sync: (operations) => call('POST', '/sync', json(batchResultSchema), { body: { operations } }),
    search: (q) => call('GET', '/search', json(searchResultsSchema), { query: { q } }),

    listItems: (query) => call('GET', '/items', json(itemPageSchema), { query }),
    listItemTasks: (itemId) => call('GET', `/items/${id(itemId)}/tasks`, tasks),
    createItem: (body) => call('POST', '/items', item, { body }),
    updateItem: (itemId, body) => call('PUT', `/items/${id(itemId)}`, item, { body }),
    deleteItem: (itemId) => call('DELETE', `/items/${id(itemId)}`, nothing),

    listLocations: (query) => call('GET', '/locations', json(locationPageSchema), { query }),
    createLocation: (body) => call('POST', '/locations', location, { body }),
    updateLocation: (locationId, body) => call('PUT', `/locations/${id(locationId)}`, location, { body }),
    deleteLocation: (locationId) => call('DELETE', `/locations/${id(locationId)}`, nothing),

    importRows: (body) =>
      call('POST', '/import', json(importResultSchema), { body, timeoutMs: FILE_TIMEOUT_MS }),
    listExportTasks: (query) => call('GET', '/export/tasks', json(exportTasksSchema), { query }),
    exportResults: (body) => call('POST', '/export', csv, { body, timeoutMs: FILE_TIMEOUT_MS }),
  };
}
