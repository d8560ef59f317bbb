import { nextLine } from '@warehouse/core/loop/other-lines';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeConflict } from '@/components/line-row';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { LINE_STATUS } from '@/constants/labels';
import { useLine, useLoopActions, useLoopStore } from '../use-loop';

export function FinishedCover(): ReactNode {
  const line = useLine((view) => view.line);
  const isLast = useLine((view) => !nextLine(view));
  const store = useLoopStore();
  const { send } = useLoopActions();
  const { label, tone } = LINE_STATUS[line.status];
  const conflict = line.conflicts.at(-1);
  return (
    <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.cover}>
      <IconDisc name="checkmark-sharp" tone={tone} size={64} />
      <Text variant="heading" centered>
        {`${label}: ${line.confirmedQty}${line.expectedQty === null ? '' : ` of ${line.expectedQty}`}`}
      </Text>
      <Text variant="code" ink="accent" centered>
        {[line.locationCode, line.sku].filter(Boolean).join(' · ')}
      </Text>
      {line.exceptionReason !== null && (
        <Text ink="caution" centered>
          {line.exceptionReason}
        </Text>
      )}
      {conflict && (
        <View style={styles.wide}>
          <Notice tone="caution">{describeConflict(conflict)}</Notice>
        </View>
      )}
      <View style={styles.actions}>
        <Button label="Edit" icon="pencil" kind="tinted" onPress={() => void send({ type: 'edit' })} />
        {isLast && <Button label="To the Summary" onPress={() => store.setState({ done: true })} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  wide: { alignSelf: 'stretch' },
});
