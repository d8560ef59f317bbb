import { FlashList } from '@shopify/flash-list';
import { counted } from '@warehouse/core/text/words';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/layout';
import { useSignedIn } from '@/context/session-context';
import { ChangeGroupCard } from './change-group-card';
import { groupChanges, type ChangeGroup } from './change-groups';
import { ConnectionCard } from './connection-card';

/** What waits for the server, and what it refused. */
export function SyncScreen(): ReactNode {
  const { work } = useSignedIn();
  const groups = groupChanges(useSyncExternalStore(work.subscribe, work.getChanges));
  const [dismissing, setDismissing] = useState<ChangeGroup | null>(null);

  const renderGroup = ({ item, index }: { item: ChangeGroup; index: number }): ReactElement => (
    <View style={styles.group}>
      {groups[index - 1]?.refused !== item.refused && (
        <Text variant="overline" ink="quiet" role="heading" aria-level={2} style={styles.heading}>
          {item.refused ? 'Refused by the server' : 'Waiting to be sent'}
        </Text>
      )}
      <ChangeGroupCard key={item.key} group={item} onDismiss={() => setDismissing(item)} />
    </View>
  );

  return (
    <Screen title="Sync" scroll={false}>
      <FlashList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={renderGroup}
        ListHeaderComponent={ConnectionCard}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {dismissing && (
        <ConfirmSheet
          title={`Dismiss ${counted(dismissing.changes.length, 'change')}?`}
          message={`This work on ${dismissing.task.reference} is recorded nowhere else. Tell your supervisor about any stock that you moved.`}
          action="Dismiss for good"
          onConfirm={() => work.dismiss(dismissing.changes.map(({ operation }) => operation.operationId))}
          onClose={() => setDismissing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 8 },
  group: { paddingTop: 12, gap: 8 },
  heading: { paddingHorizontal: 4, paddingTop: 8 },
});
