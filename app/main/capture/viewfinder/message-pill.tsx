import type { Feedback } from '@warehouse/core/loop/outcome';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { DARK, FIXED } from '@/constants/colors';
import { GUTTER, RADIUS } from '@/constants/layout';

interface Props {
  prompt: string;
  feedback: Feedback | undefined;
  /** Of the engine's download, while there is one. */
  progress: number | null;
}

export function MessagePill({ prompt, feedback, progress }: Props): ReactNode {
  if (progress !== null) {
    return (
      <View style={[styles.pill, styles.loading]}>
        <Text variant="label" centered aria-hidden>
          Loading the text reader
        </Text>
        <ProgressBar label="Loading the text reader" value={progress} height={4} />
      </View>
    );
  }
  const wrong = feedback?.kind === 'wrong';
  return (
    <View
      role="status"
      aria-live="polite"
      testID="ocr-status"
      style={[styles.pill, feedback && { backgroundColor: DARK[wrong ? 'bad' : 'good'].fill }]}
    >
      {feedback && <Icon name={wrong ? 'alert-circle' : 'checkmark-circle'} />}
      <Text variant="strong" centered style={styles.words}>
        {feedback?.message ?? prompt}
      </Text>
    </View>
  );
}

/** The answer to a scan that arrives while a review covers the camera. */
export function ScanAnswer({ feedback, top }: { feedback: Feedback | undefined; top: number }): ReactNode {
  const [earlier] = useState(feedback);
  if (!feedback || feedback === earlier) return null;
  return (
    <View style={[styles.over, { top }]}>
      <MessagePill prompt="" feedback={feedback} progress={null} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: RADIUS.large,
    backgroundColor: FIXED.scrim,
  },
  loading: { flexDirection: 'column', alignItems: 'stretch', gap: 4, paddingHorizontal: 24 },
  over: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  words: { flexShrink: 1 },
});
