import type { Flag } from '@warehouse/core/capture/label-review';
import { needsCheck, needsOrder, type LabelRow } from '@warehouse/core/capture/label-rows';
import { remainingDoubts } from '@warehouse/core/capture/marks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/services/ocr/ocr-engine';
import { FIELD_NAMES, shownText, toneOf } from '../fields';
import { MarkedCode } from '../review/marked-code';
import { PhotoView } from '../review/photo-view';
import { ReadingBadge } from '../review/reading-badge';
import { TickRow, useRowWidth } from '../review/tick-row';

interface Props {
  row: LabelRow;
  flag: Flag | undefined;
  photo: Photo;
  onToggle: (() => void) | undefined;
  onOpen(): void;
}

/** A value with its checkbox. One that is in doubt comes with its own strip of the picture. */
export function ValueRow({ row, flag, photo, onToggle, onOpen }: Props): ReactNode {
  const { text, field, ticked, reading } = row;
  const width = useRowWidth();
  const plain =
    needsOrder(row) || (reading.confident && text === reading.text && (flag || !reading.vouchedBy));
  return (
    <TickRow label={text} ticked={ticked} onToggle={onToggle} onOpen={onOpen}>
      {field && (
        <PillRow>
          <Text variant="overline" ink={ticked ? 'accent' : 'quiet'}>
            {FIELD_NAMES[field]}
          </Text>
          {flag && <Pill label={flag.message} icon="alert-circle" tone={toneOf(flag)} />}
          {!plain && <ReadingBadge reading={reading} text={text} />}
        </PillRow>
      )}
      <PillRow>
        <MarkedCode
          text={shownText(row)}
          marks={field ? remainingDoubts(reading, text) : []}
          tone="caution"
          ink={field ? 'text' : 'neutral'}
          style={[styles.text, field && styles.code]}
        />
        {reading.field && needsCheck(row) && !needsOrder(row) && (
          <PhotoView alone photo={photo} around={[reading.quad]} maxWidth={width} maxHeight={34} />
        )}
      </PillRow>
    </TickRow>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, code: { fontSize: 18 } });
