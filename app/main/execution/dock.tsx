import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LINE_STATUS } from '@/constants/labels';
import { TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { useLine, useLoopActions } from './use-loop';

const MOST_DOTS = 12;

export function positionOf({ walk, line }: LineView): number {
  return walk.route.byId.get(line.id)!;
}

export function positionLabel(view: LineView): string {
  return `Line ${positionOf(view) + 1} of ${view.walk.lines.length}`;
}

function Position(): ReactNode {
  return (
    <Text variant="label" testID="line-position">
      {useLine(positionLabel)}
    </Text>
  );
}

function Bar(): ReactNode {
  const percent = useLine(({ walk: { tasks, lines } }) =>
    Math.round((100 * tasks.reduce((sum, task) => sum + task.finishedCount, 0)) / lines.length),
  );
  return <ProgressBar label="Lines finished" tone="good" height={8} value={percent / 100} />;
}

function Dots(): ReactNode {
  const colors = useColors();
  const dots = useLine(({ walk, line }) =>
    walk.lines.map((each) => (each === line ? 'current' : each.status)),
  );
  const colorOf = (dot: (typeof dots)[number]): string =>
    dot === 'pending' ? colors.outline : colors[dot === 'current' ? 'accent' : LINE_STATUS[dot].tone].vivid;
  return (
    <View style={styles.row}>
      {dots.map((dot, position) => (
        <View
          key={position}
          style={[styles.dot, dot === 'current' && styles.current, { backgroundColor: colorOf(dot) }]}
        />
      ))}
    </View>
  );
}

/** A dot for each line, or a bar on a long task. Dots are too small for gloves, so the whole dock opens a list. */
export function Dock(): ReactNode {
  const { open } = useLoopActions();
  const { isLong, finished } = useLine(({ walk, step }) => ({
    isLong: walk.lines.length > MOST_DOTS,
    finished: step === 'finished',
  }));
  return (
    <View style={styles.dock}>
      <Touchable onPress={() => open('lines')} style={styles.lines}>
        <View style={styles.row}>
          <Position />
          <Icon name="chevron-up" size={14} ink="quiet" />
        </View>
        {isLong ? <Bar /> : <Dots />}
      </Touchable>
      <Button
        label="Short/Exception"
        kind="tinted"
        tone="caution"
        disabled={finished}
        style={styles.exception}
        onPress={() => open('reason')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lines: { flex: 1, justifyContent: 'center', gap: 6, minHeight: TARGET.normal, paddingHorizontal: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { flexShrink: 1, width: 8, height: 8, borderRadius: 4 },
  current: { width: 22 },
  exception: { paddingHorizontal: 14 },
});
