import { differences } from '@warehouse/core/capture/marks';
import type { Feedback } from '@warehouse/core/loop/outcome';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { MarkedCode } from './marked-code';

/** Why the line does not take a value. Where the expected code is close, the difference is marked. */
export function RefusalNotice({ refusal: { message, mismatch } }: { refusal: Feedback }): ReactNode {
  if (!mismatch) return <Notice>{message}</Notice>;
  const { expected, scanned } = mismatch;
  const marks = differences(expected, scanned);
  return (
    <Notice>
      {message}. Expected{' '}
      <MarkedCode text={expected} marks={2 * marks.length < expected.length ? marks : []} tone="bad" />
    </Notice>
  );
}
