import { useNavigation } from '@react-navigation/native';
import type { Item } from '@warehouse/core/model/catalogue';
import { counted } from '@warehouse/core/text/words';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/labels';
import { Card } from './ui/card';
import { Icon, IconDisc } from './ui/icon';
import { Pill, PillRow } from './ui/pill';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

interface Props extends PropsWithChildren {
  icon: IconName;
  code: string;
  detail?: string;
  onPress(): void;
}

/** An item or a location in a list. Its children are pills. */
export function RecordCard({ icon, code, detail, onPress, children }: Props): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card testID="record" style={styles.card}>
        <IconDisc name={icon} />
        <View style={styles.words}>
          <Text variant="code">{code}</Text>
          {detail ? (
            <Text variant="small" ink="quiet" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {Children.toArray(children).length > 0 && <PillRow>{children}</PillRow>}
        </View>
        <Icon name="chevron-forward" ink="quiet" />
      </Card>
    </Touchable>
  );
}

/** Opens the item's detail screen. */
export function ItemCard({ item }: { item: Item }): ReactNode {
  const navigation = useNavigation();
  const { sku, client, description, barcodes, packs, serialTracked } = item;
  const codes = barcodes.length > 1 ? counted(barcodes.length, 'barcode') : barcodes[0];
  return (
    <RecordCard
      icon="cube"
      code={sku}
      detail={description}
      onPress={() => navigation.navigate('ItemDetail', { item })}
    >
      {client !== '' && <Pill icon="business" label={client} />}
      {codes !== undefined && <Pill icon="barcode-outline" label={codes} />}
      {packs.length > 0 && <Pill icon="layers" label={counted(packs.length, 'pack')} />}
      {serialTracked && <Pill icon="finger-print" tone="accent" label="Serial tracked" />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 4 },
});
