import type { TaskDetail } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LINE_STATUS } from '@/constants/labels';
import { TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme-context';

const MOST_DOTS = 12;

/** A dot for each line, or a bar on a long task. Dots are too small for gloves, so the whole dock opens a list. */
export function Dock({
  task,
  index,
  onPress,
}: {
  task: TaskDetail;
  index: number;
  onPress(): void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.dock}>
      <View style={styles.row}>
        <Text variant="label" testID="line-position">{`Line ${index + 1} of ${task.lineCount}`}</Text>
        <Icon name="chevron-up" size={14} ink="quiet" />
      </View>
      {task.lineCount > MOST_DOTS ? (
        <ProgressBar
          label="Lines finished"
          tone="good"
          height={8}
          value={task.finishedCount / task.lineCount}
        />
      ) : (
        <View style={styles.row}>
          {task.lines.map(({ id, status }, position) => {
            const resting = status === 'pending' ? colors.outline : colors[LINE_STATUS[status].tone].vivid;
            const current = position === index;
            return (
              <View
                key={id}
                style={[
                  styles.dot,
                  current && styles.current,
                  { backgroundColor: current ? colors.accent.vivid : resting },
                ]}
              />
            );
          })}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'center', gap: 6, minHeight: TARGET.normal, paddingHorizontal: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { flexShrink: 1, width: 8, height: 8, borderRadius: 4 },
  current: { width: 22 },
});
