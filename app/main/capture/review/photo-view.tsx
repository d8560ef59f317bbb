import { regionAround, type Region } from '@warehouse/core/capture/region';
import type { Quad } from '@warehouse/core/ocr/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FIXED, LIGHT, type ToneName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { Photo } from '@/services/ocr/ocr-engine';

/** Enough around the text to show a character that the reader cut off. */
const MARGIN = { x: 20, y: 6 };

interface Props {
  photo: Photo;
  /** The text to show. */
  around: readonly Quad[];
  width: number;
  maxHeight: number;
  boxes?: readonly { quad: Quad; tone: ToneName }[];
}

function place({ centre, angle, width, height }: Region, scale: number): ViewStyle {
  return {
    left: (centre.x - width / 2) * scale,
    top: (centre.y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${angle}rad` }],
  };
}

/** A part of the picture, enlarged and turned so that its text reads level. */
export function PhotoView({ photo, around, width, maxHeight, boxes = [] }: Props): ReactNode {
  const region = regionAround(around);
  const scale = Math.min((width - 2 * MARGIN.x) / region.width, (maxHeight - 2 * MARGIN.y) / region.height);
  const height = Math.min(maxHeight, Math.round(region.height * scale) + 2 * MARGIN.x);
  const pivot = { x: region.centre.x * scale, y: region.centre.y * scale };
  const whole: ViewStyle = {
    position: 'absolute',
    left: width / 2 - pivot.x,
    top: height / 2 - pivot.y,
    width: photo.width * scale,
    height: photo.height * scale,
    transformOrigin: [pivot.x, pivot.y, 0],
    transform: [{ rotate: `${-region.angle}rad` }],
  };
  return (
    <View role="img" aria-label="The picture that was read" style={[styles.window, { width, height }]}>
      <View style={whole}>
        <Image
          source={photo.source}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {boxes.map(({ quad, tone }, index) => (
          <View
            key={index}
            testID="text-box"
            // Labels are light in either theme.
            style={[
              styles.box,
              place(regionAround([quad]), scale),
              { borderColor: LIGHT[tone].vivid, backgroundColor: LIGHT[tone].tint },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: FIXED.black },
  box: { position: 'absolute', borderWidth: 1.5, borderRadius: 4 },
});
