import { grownInside, regionAround, type Region } from '@warehouse/core/capture/region';
import type { Quad } from '@warehouse/core/ocr/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LIGHT, type ToneName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import type { Photo } from '@/services/ocr/ocr-engine';

/** Enough around the text to show a character that the reader cut off. */
const MARGIN = { x: 20, y: 6 };

interface Props {
  photo: Photo;
  /** The text to show. */
  around: readonly Quad[];
  maxWidth: number;
  maxHeight: number;
  /** Leaves out the text beside it, which could be taken for the value. */
  alone?: boolean;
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
export function PhotoView({ photo, around, maxWidth, maxHeight, alone, boxes = [] }: Props): ReactNode {
  const styles = useStyles();
  const text = regionAround(around);
  const scale = Math.min(
    (maxWidth - 2 * MARGIN.x) / text.width,
    (maxHeight - 2 * MARGIN.y) / text.height,
    boxes.length > 0 ? (1.5 * maxWidth) / photo.width : Infinity,
  );
  const margins = (2 * MARGIN.x) / scale;
  const wanted = {
    width: alone ? text.width + margins / 2 : maxWidth / scale,
    height: Math.min(maxHeight / scale, text.height + margins),
  };
  const region = grownInside(text, wanted, photo);
  const [width, height] = [region.width * scale, region.height * scale];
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
    <View
      role="img"
      aria-label="The picture that was read"
      style={[styles.window, !alone && styles.centred, { width, height }]}
    >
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

const useStyles = themedStyles((colors) => ({
  centred: { alignSelf: 'center' },
  window: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  box: { position: 'absolute', borderWidth: 1.5, borderRadius: 4 },
}));
