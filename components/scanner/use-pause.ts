import { SUFFIX_WAIT_MS } from '@warehouse/core/scan/wedge';
import { useEffect, useLayoutEffect, useRef } from 'react';

/** Gives a function to call at each keystroke. `onPause` runs when the time for a suffix has passed. */
export function usePause(onPause: () => void): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latest = useRef(onPause);
  useLayoutEffect(() => {
    latest.current = onPause;
  });
  useEffect(() => () => clearTimeout(timer.current), []);
  return () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => latest.current(), SUFFIX_WAIT_MS);
  };
}
