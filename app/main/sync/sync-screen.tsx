import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { CardList } from '@/components/ui/card-list';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useLostTasks } from '@/hooks/use-sync-status';
import { ConnectionCard } from './connection-card';
import { TaskGroupCard } from './task-group-card';
import { groupByTask, type TaskGroup } from './task-groups';

/** What waits for the server, what it refused, and the tasks that the member has lost. */
export function SyncScreen(): ReactNode {
  const { work } = useSignedIn();
  const groups = groupByTask(useSyncExternalStore(work.subscribe, work.getQueue), useLostTasks());

  const renderGroup = ({ item, index }: { item: TaskGroup; index: number }): ReactElement => (
    <View style={styles.group}>
      {groups[index - 1]?.refused !== item.refused && (
        <Text variant="overline" ink="quiet" role="heading" aria-level={2} style={styles.heading}>
          {item.refused ? 'Taken from you, or refused' : 'Waiting to be sent'}
        </Text>
      )}
      <TaskGroupCard key={item.key} group={item} />
    </View>
  );

  return (
    <Screen title="Sync" scroll={false}>
      <CardList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={renderGroup}
        ListHeaderComponent={ConnectionCard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  heading: { paddingHorizontal: 4, paddingTop: 16 },
});
