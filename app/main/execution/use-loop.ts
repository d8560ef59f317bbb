import { viewCurrent, type LineView } from '@warehouse/core/loop/line-view';
import { advance, type LoopInput } from '@warehouse/core/loop/loop';
import type { LoopState } from '@warehouse/core/loop/loop-state';
import type { Feedback, Outcome } from '@warehouse/core/loop/outcome';
import type { TaskDetail } from '@warehouse/core/model/task';
import { messageOf } from '@warehouse/core/text/words';
import { useEffect, useRef, useState } from 'react';
import { useSignedIn } from '@/context/session-context';
import { useSettings } from '@/context/settings-context';
import { signal } from '@/services/feedback';

export type Send = (input: LoopInput) => Promise<Outcome>;

export interface Loop {
  view: LineView;
  feedback: Feedback | undefined;
  send: Send;
}

/** What a camera or a sheet over the loop is given. */
export interface OverlayProps extends Loop {
  onClose(): void;
}

const SHOWN_MS: Record<Feedback['kind'], number> = {
  right: 2_000,
  note: 2_000,
  finished: 2_000,
  wrong: 6_000,
};

/** Runs the loop on a task. Inputs apply one at a time, and a confirmation is stored before it shows. */
export function useLoop(task: TaskDetail, initial: LoopState): Loop {
  const { work } = useSignedIn();
  const { sound } = useSettings().settings;
  const [{ state, feedback }, show] = useState<Outcome>({ state: initial });
  const last = useRef<Promise<Outcome>>(Promise.resolve({ state: initial }));

  useEffect(() => {
    if (!feedback) return;
    const timer = setTimeout(() => show((shown) => ({ state: shown.state })), SHOWN_MS[feedback.kind]);
    return () => clearTimeout(timer);
  }, [feedback]);

  const taskId = task.id;
  const failed = (before: LoopState, failure: unknown): Outcome => ({
    state: before,
    feedback: { kind: 'wrong', message: messageOf(failure) },
  });
  const apply = async (before: LoopState, input: LoopInput): Promise<Outcome> => {
    const current = work.getTask(taskId);
    if (!current) throw new Error('This task is no longer on this device');
    const outcome = advance(current, before, input, new Date().toISOString());
    if (outcome.commit) await work.confirm(taskId, outcome.commit.lineId, outcome.commit.entry);
    work
      .saveDraft(taskId, outcome.state)
      .catch((failure: unknown) => show((shown) => failed(shown.state, failure)));
    return outcome;
  };
  const send: Send = (input) => {
    last.current = last.current.then(async ({ state: before }) => {
      const outcome = await apply(before, input).catch((failure: unknown) => failed(before, failure));
      show(outcome);
      if (outcome.feedback) signal(outcome.feedback.kind, sound);
      return outcome;
    });
    return last.current;
  };
  return { view: viewCurrent(task, state), feedback, send };
}
