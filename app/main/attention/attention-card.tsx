import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@warehouse/core/text/times';
import type { AttentionEntry, AttentionLine, Settlement } from '@warehouse/core/wire/attention';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EnteredValues } from '@/components/entered-values';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TASK_TYPE } from '@/constants/labels';
import { TARGET } from '@/constants/layout';
import { KINDS } from './kinds';
import type { Group } from './use-attention';

function Subject({ task, member }: AttentionEntry): ReactNode {
  const navigation = useNavigation();
  const taskId = task?.id;
  if (!task && !member) return null;
  const words = (
    <View style={styles.fill}>
      <Text variant="heading">{task?.reference ?? 'Unknown task'}</Text>
      <Text variant="small" ink="quiet">
        {[task && TASK_TYPE[task.type].label, task?.client, member?.displayName].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
  if (!taskId) return <View style={styles.row}>{words}</View>;
  return (
    <Touchable
      style={[styles.row, styles.target]}
      onPress={() => navigation.navigate('TaskDetail', { taskId })}
    >
      {words}
      <Icon name="chevron-forward" ink="quiet" />
    </Touchable>
  );
}

function Stock({ line }: { line: AttentionLine }): ReactNode {
  const { locationCode, destinationCode, halfCounted } = line;
  const facts = [
    locationCode && `${destinationCode ? 'from' : 'at'} ${locationCode}`,
    destinationCode && `to ${destinationCode}`,
    halfCounted && 'half counted',
  ];
  return (
    <View style={[styles.fill, styles.stock]}>
      <Text variant="code">
        {`${line.quantity} × `}
        <Text variant="code" ink="accent">
          {line.sku || 'unknown item'}
        </Text>
        <Text variant="small" ink="quiet">
          {` ${facts.filter(Boolean).join(', ')}`}
        </Text>
      </Text>
      <EnteredValues entered={line} />
    </View>
  );
}

interface Props {
  group: Group;
  /** The ids of the entries that the buttons leave alone. */
  unticked: ReadonlySet<string>;
  busy: boolean;
  onTick(id: string): void;
  onSettle(entries: Group, action: Settlement['action']): void;
}

export function AttentionCard({ group, unticked, busy, onTick, onSettle }: Props): ReactNode {
  const [first] = group;
  const { badge, apply, discard } = KINDS[first.kind];
  const [chosen, ...others] = group.filter(({ id }) => group.length === 1 || !unticked.has(id));
  const buttonFor = (action: Settlement['action']): { disabled: boolean; onPress(): void } => ({
    disabled: busy || !chosen,
    onPress: () => chosen && onSettle([chosen, ...others], action),
  });
  return (
    <Card testID="attention-card">
      <View style={[styles.row, styles.top]}>
        <Pill {...badge} upper />
        <Text variant="small" ink="quiet">
          {formatMoment(first.createdAt)}
        </Text>
      </View>
      <Subject {...first} />
      <Text>{first.kind === 'refused' ? `Not on the task. ${first.message}.` : first.message}</Text>
      {group.flatMap(({ id, lines }) =>
        lines.map((line) =>
          group.length === 1 ? (
            <View key={line.lineId} style={styles.row}>
              <Stock line={line} />
            </View>
          ) : (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={!unticked.has(id)}
              style={[styles.row, styles.target]}
              onPress={() => onTick(id)}
            >
              <Stock line={line} />
              <Icon name={unticked.has(id) ? 'square-outline' : 'checkbox'} size={26} ink="accent" />
            </Touchable>
          ),
        ),
      )}
      <View style={styles.row}>
        <Button
          label={discard}
          kind="tinted"
          tone={apply ? 'bad' : 'accent'}
          style={styles.fill}
          {...buttonFor('discard')}
        />
        {apply !== undefined && <Button label={apply} style={styles.fill} {...buttonFor('apply')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  top: { justifyContent: 'space-between', flexWrap: 'wrap' },
  target: { minHeight: TARGET.normal },
  fill: { flex: 1 },
  stock: { gap: 4 },
});
