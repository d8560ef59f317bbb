import type { LineView } from '@warehouse/core/loop/line-view';
import { isFinished, type LineStatus } from '@warehouse/core/model/line';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LINE_STATUS } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';

const TOTALS: LineStatus[] = ['done', 'short', 'over'];

export function SummaryTotals({ view, unconfirmed }: { view: LineView; unconfirmed: number }): ReactNode {
  const styles = useStyles();
  const { lines, tasks } = view.walk;
  const left = lines.filter((line) => !isFinished(line)).length;
  const settled = left + unconfirmed === 0;
  const toDo =
    left > 0 ? `${counted(left, 'line')} to finish` : `${counted(unconfirmed, 'correction')} to confirm`;
  const units = lines.reduce((sum, line) => sum + line.confirmedQty, 0);
  return (
    <Card style={styles.card}>
      <Animated.View entering={ZoomIn.duration(250)}>
        <IconDisc
          size={80}
          name={settled ? 'checkmark-sharp' : 'hourglass'}
          tone={settled ? 'good' : 'caution'}
        />
      </Animated.View>
      <Text variant="heading">{settled ? 'All lines finished' : toDo}</Text>
      <View style={styles.plate}>
        <Text variant="code" ink="accent" centered>
          {view.slot === null ? view.task.reference : counted(tasks.length, 'order')} ·{' '}
          {counted(units, 'unit')}
        </Text>
      </View>
      <View style={styles.totals}>
        {TOTALS.map((status) => {
          const { label, tone } = LINE_STATUS[status];
          const total = lines.filter((line) => line.status === status).length;
          return (
            <View key={status} accessible style={styles.total}>
              <Text variant="title" ink={total > 0 ? tone : 'quiet'} testID={`total-${status}`}>
                {total}
              </Text>
              <Text variant="overline" ink="quiet">
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { alignItems: 'center', borderRadius: RADIUS.large },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accent.tint,
  },
  totals: { flexDirection: 'row', alignSelf: 'stretch', paddingTop: 6 },
  total: { flex: 1, alignItems: 'center' },
}));
