import type { LoopInput } from '@warehouse/core/loop/loop';
import type { Feedback, Outcome } from '@warehouse/core/loop/outcome';
import { useRef, useState } from 'react';
import type { Send } from '../../execution/use-loop';

interface Acceptance {
  accept(): void;
  /** Why the loop refused, until the input changes. */
  refusal: Feedback | undefined;
}

/** Sends a reviewed input to the loop, once however often Accept is tapped. */
export function useAccept(send: Send, input: LoopInput, onAccepted: (outcome: Outcome) => void): Acceptance {
  const sent = useRef(false);
  const [refused, setRefused] = useState<{ key: string; feedback: Feedback }>();
  const key = JSON.stringify(input);
  const accept = async (): Promise<void> => {
    if (sent.current) return;
    sent.current = true;
    const outcome = await send(input);
    sent.current = false;
    if (outcome.feedback?.kind !== 'wrong') return onAccepted(outcome);
    setRefused({ key, feedback: outcome.feedback });
  };
  return { accept: () => void accept(), refusal: refused?.key === key ? refused.feedback : undefined };
}
