import type { Task } from '@warehouse/core/model/task';
import type { ToneName } from '@/constants/colors';
import { ACTIONS } from './offered-actions';

export type AskedAction = 'release' | 'reopen' | 'cancel' | 'delete';

interface Question {
  title: string;
  message: string;
  action: string;
  tone: ToneName;
}

export function takeOverWarning({ assigneeName }: Task): string {
  return `${assigneeName} holds this task. Lines that their device has not sent yet may be refused.`;
}

/** What to ask before a step that is hard to undo. */
export function questionOf(name: AskedAction, task: Task): Question {
  const exported =
    task.exportedAt === null
      ? ''
      : ' It has been exported: reopening clears that mark, so your WMS may get its results twice.';
  const words = {
    release: { title: 'Release this task?', message: `${takeOverWarning(task)} Anyone can then take it.` },
    reopen: { title: 'Reopen this task?', message: `Its lines can then be corrected.${exported}` },
    cancel: {
      title: 'Cancel this task?',
      message: `Work on ${task.reference} stops, and its results are not exported. This cannot be undone.`,
    },
    delete: { title: 'Delete this draft?', message: `${task.reference} and its lines are deleted for good.` },
  };
  return { ...words[name], action: ACTIONS[name].label, tone: ACTIONS[name].tone };
}
