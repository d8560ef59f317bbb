import { useNavigation } from '@react-navigation/native';
import type { Task } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TASK_TYPE } from '@/constants/labels';
import { linesBadge, otherBadges, statusBadge } from './task-badges';
import { Card } from './ui/card';
import { Icon } from './ui/icon';
import { Pill, PillRow } from './ui/pill';
import { ProgressBar } from './ui/progress-bar';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

function Progress({ task, height }: { task: Task; height?: number }): ReactNode {
  return (
    <ProgressBar
      label="Lines finished"
      tone={task.type}
      value={task.finishedCount / task.lineCount}
      height={height}
    />
  );
}

/** A task's line count, status, assignee and progress. */
export function TaskFacts({ task }: { task: Task }): ReactNode {
  return (
    <>
      <PillRow>
        {[linesBadge(task), statusBadge(task), ...otherBadges(task)].map((badge) => (
          <Pill key={badge.icon} {...badge} />
        ))}
      </PillRow>
      <Progress task={task} />
    </>
  );
}

interface Face {
  task: Task;
  /** Stands after the reference. */
  mark: ReactNode;
}

function FullCard({ task, mark }: Face): ReactNode {
  return (
    <Card>
      <PillRow>
        <Pill {...TASK_TYPE[task.type]} upper />
      </PillRow>
      <View style={styles.title}>
        <Text variant="heading" numberOfLines={2} style={styles.reference}>
          {task.reference}
        </Text>
        {mark ?? <Icon name="chevron-forward" ink="quiet" />}
      </View>
      <TaskFacts task={task} />
    </Card>
  );
}

function CompactCard({ task, mark }: Face): ReactNode {
  return (
    <Card style={styles.compact}>
      <View style={styles.title}>
        <Text variant="strong" numberOfLines={1} style={styles.reference}>
          {task.reference}
        </Text>
        <Pill {...TASK_TYPE[task.type]} />
        <Pill {...statusBadge(task)} />
        {mark}
      </View>
      <Text variant="small" ink="quiet" numberOfLines={1}>
        {linesBadge(task).label}
        {otherBadges(task).map(({ icon, tone, label }) => (
          <Text key={icon} variant="small" ink={tone === 'neutral' ? 'quiet' : tone}>{` · ${label}`}</Text>
        ))}
      </Text>
      <Progress task={task} height={3} />
    </Card>
  );
}

interface Props {
  task: Task;
  /** Two lines high, for a desk. */
  compact?: boolean;
  /** With it, a tap selects the task. */
  choice?: { chosen: boolean; onToggle(): void };
}

/** Opens the task's detail screen. */
export function TaskCard({ task, compact, choice }: Props): ReactNode {
  const { navigate } = useNavigation();
  const Content = compact ? CompactCard : FullCard;
  const mark = choice && (
    <Icon
      name={choice.chosen ? 'checkbox' : 'square-outline'}
      size={24}
      ink={choice.chosen ? 'accent' : 'quiet'}
    />
  );
  return (
    <Touchable
      role={choice ? 'checkbox' : 'button'}
      aria-checked={choice?.chosen}
      onPress={() => (choice ? choice.onToggle() : navigate('TaskDetail', { taskId: task.id }))}
    >
      <Content task={task} mark={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reference: { flex: 1 },
  compact: { paddingVertical: 7, paddingHorizontal: 12, marginHorizontal: 5, gap: 3 },
});
