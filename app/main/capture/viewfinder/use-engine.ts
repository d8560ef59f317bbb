import { useEffect, useState } from 'react';
import { engine } from '@/services/ocr/device-engine';

interface EngineState {
  status: 'loading' | 'ready' | 'failed';
  /** Null until a download has begun. An engine that is at hand never has one. */
  progress: number | null;
}

const STARTING: EngineState = { status: 'loading', progress: null };

/** Loads the engine while the operator aims. */
export function useEngine(): EngineState & { retry(): void } {
  const [state, setState] = useState(STARTING);
  const loading = state.status === 'loading';
  useEffect(() => {
    if (!loading) return;
    engine
      .load((progress) => setState({ status: 'loading', progress }))
      .then(
        () => setState({ status: 'ready', progress: null }),
        () => setState({ status: 'failed', progress: null }),
      );
  }, [loading]);
  return { ...state, retry: () => setState(STARTING) };
}
