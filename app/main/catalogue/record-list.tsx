import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { QueryState } from '@/components/query-state';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState, LoadFailure } from '@/components/ui/empty-state';
import { GUTTER } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { useAction } from '@/hooks/use-action';
import { useKeepFresh } from '@/hooks/use-keep-fresh';
import { useRecords, type CatalogueRecord, type RecordKind } from './use-records';

interface Props {
  kind: RecordKind;
  query: string;
  renderRecord(record: CatalogueRecord): ReactElement;
  onAdd?(): void;
}

export function RecordList({ kind, query, renderRecord, onAdd }: Props): ReactNode {
  const { quiet } = useColors();
  const list = useRecords(kind, query);
  const {
    data: records = [],
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = list;
  const refreshing = useAction();
  useKeepFresh(refetch);

  const empty = query ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={`No ${kind}s match`}
      message="Check the spelling, or type less."
    />
  ) : (
    <EmptyState
      icon={kind === 'item' ? 'cube' : 'location'}
      title={`No ${kind}s yet`}
      message={`An import adds the ${kind}s that it names. You can also add them by hand.`}
    >
      {onAdd && <Button label={`Add the first ${kind}`} icon="add" onPress={onAdd} />}
    </EmptyState>
  );
  const end = error ? (
    <LoadFailure message={error.message} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />
  ) : (
    hasNextPage &&
    isFetching && <ActivityIndicator aria-label="Loading more" color={quiet} style={styles.more} />
  );
  return (
    <CardList
      // Another search starts at the top.
      key={query}
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRecord(item)}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<QueryState query={list}>{empty}</QueryState>}
      ListFooterComponent={<>{records.length > 0 && end}</>}
      refreshing={refreshing.busy}
      onRefresh={() => refreshing.run(refetch)}
      onEndReached={() => hasNextPage && !list.isFetchingNextPage && void fetchNextPage()}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({ more: { padding: GUTTER } });
