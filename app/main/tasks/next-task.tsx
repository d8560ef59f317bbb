import { useNavigation } from '@react-navigation/native';
import type { Task } from '@warehouse/core/model/task';
import { nextTask } from '@warehouse/core/walk/waiting';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useSyncStatus } from '@/hooks/use-sync-status';

/** For someone who has just completed a task: starts the next one. */
export function NextTask({ listed }: { listed: Task[] }): ReactNode {
  const { work, member } = useSignedIn();
  const { navigate } = useNavigation();
  const { online } = useSyncStatus();
  const { run, busy, error } = useAction();
  const next = useSyncExternalStore(work.subscribe, () => {
    const reachable = online ? listed : listed.filter(({ id }) => work.getTask(id));
    return nextTask(member.uid, work.getCachedTasks(), reachable, Date.now());
  });
  if (!next) return null;

  async function start(taskId: string): Promise<void> {
    if (!work.getTask(taskId)) await work.retryTask(taskId);
    await work.claim(taskId);
    navigate('Execution', { taskId });
  }

  return (
    <View style={styles.offer}>
      <Notice>{error}</Notice>
      <Button
        large
        label={`Next: ${next.reference}`}
        icon="play"
        busy={busy}
        onPress={() => run(() => start(next.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: 8, paddingBottom: 10 } });
