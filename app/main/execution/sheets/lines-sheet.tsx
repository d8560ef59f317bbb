import { useState, type ReactNode } from 'react';
import { CheckRow, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { LINE_STATUS } from '@/constants/labels';
import type { OverlayProps } from '../use-loop';

const PAGE = 20;

/** Reaches any line of the task, a page at a time. */
export function LinesSheet({ view: { task, line: current }, send, onClose }: OverlayProps): ReactNode {
  const [first, setFirst] = useState(
    task.lineCount > PAGE ? Math.max(0, task.lines.indexOf(current) - 2) : 0,
  );
  const choose = (lineId: string): void => {
    onClose();
    void send({ type: 'goTo', lineId });
  };
  return (
    <Sheet title="Lines" onClose={onClose}>
      <Section>
        {first > 0 && (
          <Row label="Earlier lines" icon="arrow-up" onPress={() => setFirst(Math.max(0, first - PAGE))} />
        )}
        {task.lines.slice(first, first + PAGE).map((line) => (
          <CheckRow
            key={line.id}
            {...LINE_STATUS[line.status]}
            code
            role="radio"
            label={line.locationCode || 'No location'}
            detail={`${line.sku} · ${LINE_STATUS[line.status].label}`}
            value={line === current}
            onChange={() => choose(line.id)}
          />
        ))}
        {first + PAGE < task.lineCount && (
          <Row label="Later lines" icon="arrow-down" onPress={() => setFirst(first + PAGE)} />
        )}
      </Section>
    </Sheet>
  );
}
