import { needsCheck, type Flag, type LabelRow } from '@warehouse/core/capture/label-review';
import { remainingDoubts } from '@warehouse/core/capture/marks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ToneName } from '@/constants/colors';
import type { Photo } from '@/services/ocr/ocr-engine';
import { FIELD_NAMES } from '../fields';
import { MarkedCode } from '../review/marked-code';
import { PhotoView } from '../review/photo-view';
import { ReadingBadge } from '../review/reading-badge';
import { useContentWidth } from '../review/use-content-width';

const TICK_WIDTH = 56;
const END_WIDTH = 40;

export function toneOf(row: LabelRow, flag: Flag | undefined): ToneName {
  if (flag) return flag.kind === 'surplus' ? 'caution' : 'bad';
  if (!row.ticked) return 'neutral';
  return needsCheck(row) ? 'caution' : 'accent';
}

interface Props {
  row: LabelRow;
  flag: Flag | undefined;
  photo: Photo;
  onToggle(): void;
  onOpen(): void;
}

/** A value with its checkbox. One that is in doubt comes with its own strip of the picture. */
export function ValueRow({ row, flag, photo, onToggle, onOpen }: Props): ReactNode {
  const { text, field, ticked, reading, suggested, quad } = row;
  const width = useContentWidth() - TICK_WIDTH - END_WIDTH;
  const plain = reading.confident && text === reading.text && (flag || !reading.vouchedBy);
  return (
    <View testID="label-row" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={text}
        style={styles.tick}
        onPress={() => onToggle()}
      >
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={28} ink={ticked ? 'accent' : 'quiet'} />
      </Touchable>
      <Touchable accessibilityHint="Edit the text or its field" style={styles.value} onPress={() => onOpen()}>
        <View style={styles.words}>
          {field && (
            <PillRow>
              <Text variant="overline" ink={ticked ? 'accent' : 'quiet'}>
                {FIELD_NAMES[field]}
              </Text>
              {flag && <Pill label={flag.message} icon="alert-circle" tone={toneOf(row, flag)} />}
              {!plain && <ReadingBadge reading={reading} text={text} />}
            </PillRow>
          )}
          {suggested && !reading.confident && (
            <PhotoView alone photo={photo} around={[quad]} maxWidth={width} maxHeight={40} />
          )}
          <MarkedCode
            text={text}
            marks={field ? remainingDoubts(reading, text) : []}
            tone="caution"
            ink={field ? 'text' : 'neutral'}
            style={field && styles.code}
          />
        </View>
        <View style={styles.end}>
          <Icon name="chevron-forward" ink="quiet" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: TICK_WIDTH },
  tick: { width: TICK_WIDTH, alignItems: 'center', justifyContent: 'center' },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  words: { flex: 1, gap: 3 },
  code: { fontSize: 18 },
  end: { width: END_WIDTH, alignItems: 'center' },
});
