import type { LabelRow } from '@warehouse/core/capture/label-rows';
import { differences } from '@warehouse/core/capture/marks';
import { DATE_ORDERS, type DateOrder } from '@warehouse/core/ocr/page/dates';
import type { Quad } from '@warehouse/core/ocr/types';
import { formatDay } from '@warehouse/core/text/times';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import type { Photo } from '@/services/ocr/ocr-engine';
import { MarkedCode } from './marked-code';
import { PhotoView } from './photo-view';
import { useContentWidth } from './use-content-width';

// What only the operator can settle. Accept waits for the answer.

function Question({
  title,
  photo,
  quad,
  children,
}: PropsWithChildren<{ title: string; photo: Photo; quad: Quad }>): ReactNode {
  const styles = useStyles();
  const width = useContentWidth();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <PhotoView alone photo={photo} around={[quad]} maxWidth={width / 2} maxHeight={40} />
      </View>
      <PillRow>{children}</PillRow>
    </Card>
  );
}

interface Props<Answer> {
  photo: Photo;
  onChoose(answer: Answer): void;
}

/** Asks how a date such as 03/04/28 is meant, by showing each day that it could be. */
export function DateQuestion({
  row: { reading },
  photo,
  onChoose,
}: Props<DateOrder> & { row: LabelRow }): ReactNode {
  const styles = useStyles();
  return (
    <Question title="Which expiry is meant?" photo={photo} quad={reading.quad}>
      {DATE_ORDERS.filter((order) => reading.orders?.[order]).map((order) => (
        <Touchable key={order} style={styles.choice} onPress={() => onChoose(order)}>
          <Text variant="strong" ink="accent">
            {formatDay(reading.orders![order]!)}
          </Text>
        </Touchable>
      ))}
    </Question>
  );
}

/** Asks which of several known codes is printed, where the picture cannot tell them apart. */
export function CodeQuestion({
  codes,
  quad,
  photo,
  onChoose,
}: Props<string> & { codes: string[]; quad: Quad }): ReactNode {
  const styles = useStyles();
  return (
    <Question title="Which does the label say?" photo={photo} quad={quad}>
      {codes.map((code, at) => (
        <Touchable
          key={code}
          aria-label={`It says ${code}`}
          style={styles.choice}
          onPress={() => onChoose(code)}
        >
          <MarkedCode
            text={code}
            marks={differences(code, codes[at === 0 ? 1 : 0]!)}
            tone="accent"
            style={styles.code}
          />
        </Touchable>
      ))}
    </Question>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 12, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TARGET.normal,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accent.tint,
  },
  code: { fontSize: 18 },
}));
