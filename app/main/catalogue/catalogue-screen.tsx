import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { IconButton } from '@/components/ui/button';
import { Segmented, type Segment } from '@/components/ui/segmented';
import { GUTTER } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useDebounced } from '@/hooks/use-debounced';
import { RecordList } from './record-list';
import type { RecordKind } from './use-records';

const KINDS: Segment<RecordKind>[] = [
  { value: 'location', label: 'Locations' },
  { value: 'item', label: 'Items' },
];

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
        <Segmented label="List" options={KINDS} value={kind} onChange={setKind} />
        <SearchBox
          label={`Search ${kind}s`}
          placeholder={kind === 'item' ? 'SKU, barcode or description' : 'Code or barcode'}
          value={text}
          onChange={setText}
        />
      </View>
      <RecordList key={kind} kind={kind} query={query} onAdd={add} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER, paddingVertical: 6, gap: 10 } });
