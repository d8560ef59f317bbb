import { counted } from '@warehouse/core/text/words';
import type { ComponentProps, ReactNode } from 'react';
import { Pill } from '@/components/ui/pill';

interface Props extends Pick<ComponentProps<typeof Pill>, 'icon' | 'tone'> {
  count: number;
  noun: string;
  ending?: string;
}

/** "3 tasks updated". It shows nothing for none. */
export function CountPill({ count, noun, ending = '', ...look }: Props): ReactNode {
  return count > 0 && <Pill {...look} label={`${counted(count, noun)} ${ending}`.trim()} />;
}
