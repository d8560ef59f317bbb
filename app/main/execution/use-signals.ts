import type { Feedback } from '@warehouse/core/loop/outcome';
import { useEffect } from 'react';
import { useSettings } from '@/context/settings-context';
import { prepareSounds, signal } from '@/services/feedback';
import type { LoopStore } from './loop-store';
import { useLoopStore } from './use-loop';

function shownMs({ kind, detail }: Feedback): number {
  if (kind === 'wrong') return 6_000;
  return detail ? 4_000 : 2_000;
}

function newsCount({ dropouts, view }: LoopStore): number {
  return dropouts.length + Object.keys(view?.state.replanned ?? {}).length;
}

/** Sounds each answer and each piece of news, and clears an answer once it has had time to be read. */
export function useSignals(): void {
  const store = useLoopStore();
  const { sound } = useSettings().settings;
  useEffect(() => {
    if (sound) prepareSounds();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe((loop, before) => {
      const { feedback } = loop;
      if (newsCount(loop) > newsCount(before)) signal('ask', sound);
      if (feedback === before.feedback) return;
      clearTimeout(timer);
      if (!feedback) return;
      signal(feedback.kind, sound);
      // An offer stays, since the operator may first have to put a carton down.
      if (!feedback.offers)
        timer = setTimeout(() => store.setState({ feedback: undefined }), shownMs(feedback));
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store, sound]);
}
