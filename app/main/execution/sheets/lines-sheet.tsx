import { isUnconfirmed } from '@warehouse/core/loop/draft';
import { countedOn, type LineView } from '@warehouse/core/loop/line-view';
import { slotOf } from '@warehouse/core/loop/walk';
import type { TaskLine } from '@warehouse/core/model/line';
import { useState, type ReactNode } from 'react';
import { CheckRow, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { LINE_STATUS } from '@/constants/labels';
import { positionOf } from '../dock';
import type { OverlayProps } from '../use-loop';

const PAGE = 20;

function detailOf({ walk, state }: LineView, line: TaskLine): string {
  const slot = slotOf(walk, line.taskId);
  const standing = isUnconfirmed(line, state.drafts[line.id])
    ? `${countedOn(state, line)} counted, not confirmed`
    : LINE_STATUS[line.status].label;
  return [slot && `Slot ${slot}`, line.sku, standing].filter(Boolean).join(' · ');
}

/** Reaches any line, a page at a time. */
export function LinesSheet({ view, send, onClose }: OverlayProps): ReactNode {
  const { lines } = view.walk;
  const [first, setFirst] = useState(lines.length > PAGE ? Math.max(0, positionOf(view) - 2) : 0);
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
        {lines.slice(first, first + PAGE).map((line) => (
          <CheckRow
            key={line.id}
            {...LINE_STATUS[line.status]}
            code
            role="radio"
            label={line.locationCode || 'No location'}
            detail={detailOf(view, line)}
            value={line === view.line}
            onChange={() => choose(line.id)}
          />
        ))}
        {first + PAGE < lines.length && (
          <Row label="Later lines" icon="arrow-down" onPress={() => setFirst(first + PAGE)} />
        )}
      </Section>
    </Sheet>
  );
}
