import { useNavigation, useRoute } from '@react-navigation/native';
import { counted } from '@warehouse/core/text/words';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Badge } from '@/constants/labels';
import { COLUMN, GUTTER } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { useLostTasks, useSyncStatus } from '@/hooks/use-sync-status';
import type { LostTask, SyncStatus } from '@/services/work/work';
import { Icon } from './ui/icon';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

/** A change that is sent sooner than this never shows, so the screen does not jump on each confirmation. */
const SLOW_MS = 4_000;

function useHasLasted(condition: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && lasted;
}

function describe(status: SyncStatus, lost: readonly LostTask[], slow: boolean): Badge | null {
  const { online, waiting, refused, storageError } = status;
  const lostWords = lost.length === 1 ? `${lost[0]?.reference} is` : `${lost.length} tasks are`;
  const label = [
    !online && 'Offline',
    storageError !== null && 'Storage problem',
    lost.length > 0 && `${lostWords} no longer yours`,
    refused > 0 && `${counted(refused, 'change')} refused`,
    waiting > 0 && (!online || slow) && `${counted(waiting, 'change')} waiting`,
  ]
    .filter(Boolean)
    .join(' · ');
  if (storageError !== null || refused > 0 || lost.length > 0)
    return { label, icon: 'alert-circle', tone: 'bad' };
  if (!online) return { label, icon: 'cloud-offline', tone: 'caution' };
  return slow ? { label, icon: 'cloud-upload', tone: 'neutral' } : null;
}

/** One row that says when work is not reaching the server or a task was lost, and opens the details. */
export function SyncBanner(): ReactNode {
  const status = useSyncStatus();
  const colors = useColors();
  const navigation = useNavigation();
  const onDetails = useRoute().name === 'Sync';
  const badge = describe(status, useLostTasks(), useHasLasted(status.waiting > 0, SLOW_MS));
  if (!badge || onDetails) return null;
  const { label, icon, tone } = badge;
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor: colors[tone].tint }}>
      <Touchable onPress={() => navigation.navigate('Sync')} style={styles.row}>
        <Icon name={icon} size={18} ink={tone} />
        <Text variant="label" ink={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} ink={tone} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: GUTTER,
  },
  label: { flex: 1 },
});
