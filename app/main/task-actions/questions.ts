import type { TaskDetail } from '@warehouse/core/model/task';
import { describeMoved, movedOn } from '@warehouse/core/task/moved';
import { formatMoment } from '@warehouse/core/text/times';
import { counted } from '@warehouse/core/text/words';
import type { ToneName } from '@/constants/colors';
import { ACTIONS } from './offered-actions';

export type AskedAction = 'release' | 'endHold' | 'recount' | 'reopen' | 'cancel' | 'delete';

interface Question {
  title: string;
  message: string;
  action: string;
  tone: ToneName;
}

function sentences(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Empty while nothing has moved. */
export function movedSentence({ type, lines }: TaskDetail): string {
  const moved = movedOn(lines);
  return moved.units > 0 ? `${describeMoved(moved, type)} already.` : '';
}

export function takeOverWarning(task: TaskDetail): string {
  return sentences(
    `${task.assigneeName} holds this task.`,
    movedSentence(task),
    'What their device has not sent yet will come under Needs attention.',
  );
}

/** What to ask before a step that is hard to undo. */
export function questionOf(name: AskedAction, task: TaskDetail): Question {
  const { reference, exportedAt, exceptionCount } = task;
  const moved = movedSentence(task);
  const words = {
    release: { title: 'Release this task?', message: takeOverWarning(task) },
    endHold: { title: 'End the hold?', message: `Operators can then see ${reference} and work on it.` },
    recount: {
      title: `Recount ${counted(exceptionCount, 'line')}?`,
      message:
        'Operators get a new count of the lines that differ, with no expected quantities. You see both results.',
    },
    reopen: {
      title: 'Reopen this task?',
      message: sentences(
        'You or an operator can then correct its lines.',
        exportedAt &&
          `It was exported on ${formatMoment(exportedAt)}. Its next export corrects that file, so your WMS must replace the earlier results, not add to them.`,
      ),
    },
    cancel: {
      title: 'Cancel this task?',
      message: sentences(
        moved,
        moved !== '' && task.type !== 'count' && 'That stock will be listed under Needs attention.',
        `Work on ${reference} stops, and its results are not exported. This cannot be undone.`,
      ),
    },
    delete: { title: 'Delete this draft?', message: `${reference} and its lines are deleted for good.` },
  };
  return { ...words[name], action: ACTIONS[name].label, tone: ACTIONS[name].tone };
}
