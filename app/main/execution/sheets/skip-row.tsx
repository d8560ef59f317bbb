import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import type { OverlayProps } from '../use-loop';

export function SkipRow({ send, onClose }: OverlayProps): ReactNode {
  const skip = (): void => {
    onClose();
    void send({ type: 'skip' });
  };
  return (
    <Row
      label="Skip for now"
      detail="The line moves to the end"
      icon="play-skip-forward"
      tone="neutral"
      onPress={skip}
    />
  );
}
