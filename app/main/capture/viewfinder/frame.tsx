import type { Size, View as OcrView } from '@warehouse/core/ocr/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { DARK, FIXED } from '@/constants/colors';
import { BENCH_WIDTH, GUTTER, RADIUS, TARGET } from '@/constants/layout';
import type { Photo } from '@/services/ocr/ocr-engine';

export type Subject = OcrView['subject'];

/** What the header and target take above the frame, and the message and shutter below it. */
const CHROME_HEIGHT = 148;
const LINE_ASPECT = 4;

export function frameSize(subject: Subject, preview: Size, { top, bottom }: EdgeInsets): Size {
  const width = Math.min(preview.width, BENCH_WIDTH) - 2 * GUTTER;
  const slim = width / LINE_ASPECT;
  const room = preview.height - 2 * (CHROME_HEIGHT + Math.max(top, bottom));
  const [least, most] = subject === 'line' ? [TARGET.loop, slim] : [slim, 1.4 * width];
  return { width, height: Math.max(least, Math.min(room, most)) };
}

interface Props {
  size: Size;
  preview: Size;
  /** Holds still in the frame while it is read, so the operator can lower the phone. */
  photo: Photo | undefined;
  wrong: boolean;
}

/** A window in the middle of the preview, with all around it dimmed. */
export function Frame({ size, preview, photo, wrong }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { bottom: -bottom }]}>
      <View
        testID="ocr-frame"
        style={[styles.window, size, { marginBottom: (preview.height - size.height) / 2 }]}
      >
        {photo && (
          <Image source={photo.source} accessibilityLabel="" cachePolicy="none" style={styles.fill} />
        )}
        <View style={[styles.fill, styles.edge, wrong && styles.wrong]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  window: { borderRadius: RADIUS.large, boxShadow: `0 0 0 2000px ${FIXED.scrim}` },
  fill: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.large },
  edge: { borderWidth: 3, borderColor: FIXED.white },
  wrong: { borderColor: DARK.bad.vivid },
});
