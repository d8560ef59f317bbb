import type { LineStatus } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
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

export function SummaryTotals({ task }: { task: TaskDetail }): ReactNode {
  const styles = useStyles();
  const left = task.lineCount - task.finishedCount;
  const units = task.lines.reduce((sum, line) => sum + line.confirmedQty, 0);
  return (
    <Card style={styles.card}>
      <Animated.View entering={ZoomIn.duration(250)}>
        <IconDisc
          size={80}
          name={left > 0 ? 'hourglass' : 'checkmark-sharp'}
          tone={left > 0 ? 'caution' : 'good'}
        />
      </Animated.View>
      <Text variant="heading">{left > 0 ? `${counted(left, 'line')} to finish` : 'All lines finished'}</Text>
      <View style={styles.plate}>
        <Text variant="code" ink="accent" centered>
          {task.reference} · {counted(units, 'unit')}
        </Text>
      </View>
      <View style={styles.totals}>
        {TOTALS.map((status) => {
          const { label, tone } = LINE_STATUS[status];
          const total = task.lines.filter((line) => line.status === status).length;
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
