import type { Feedback } from '@warehouse/core/loop/outcome';
import type { ScanMode } from '@warehouse/core/model/line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Badge } from '@/constants/labels';
import { RADIUS, TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { promptFor } from './prompt';
import { useLoop } from './use-loop';

const LOOKS: Record<Feedback['kind'], Omit<Badge, 'label'>> = {
  right: { icon: 'checkmark-circle', tone: 'good' },
  finished: { icon: 'checkmark-done-circle', tone: 'good' },
  wrong: { icon: 'close-circle', tone: 'bad' },
  ask: { icon: 'help-circle', tone: 'caution' },
  note: { icon: 'information-circle', tone: 'neutral' },
};

/** The answer to the last input while it is fresh, and else what to do next. */
export function StatusStrip({ mode }: { mode: ScanMode }): ReactNode {
  const { feedback, words } = useLoop((loop) => ({
    feedback: loop.feedback,
    words: loop.feedback?.message ?? promptFor(loop.view!, mode),
  }));
  const colors = useColors();
  const look = feedback && LOOKS[feedback.kind];
  const ink = look ? 'white' : 'accent';
  return (
    <View
      role="status"
      aria-live="polite"
      testID="loop-status"
      style={[styles.strip, { backgroundColor: look ? colors[look.tone].fill : colors.accent.tint }]}
    >
      <Icon name={look?.icon ?? 'barcode-outline'} size={24} ink={ink} />
      <View style={styles.words}>
        <Text variant="strong" ink={ink} numberOfLines={3}>
          {words}
        </Text>
        {feedback?.detail !== undefined && (
          <Text variant="label" ink={ink} numberOfLines={2}>
            {feedback.detail}
          </Text>
        )}
        {feedback?.mismatch &&
          [`Expected ${feedback.mismatch.expected}`, `Scanned  ${feedback.mismatch.scanned}`].map((text) => (
            <Text key={text} variant="code" ink={ink} numberOfLines={2} style={styles.code}>
              {text}
            </Text>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TARGET.loop,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
  code: { fontSize: 13, lineHeight: 16 },
});
