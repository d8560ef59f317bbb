import { viewCurrent, type LineView } from '@warehouse/core/loop/line-view';
import { advance, type LoopInput } from '@warehouse/core/loop/loop';
import type { LoopState } from '@warehouse/core/loop/loop-state';
import type { Feedback, Outcome } from '@warehouse/core/loop/outcome';
import type { TaskDetail } from '@warehouse/core/model/task';
import { messageOf } from '@warehouse/core/text/words';
import { useEffect, useRef, useState } from 'react';
import { useSignedIn } from '@/context/session-context';
import { useSettings } from '@/context/settings-context';
import { prepareSounds, signal } from '@/services/feedback';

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

/** A task and the loop's place in it. They are shown together, or a confirmed card would flash as finished. */
export interface Standing {
  task: TaskDetail;
  state: LoopState;
  feedback?: Feedback;
}

const SHOWN_MS: Record<Feedback['kind'], number> = {
  right: 2_000,
  note: 2_000,
  finished: 2_000,
  wrong: 6_000,
};

function failed(failure: unknown): Feedback {
  return { kind: 'wrong', message: messageOf(failure) };
}

/** Runs the loop on a task. Inputs apply one at a time, and a confirmation is stored before it shows. */
export function useLoop(initial: Standing): Loop {
  const { work } = useSignedIn();
  const { sound } = useSettings().settings;
  const [{ task, state, feedback }, show] = useState(initial);
  const last = useRef<Promise<Outcome>>(Promise.resolve(initial));
  const taskId = task.id;

  useEffect(() => {
    if (sound) prepareSounds();
  }, [sound]);

  useEffect(() => {
    const showLatest = (): void => {
      const latest = work.getTask(taskId);
      show((shown) => (latest && latest !== shown.task ? { ...shown, task: latest } : shown));
    };
    const follow = (): void => void last.current.then(showLatest);
    follow();
    return work.subscribe(follow);
  }, [work, taskId]);

  useEffect(() => {
    if (!feedback) return;
    const timer = setTimeout(
      () => show((shown) => ({ ...shown, feedback: undefined })),
      SHOWN_MS[feedback.kind],
    );
    return () => clearTimeout(timer);
  }, [feedback]);

  const apply = async (before: LoopState, input: LoopInput): Promise<Outcome> => {
    const current = work.getTask(taskId);
    if (!current) throw new Error('This task is no longer on this device');
    const outcome = advance(current, before, input, new Date().toISOString());
    if (outcome.commit) await work.confirm(taskId, outcome.commit.lineId, outcome.commit.entry);
    work
      .saveDraft(taskId, outcome.state)
      .catch((failure: unknown) => show((shown) => ({ ...shown, feedback: failed(failure) })));
    return outcome;
  };
  const send: Send = (input) => {
    last.current = last.current.then(async ({ state: before }) => {
      const outcome = await apply(before, input).catch((failure: unknown): Outcome => ({
        state: before,
        feedback: failed(failure),
      }));
      const latest = work.getTask(taskId);
      show((shown) => ({ task: latest ?? shown.task, state: outcome.state, feedback: outcome.feedback }));
      if (outcome.feedback) signal(outcome.feedback.kind, sound);
      return outcome;
    });
    return last.current;
  };
  return { view: viewCurrent(task, state), feedback, send };
}
