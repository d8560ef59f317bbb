import { useEffect, useState } from 'react';

/** Longer than a scanner's gap between keys, and too short to feel. */
const PAUSE_MS = 100;

/** The text as it stood at the last pause in typing. */
export function useDebounced(text: string, pauseMs: number = PAUSE_MS): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pauseMs);
    return () => clearTimeout(timer);
  }, [text, pauseMs]);
  return settled;
}
