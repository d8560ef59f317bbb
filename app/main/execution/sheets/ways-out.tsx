import { isFinished } from '@warehouse/core/model/line';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useLoopActions, type OverlayProps } from '../use-loop';

/** What an operator can do with a line that cannot be finished as the list has it. */
export function WaysOut({ view: { line, draft, codes }, send, onClose }: OverlayProps): ReactNode {
  const { open } = useLoopActions();
  const skip = (): void => {
    onClose();
    void send({ type: 'skip' });
  };
  return (
    <Section>
      {codes.destination.length > 0 && draft.verified.item && (
        <Row
          label="Bin full"
          detail="Put all or a part in another bin"
          icon="file-tray-full"
          onPress={() => open('binFull')}
        />
      )}
      <Row
        label="Skip for now"
        detail={isFinished(line) ? 'The correction waits on the Summary' : 'The line moves to the end'}
        icon="play-skip-forward"
        tone="neutral"
        onPress={skip}
      />
    </Section>
  );
}
