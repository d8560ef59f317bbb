import type { ReactNode } from 'react';
import { Pill, PillRow } from '@/components/ui/pill';

/** How many rows of a review need a look, and how many would stay behind. Either may be scrolled out of view. */
export function Tallies({ toCheck, leftOut }: { toCheck: number; leftOut: number }): ReactNode {
  return (
    <PillRow>
      {toCheck > 0 && <Pill label={`${toCheck} to check`} icon="eye" tone="caution" />}
      {leftOut > 0 && <Pill label={`${leftOut} left out`} icon="remove-circle" />}
    </PillRow>
  );
}
