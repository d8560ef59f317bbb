import type { Flag } from '@warehouse/core/capture/label-review';
import type { LabelRow } from '@warehouse/core/capture/label-rows';
import { LABEL_FIELDS } from '@warehouse/core/ocr/page/types';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import type { Photo } from '@/services/ocr/ocr-engine';
import { FIELD_NAMES, fieldOptions, toneOf } from '../fields';
import { PhotoView } from '../review/photo-view';
import { useContentWidth } from '../review/use-content-width';
import { ValueEditor } from '../review/value-editor';

interface Props {
  row: LabelRow;
  flag: Flag | undefined;
  photo: Photo;
  /** Its field cannot be changed. */
  fixed: boolean;
  onChange(changes: Partial<LabelRow>): void;
  onClose(): void;
}

/** Edits and maps one value. Changes hold at once, so closing the sheet loses nothing. */
export function ValueSheet({ row, flag, photo, fixed, onChange, onClose }: Props): ReactNode {
  const width = useContentWidth();
  return (
    <Sheet title={row.field ? FIELD_NAMES[row.field] : 'Choose a field'} onClose={onClose}>
      <PhotoView photo={photo} around={[row.reading.quad]} maxWidth={width} maxHeight={68} />
      <ValueEditor
        reading={row.reading}
        text={row.text}
        numeric={row.field === 'quantity'}
        onChange={(text) => onChange({ text, ticked: row.field !== null && text.trim() !== '' })}
        onSubmit={row.field ? onClose : undefined}
      />
      <Notice tone={toneOf(flag)}>{flag?.message}</Notice>
      {!fixed && (
        <Segmented
          label="Field"
          options={fieldOptions(LABEL_FIELDS)}
          value={row.field ?? ''}
          onChange={(field) => field && onChange({ field, ticked: true })}
        />
      )}
      <Button large label="Done" onPress={onClose} />
    </Sheet>
  );
}
