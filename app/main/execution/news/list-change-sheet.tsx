import { keepsUnwanted, unreadChange, type ListChange } from '@warehouse/core/loop/list-changes';
import { refusalOf } from '@warehouse/core/loop/outcome';
import { slotOf } from '@warehouse/core/loop/walk';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PagedRows } from '../sheets/paged-rows';
import { useLine, useLoop, useLoopActions } from '../use-loop';
import { StockList } from './stock-list';

function describe({ from, to }: ListChange['lines'][number]): string {
  if (to === undefined) return 'No longer on the list';
  if (from === undefined) return to === null ? 'New' : `New: ${to}`;
  return `Now ${to ?? 'blind'}, was ${from ?? 'blind'}`;
}

export function ListChangeSheet(): ReactNode {
  const view = useLine((shown) => shown);
  const refusal = useLoop(refusalOf);
  const { send } = useLoopActions();
  const change = unreadChange(view);
  if (!change) return null;
  const { task, lines, unwanted } = change;
  const slot = slotOf(view.walk, task.id);
  const acknowledge = (): void => void send({ type: 'acknowledge', taskId: task.id });
  return (
    <Sheet title="The list has changed" onClose={acknowledge}>
      <Text>{`A new file changed ${task.reference}${slot === null ? '' : `, in slot ${slot}`}.`}</Text>
      <StockList title={keepsUnwanted(task) ? 'Kept as added lines' : 'Put back'} stock={unwanted} />
      {unwanted.length > 0 && !keepsUnwanted(task) && (
        <Text ink="quiet">Where the line still shows, lower its count once they are back.</Text>
      )}
      <PagedRows title="Changes" entries={lines}>
        {(line) => (
          <Row
            code
            label={line.sku}
            detail={[describe(line), line.locationCode].filter(Boolean).join(' · ')}
          />
        )}
      </PagedRows>
      <Notice>{refusal}</Notice>
      <Button large label="Understood" onPress={acknowledge} />
    </Sheet>
  );
}
