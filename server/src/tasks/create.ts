import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { TaskInput } from '@warehouse/core/wire/tasks';
import { now } from '../clock';
import { groupBy, idsOf } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { reserve } from '../database/transactions';
import { indexTasks } from '../search/indexing';
import { insertLines, type ListedLine, type RecordFinder } from './new-lines';
import { inUtc } from './rows';
import { insertTasks } from './store';

export type NewTask = TaskInput & Partial<Pick<Task, 'lostRows' | 'onHold' | 'followsId' | 'details'>>;

/** The fields of a task that its input decides. */
export function fieldsOf(
  input: TaskInput,
): Pick<Task, 'type' | 'reference' | 'client' | 'dueAt' | 'hidesExpected' | 'lineCount'> {
  return {
    type: input.type,
    reference: input.reference,
    client: input.client ?? '',
    dueAt: inUtc(input.dueAt ?? null),
    hidesExpected: input.type === 'count' && input.hidesExpected === true,
    lineCount: input.lines.length,
  };
}

export function listOf(task: Task, { lines }: TaskInput): ListedLine[] {
  return lines.map((input, index) => ({ task, lineNo: index + 1, input }));
}

/** A task made by hand is a draft, unless it follows another. The rest are open. Gives the ids in input order. */
export async function createTasks(
  trx: Db,
  { uid, workspaceId }: Member,
  source: Task['source'],
  inputs: NewTask[],
  find?: RecordFinder,
): Promise<{ id: string; lineIds: string[] }[]> {
  if (inputs.length === 0) return [];
  const firstNumber = await reserve(trx, workspaceId, 'lastTaskNumber', inputs.length);
  const createdAt = now();
  const tasks = inputs.map((input, index): Task => {
    const isDraft = source === 'manual' && !input.followsId;
    return {
      id: newId(),
      workspaceId,
      status: isDraft ? 'draft' : 'open',
      assigneeUid: null,
      assigneeName: null,
      createdBy: uid,
      createdAt,
      publishedAt: isDraft ? null : createdAt,
      startedAt: null,
      workedAt: null,
      replannedAt: null,
      completedAt: null,
      exportedAt: null,
      source,
      number: firstNumber + index,
      revision: 1,
      finishedCount: 0,
      exceptionCount: 0,
      lostRows: input.lostRows ?? [],
      onHold: input.onHold ?? false,
      followsId: input.followsId ?? null,
      details: input.details ?? [],
      tote: null,
      links: [],
      takenFrom: [],
      ...fieldsOf(input),
    };
  });
  await insertTasks(trx, workspaceId, tasks);
  await indexTasks(trx, tasks);
  const listed = tasks.flatMap((task, index) => listOf(task, inputs[index]!));
  const lines = groupBy(await insertLines(trx, workspaceId, listed, find), ({ taskId }) => taskId);
  return tasks.map(({ id }) => ({ id, lineIds: idsOf(lines.get(id) ?? []) }));
}
