import { doubtsIn, type NoteRow } from '@warehouse/core/capture/delivery-note';
import { textsOf } from '@warehouse/core/capture/label-rows';
import { remainingDoubts } from '@warehouse/core/capture/marks';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/services/ocr/ocr-engine';
import { FIELD_NAMES, shownText, toneOf } from '../fields';
import { MarkedCode } from '../review/marked-code';
import { PhotoView } from '../review/photo-view';
import { TickRow, useRowWidth } from '../review/tick-row';

interface Props {
  row: NoteRow;
  ticked: boolean;
  photo: Photo;
  onToggle(): void;
  onOpen(): void;
}

/** One row of a delivery note. Each value that is in doubt comes with its strip of the picture. */
export function NoteRowView({ row, ticked, photo, onToggle, onOpen }: Props): ReactNode {
  const { sku, quantity, lot, expiry, values, flag, lines } = row;
  const width = useRowWidth();
  const name = lines[0]?.sku ?? (sku.text || 'Unknown item');
  const serials = textsOf(values, 'serial').length;
  const details = [shownText(expiry), serials > 0 && counted(serials, 'serial')].filter(Boolean).join(' · ');
  return (
    <TickRow label={name} ticked={ticked} onToggle={onToggle} onOpen={onOpen}>
      <View style={styles.row}>
        <Text variant="code" style={styles.sku}>
          {name}
        </Text>
        <Text variant="heading" ink={flag?.kind === 'difference' ? 'caution' : 'text'}>
          {quantity.text}
        </Text>
      </View>
      {lot.text + details !== '' && (
        <Text variant="small" ink="neutral">
          {lot.text !== '' && (
            <>
              Lot{' '}
              <MarkedCode
                text={lot.text}
                marks={remainingDoubts(lot.reading, lot.text)}
                tone="caution"
                style={styles.lot}
              />
              {details !== '' && ' · '}
            </>
          )}
          {details}
        </Text>
      )}
      {flag && (
        <PillRow>
          <Pill label={flag.message} icon="alert-circle" tone={toneOf(flag)} />
        </PillRow>
      )}
      {(flag?.kind === 'refused' ? [] : doubtsIn(row)).map(({ id, field, reading }) => (
        <PillRow key={id}>
          <Pill label={`Check ${field === 'sku' ? FIELD_NAMES.sku : field}`} icon="eye" tone="caution" />
          <PhotoView alone photo={photo} around={[reading.quad]} maxWidth={width} maxHeight={32} />
        </PillRow>
      ))}
    </TickRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  sku: { flex: 1, fontSize: 17 },
  lot: { fontSize: 14 },
});
