import { doubtsIn, fillInput, noteRows, type NoteRow } from '@warehouse/core/capture/delivery-note';
import { needsOrder } from '@warehouse/core/capture/label-rows';
import { objectionTo } from '@warehouse/core/capture/line-capture';
import { countedOn } from '@warehouse/core/loop/line-view';
import { isFinished } from '@warehouse/core/model/line';
import { counted, firstFew } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { DateQuestion } from '../review/questions';
import { ReviewPanel } from '../review/review-panel';
import { Tallies } from '../review/tallies';
import { useAccept } from '../review/use-accept';
import { useRows, type RowsReviewProps } from '../review/use-rows';
import { NoteRowSheet } from './note-row-sheet';
import { NoteRowView } from './note-row-view';

const canTake = ({ flag }: NoteRow): boolean => flag?.kind !== 'refused';

/** A delivery note's rows against the task's lines. Those that differ from the list come first, unticked. */
export function NoteReview(props: RowsReviewProps): ReactNode {
  const { view, send, photo, first, onAccepted, onRetake } = props;
  const { rows: values, edited, change, chooseOrder } = useRows(props);
  const [openItem, setOpenItem] = useState<number>();

  const agreed = ({ sku }: NoteRow): number => Number(first[sku.id]!.ticked);
  const rows = noteRows(view, values).sort((a, b) => agreed(a) - agreed(b));
  const taken = rows.filter((row) => row.ticked && canTake(row));
  const undated = taken.map(({ expiry }) => expiry).find(needsOrder);
  const input = fillInput(view, taken);
  const { accept, refusal } = useAccept(send, input, onAccepted);
  const missing = view.task.lines.filter(
    (line) =>
      !isFinished(line) &&
      countedOn(view.state, line) === 0 &&
      !rows.some(({ lines }) => lines.some(({ id }) => id === line.id)),
  );
  const open = rows.find(({ item }) => item === openItem);
  const tick = (row: NoteRow, ticked: boolean): void =>
    change(
      row.values.map(({ id }) => id),
      { ticked },
    );
  return (
    <ReviewPanel
      title="Delivery note"
      badge={
        <Tallies
          toCheck={taken.filter((row) => doubtsIn(row).length > 0).length}
          leftOut={rows.length - taken.length}
        />
      }
      refusal={refusal ?? objectionTo(view, input)}
      edited={edited}
      acceptLabel={`Fill ${counted(input.rows.length, 'line')}`}
      onAccept={taken.length > 0 && !undated ? accept : undefined}
      onRetake={onRetake}
    >
      {undated && <DateQuestion row={undated} photo={photo} onChoose={chooseOrder} />}
      <Section>
        {rows.map((row) => (
          <NoteRowView
            key={row.item}
            row={row}
            ticked={taken.includes(row)}
            photo={photo}
            onToggle={() => (canTake(row) ? tick(row, !row.ticked) : setOpenItem(row.item))}
            onOpen={() => setOpenItem(row.item)}
          />
        ))}
      </Section>
      <Notice tone="neutral">
        {missing.length > 0 && `Not on this page: ${firstFew(missing.map(({ sku }) => sku))}`}
      </Notice>
      {open && (
        <NoteRowSheet
          row={open}
          photo={photo}
          onChange={(id, text) => {
            change([id], { text });
            tick(open, true);
          }}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </ReviewPanel>
  );
}
