import type { LabelRow } from '@warehouse/core/capture/label-rows';
import { DATE_ORDERS, type DateOrder } from '@warehouse/core/ocr/page/dates';
import { formatDay } from '@warehouse/core/text/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/services/ocr/ocr-engine';
import { PhotoView } from './photo-view';
import { useContentWidth } from './use-content-width';

interface Props {
  row: LabelRow;
  photo: Photo;
  onChoose(order: DateOrder): void;
}

/** Asks how a date such as 03/04/28 is meant, by showing each day that it could be. */
export function DateQuestion({ row: { reading }, photo, onChoose }: Props): ReactNode {
  const width = useContentWidth();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.share}>
          Which expiry is meant?
        </Text>
        <PhotoView alone photo={photo} around={[reading.quad]} maxWidth={width / 2} maxHeight={40} />
      </View>
      <View style={styles.row}>
        {DATE_ORDERS.map((order) => {
          const date = reading.orders?.[order];
          return (
            date && (
              <Button
                key={order}
                kind="tinted"
                label={formatDay(date)}
                style={[styles.share, styles.choice]}
                onPress={() => onChoose(order)}
              />
            )
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  share: { flex: 1 },
  choice: { paddingHorizontal: 4 },
});
