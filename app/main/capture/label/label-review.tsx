import { flagRows, foresee, isFixed, rivalsOf } from '@warehouse/core/capture/label-review';
import { labelInput, needsCheck, needsOrder, type LabelRow } from '@warehouse/core/capture/label-rows';
import { checkedReading } from '@warehouse/core/capture/marks';
import { useState, type ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import type { ToneName } from '@/constants/colors';
import { toneOf } from '../fields';
import { PhotoView } from '../review/photo-view';
import { CodeQuestion, DateQuestion } from '../review/questions';
import { ReviewPanel } from '../review/review-panel';
import { Tallies } from '../review/tallies';
import { useAccept } from '../review/use-accept';
import { useContentWidth } from '../review/use-content-width';
import { useRows, type RowsReviewProps } from '../review/use-rows';
import { ValueRow } from './value-row';
import { ValueSheet } from './value-sheet';

/** In a long list, what needs a look comes first. A row keeps its place when it is changed, so none moves under a thumb. */
const SHORT_LIST = 6;

export function LabelReview(props: RowsReviewProps): ReactNode {
  const { view, send, photo, first, onAccepted, onRetake } = props;
  const width = useContentWidth();
  const { rows, edited, change, chooseOrder } = useRows(props);
  const [openId, setOpenId] = useState<number>();

  const flags = flagRows(view, rows);
  const ticked = rows.filter((row) => row.ticked);
  const undated = ticked.find(needsOrder);
  const unnamed = ticked.find((row) => rivalsOf(view, row).length > 0);
  const foreseen = foresee(view, rows, flags);
  const { accept, refusal } = useAccept(send, labelInput(rows, view.line.id), onAccepted);
  // Only a mismatch goes to the loop though it will be refused, since the line's history keeps those.
  const isReady =
    ticked.length > 0 && !undated && !unnamed && (!foreseen.refusal || foreseen.refusal.mismatch);
  const open = rows.find(({ id }) => id === openId);

  const suggested = rows.filter(({ reading }) => reading.field);
  const others = rows.filter(({ reading }) => !reading.field);
  const isSettled = ({ id, reading }: LabelRow): number =>
    Number(
      suggested.length > SHORT_LIST && reading.field === 'serial' && reading.confident && first[id]!.ticked,
    );
  const boxTone = (row: LabelRow): ToneName =>
    flags.has(row.id)
      ? toneOf(flags.get(row.id))
      : !row.ticked
        ? 'neutral'
        : needsCheck(row)
          ? 'caution'
          : 'accent';
  const listed = (row: LabelRow): ReactNode => (
    <ValueRow
      key={row.id}
      row={row}
      flag={flags.get(row.id)}
      photo={photo}
      onToggle={
        isFixed(view, row)
          ? undefined
          : () => (row.field ? change([row.id], { ticked: !row.ticked }) : setOpenId(row.id))
      }
      onOpen={() => setOpenId(row.id)}
    />
  );
  return (
    <ReviewPanel
      title="Label"
      badge={
        <Tallies
          toCheck={ticked.filter(needsCheck).length}
          leftOut={rows.filter((row) => row.field && !row.ticked).length}
        />
      }
      refusal={refusal ?? foreseen.refusal}
      caution={foreseen.caution}
      edited={edited}
      acceptLabel={ticked.length > 0 ? `Accept ${ticked.length}` : 'Accept'}
      onAccept={isReady ? accept : undefined}
      onRetake={onRetake}
    >
      {unnamed && (
        <CodeQuestion
          codes={rivalsOf(view, unnamed)}
          quad={unnamed.reading.quad}
          photo={photo}
          onChoose={(text) =>
            change([unnamed.id], { text, reading: { ...unnamed.reading, ...checkedReading(text) } })
          }
        />
      )}
      {undated && <DateQuestion row={undated} photo={photo} onChoose={chooseOrder} />}
      {suggested.length > 0 && (
        <Section>{[...suggested].sort((a, b) => isSettled(a) - isSettled(b)).map(listed)}</Section>
      )}
      <PhotoView
        photo={photo}
        around={rows.map(({ reading }) => reading.quad)}
        maxWidth={width}
        maxHeight={160}
        boxes={rows.map((row) => ({ quad: row.reading.quad, tone: boxTone(row) }))}
      />
      {others.length > 0 && <Section title="Other text">{others.map(listed)}</Section>}
      {open && (
        <ValueSheet
          row={open}
          flag={flags.get(open.id)}
          photo={photo}
          fixed={isFixed(view, open)}
          onChange={(changes) => change([open.id], changes)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </ReviewPanel>
  );
}
