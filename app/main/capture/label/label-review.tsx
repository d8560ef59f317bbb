import { flagRows, labelInput, needsCheck, type LabelRow } from '@warehouse/core/capture/label-review';
import { objectionTo } from '@warehouse/core/capture/line-capture';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { Outcome } from '@warehouse/core/loop/outcome';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Pill, PillRow } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import type { Photo } from '@/services/ocr/ocr-engine';
import type { Send } from '../../execution/use-loop';
import { PhotoView } from '../review/photo-view';
import { ReviewPanel } from '../review/review-panel';
import { useAccept } from '../review/use-accept';
import { useContentWidth } from '../review/use-content-width';
import { toneOf, ValueRow } from './value-row';
import { ValueSheet } from './value-sheet';

interface Props {
  view: LineView;
  send: Send;
  photo: Photo;
  first: LabelRow[];
  onAccepted(outcome: Outcome): void;
  onRetake(): void;
}

/** What needs a look comes first. A row keeps its place when it is changed, so none moves under a thumb. */
const GROUPS: { title: string; holds(row: LabelRow): boolean }[] = [
  { title: 'Check against the picture', holds: ({ suggested, reading }) => suggested && !reading.confident },
  { title: 'Read clearly', holds: ({ suggested, reading }) => suggested && reading.confident },
  { title: 'Other text', holds: ({ suggested }) => !suggested },
];

export function LabelReview({ view, send, photo, first, onAccepted, onRetake }: Props): ReactNode {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const [rows, setRows] = useState(first);
  const [openId, setOpenId] = useState<number>();
  const change = (id: number, changes: Partial<LabelRow>): void =>
    setRows((all) => all.map((row) => (row.id === id ? { ...row, ...changes } : row)));

  const flags = flagRows(view, rows);
  const ticked = rows.filter((row) => row.ticked);
  const toCheck = ticked.filter(needsCheck).length;
  const leftOut = rows.filter((row) => row.field && !row.ticked).length;
  const input = labelInput(rows);
  const { accept, refusal } = useAccept(send, input, onAccepted);
  const objection = ticked.length > 0 ? (refusal ?? objectionTo(view, input)) : undefined;
  const open = rows.find(({ id }) => id === openId);
  return (
    <ReviewPanel
      title="Label"
      badge={
        <PillRow>
          {toCheck > 0 && <Pill label={`${toCheck} to check`} icon="eye" tone="caution" />}
          {leftOut > 0 && <Pill label={`${leftOut} left out`} icon="remove-circle" />}
        </PillRow>
      }
      refusal={objection}
      edited={rows.some(({ text, reading }) => text !== reading.text)}
      acceptLabel={ticked.length > 0 ? `Accept ${ticked.length}` : 'Accept'}
      onAccept={ticked.length > 0 ? accept : undefined}
      onRetake={onRetake}
    >
      <PhotoView
        photo={photo}
        around={first.map(({ quad }) => quad)}
        maxWidth={width}
        maxHeight={height / 4}
        boxes={rows.map((row) => ({ quad: row.quad, tone: toneOf(row, flags.get(row.id)) }))}
      />
      {GROUPS.filter(({ holds }) => rows.some(holds)).map(({ title, holds }) => (
        <Section key={title} title={title}>
          {rows.filter(holds).map((row) => (
            <ValueRow
              key={row.id}
              row={row}
              flag={flags.get(row.id)}
              photo={photo}
              onToggle={() => (row.field ? change(row.id, { ticked: !row.ticked }) : setOpenId(row.id))}
              onOpen={() => setOpenId(row.id)}
            />
          ))}
        </Section>
      ))}
      {open && (
        <ValueSheet
          row={open}
          flag={flags.get(open.id)}
          photo={photo}
          onChange={(changes) => change(open.id, changes)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </ReviewPanel>
  );
}
