import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Badge } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { SyncStatus } from '@/services/work/work';

function describe({ online, waiting }: SyncStatus): Badge & { detail: string } {
  const saved = `${counted(waiting, 'change')} saved on this device`;
  if (!online) {
    const detail =
      waiting > 0
        ? `${saved} will be sent once the server can be reached. You can keep working.`
        : 'The server cannot be reached. You can work on tasks that are yours, or that you have opened.';
    return { label: 'Offline', icon: 'cloud-offline', tone: 'caution', detail };
  }
  if (waiting > 0) return { label: 'Sending', icon: 'cloud-upload', tone: 'accent', detail: `${saved}.` };
  return { label: 'Connected', icon: 'cloud-done', tone: 'good', detail: 'Nothing is waiting to be sent.' };
}

export function ConnectionCard(): ReactNode {
  const { work } = useSignedIn();
  const status = useSyncStatus();
  const { run, busy } = useAction();
  const { label, icon, tone, detail } = describe(status);
  return (
    <Card>
      <View role="status" style={styles.row}>
        <IconDisc name={icon} tone={tone} size={48} />
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" ink="quiet">
            {detail}
          </Text>
        </View>
      </View>
      <Notice>{status.storageError}</Notice>
      {!status.online && (
        <Button label="Try now" icon="refresh" kind="tinted" busy={busy} onPress={() => run(work.refresh)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
});
