import type { Item } from '@warehouse/core/model/catalogue';
import type { Task } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '@/components/list-heading';
import { QueryState } from '@/components/query-state';
import { ItemCard } from '@/components/record-card';
import { TaskCard } from '@/components/task-card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useSignedIn } from '@/context/session-context';
import { CACHE_ONLY, useLookup } from '@/hooks/use-lookup';

type Entry = Task | Item | { id: string; heading: string };

function group(noun: string, results: Entry[]): Entry[] {
  if (results.length === 0) return [];
  const count = counted(results.length, noun);
  return [{ id: noun, heading: results.length < MAX_RESULTS ? count : `First ${count}` }, ...results];
}

function renderEntry({ item: entry }: { item: Entry }): ReactElement {
  if ('heading' in entry) return <ListHeading>{entry.heading}</ListHeading>;
  return 'sku' in entry ? <ItemCard item={entry} /> : <TaskCard task={entry} />;
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const { api, work } = useSignedIn();
  const search = useLookup(['search', query], {
    server: () => api.search(query),
    cache: () => work.searchCache(query),
  });
  const { tasks = [], items = [] } = search.data?.found ?? {};
  // The smaller group leads, so that a scanned item is not buried under its many tasks.
  const groups = [group('task', tasks), group('item', items)].sort((a, b) => a.length - b.length);
  const notice = (
    <View style={styles.notice}>
      <Notice tone="neutral">{CACHE_ONLY}</Notice>
    </View>
  );
  return (
    <CardList
      // Another search starts at the top.
      key={query}
      data={groups.flat()}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={search.data?.fromCache ? notice : null}
      ListEmptyComponent={
        <QueryState query={search}>
          <EmptyState
            icon="search"
            tone="neutral"
            title="Nothing found"
            message="Check the spelling, or type less."
          />
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 8 } });
