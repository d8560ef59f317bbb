import type { NoteRow } from '@warehouse/core/capture/delivery-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/services/ocr/ocr-engine';
import { FIELD_NAMES, toneOf } from '../fields';
import { PhotoView } from '../review/photo-view';
import { useContentWidth } from '../review/use-content-width';
import { ValueEditor } from '../review/value-editor';

interface Props {
  row: NoteRow;
  photo: Photo;
  onChange(id: number, text: string): void;
  onClose(): void;
}

/** Edits the values of one row, each under its strip of the picture. Changes hold at once. */
export function NoteRowSheet({ row: { values, flag, item }, photo, onChange, onClose }: Props): ReactNode {
  const width = useContentWidth();
  return (
    <Sheet title={`Row ${item + 1}`} onClose={onClose}>
      <Notice tone={toneOf(flag)}>{flag?.message}</Notice>
      {values.map(({ id, field, reading, text }) => (
        <View key={id} style={styles.value}>
          <View style={styles.heading}>
            <Text variant="overline" ink="quiet" aria-hidden>
              {FIELD_NAMES[field!]}
            </Text>
            {reading.text !== '' && (
              <PhotoView alone photo={photo} around={[reading.quad]} maxWidth={0.7 * width} maxHeight={34} />
            )}
          </View>
          <ValueEditor
            compact
            label={FIELD_NAMES[field!]}
            reading={reading}
            text={text}
            numeric={field === 'quantity'}
            onChange={(typed) => onChange(id, typed)}
            onSubmit={onClose}
          />
        </View>
      ))}
      <Button large label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
