import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER } from '@/constants/layout';
import { useDebounced } from '@/hooks/use-debounced';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  return (
    <Screen tab scroll={false} title="Search" caption="Tasks and items">
      <View style={styles.box}>
        <SearchBox label="Search" placeholder="Type or scan" value={text} onChange={setText} />
      </View>
      {query === '' ? (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon="barcode"
            title="Find a task or an item"
            message="Any part of a reference, SKU, barcode, description, location, serial, lot, tracking number or tote will do."
          />
        </ScrollView>
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
