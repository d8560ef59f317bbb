import type { Item } from '@warehouse/core/model/catalogue';
import type { Task } from '@warehouse/core/model/task';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '@/components/list-heading';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { TaskCard } from '@/components/task-card';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { Notice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { CACHE_ONLY, useLookup } from '@/hooks/use-lookup';
import type { Work } from '@/services/work/work';

function ItemFacts({ item }: { item: Item }): ReactNode {
  const { sku, client, description, barcodes, packs, serialTracked } = item;
  return (
    <>
      <Card>
        <Text selectable variant="code" ink="accent" style={styles.sku}>
          {sku}
        </Text>
        <Text ink={description ? 'text' : 'quiet'}>{description || 'No description'}</Text>
        <PillRow>
          {client !== '' && <Pill icon="business" label={client} />}
          <Pill
            icon="finger-print"
            tone={serialTracked ? 'accent' : 'neutral'}
            label={serialTracked ? 'Serial tracked' : 'No serials'}
          />
        </PillRow>
      </Card>
      <ListHeading>Barcodes</ListHeading>
      <Card>
        {barcodes.length === 0 && <Text ink="quiet">None. A scan of the SKU verifies this item.</Text>}
        {barcodes.map((barcode, index) => (
          <Text key={index} selectable variant="code">
            {barcode}
          </Text>
        ))}
      </Card>
      {packs.length > 0 && (
        <>
          <ListHeading>Packs</ListHeading>
          <Card>
            {packs.map(({ barcode, units }, index) => (
              <View key={index} style={styles.pack}>
                <Text selectable variant="code" style={styles.packCode}>
                  {barcode}
                </Text>
                <Pill tone="accent" label={`Case of ${units}`} />
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

async function cachedTasksOf(work: Work, item: Item): Promise<Task[]> {
  const users = work.getCachedTasks().filter(({ items }) => items.some(({ id }) => id === item.id));
  return users.sort((a, b) => b.number - a.number).slice(0, MAX_RESULTS);
}

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>): ReactNode {
  const { item } = route.params;
  const { api, work, member } = useSignedIn();
  const lookup = useLookup(['item-tasks', item.id], {
    server: () => api.listItemTasks(item.id),
    cache: () => cachedTasksOf(work, item),
  });
  const { found: tasks = [], fromCache } = lookup.data ?? {};

  const edit = member.role === 'supervisor' && (
    <IconButton
      label="Edit item"
      icon="create-outline"
      onPress={() => navigation.navigate('ItemEditor', { item })}
    />
  );
  const header = (
    <View style={styles.header}>
      <ItemFacts item={item} />
      <ListHeading>{tasks.length < MAX_RESULTS ? 'Used by' : `Used by (newest ${MAX_RESULTS})`}</ListHeading>
      <Notice tone="neutral">{fromCache && CACHE_ONLY}</Notice>
    </View>
  );
  return (
    <Screen scroll={false} title="Item" actions={edit}>
      <CardList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item: task }) => <TaskCard task={task} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState query={lookup}>
            <Card>
              <Text ink="quiet">No task uses this item.</Text>
            </Card>
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 10 },
  sku: { fontSize: 22 },
  pack: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  packCode: { flex: 1 },
});
