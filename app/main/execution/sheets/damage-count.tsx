import { useState, type ReactNode } from 'react';
import { NumberPad } from './number-pad';

interface Props {
  good: number;
  shortBy: number;
  onSet(damaged: number): void;
}

/** Tells damaged units from missing ones, and shows the sum so that none is counted as good as well. */
export function DamageCount({ good, shortBy, onSet }: Props): ReactNode {
  const [typed, setTyped] = useState<number>();
  const damaged = typed ?? shortBy;
  const rest = damaged > shortBy ? `${damaged - shortBy} more than expected` : `${shortBy - damaged} missing`;
  return (
    <NumberPad
      optional
      label="How many are damaged?"
      placeholder={shortBy}
      hint={`${good} good, ${damaged} damaged, ${rest}`}
      onType={setTyped}
      onSet={async (quantity) =>
        quantity > 0 ? onSet(quantity) : 'With none damaged, choose another reason'
      }
    />
  );
}
