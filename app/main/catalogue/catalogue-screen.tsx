import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/record-card';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { IconButton } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { GUTTER } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useDebounced } from '@/hooks/use-debounced';
import { Clashes } from './clashes';
import { LocationCard } from './location-card';
import { RecordList } from './record-list';
import { RECORD_KINDS, SEARCHED_BY, type CatalogueRecord, type RecordKind } from './use-records';

function renderRecord(record: CatalogueRecord): ReactElement {
  return 'sku' in record ? <ItemCard item={record} /> : <LocationCard location={record} />;
}

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactNode {
  const [kind, setKind] = useState<RecordKind>('location');
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const add = (): void => navigation.navigate(kind === 'item' ? 'ItemEditor' : 'LocationEditor');
  return (
    <Screen
      scroll={false}
      title="Locations & Items"
      actions={<IconButton label={`New ${kind}`} icon="add" onPress={add} />}
    >
      <View style={styles.controls}>
        <Clashes />
        <Segmented label="List" options={RECORD_KINDS} value={kind} onChange={setKind} />
        <SearchBox
          label={`Search ${kind}s`}
          placeholder={SEARCHED_BY[kind]}
          value={text}
          onChange={setText}
        />
      </View>
      <RecordList key={kind} kind={kind} query={query} renderRecord={renderRecord} onAdd={add} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER, paddingVertical: 6, gap: 10 } });
