import { isFinished, type ConflictNote, type TaskLine } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export function seesDrafts({ role }: Member): boolean {
  return role === 'supervisor';
}

/** Whether the task exists at all for a member. A draft does not for an operator, also once it is cancelled. */
export function knowsOf(member: Member, task: Task): boolean {
  return task.workspaceId === member.workspaceId && (seesDrafts(member) || task.publishedAt !== null);
}

/** A task on hold is kept from every operator but its holder, who has to be told. */
export function canSee(member: Member, task: Task): boolean {
  return knowsOf(member, task) && (seesDrafts(member) || !task.onHold || task.assigneeUid === member.uid);
}

/** `canSee` as a condition on the table `tasks`, for a query that is already within the workspace. */
export function visibleTo(member: Member): RawBuilder<SqlBool> {
  if (seesDrafts(member)) return sql`true`;
  return sql`(tasks."publishedAt" is not null and (tasks."onHold" = 0 or tasks."assigneeUid" = ${member.uid}))`;
}

function countsBlind({ role }: Member, task: Task): boolean {
  return task.hidesExpected && role !== 'supervisor';
}

/** The task as a member is sent it. A count of exceptions would tell an operator which lines differ. */
export function taskFor(member: Member, task: Task): Task {
  return countsBlind(member, task) ? { ...task, exceptionCount: 0 } : task;
}

export function noteFor(member: Member, task: Task, note: ConflictNote): ConflictNote {
  return countsBlind(member, task) ? { ...note, exceptionReason: null } : note;
}

/** The line as a member is sent it. To an operator, a count that hides its quantities is a blind count. */
export function lineFor(member: Member, task: Task, line: TaskLine): TaskLine {
  if (!countsBlind(member, task)) return line;
  const conflicts = line.conflicts.map((note) => noteFor(member, task, note));
  const blind = { ...line, expectedQty: null, conflicts };
  return isFinished(line) ? { ...blind, status: 'done', exceptionReason: null } : blind;
}
