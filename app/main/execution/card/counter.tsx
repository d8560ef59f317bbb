import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text, type Ink } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import type { Send } from '../use-loop';

function Figure({ label, value, ink }: { label: string; value: number; ink?: Ink }): ReactNode {
  return (
    <>
      <Text variant="overline" ink="neutral">
        {label}
      </Text>
      <Text variant="title" ink={ink} testID={label.toLowerCase()}>
        {value}
      </Text>
    </>
  );
}

function Stepper({
  canLower,
  canRaise,
  send,
}: {
  canLower: boolean;
  canRaise: boolean;
  send: Send;
}): ReactNode {
  const round = { kind: 'tinted', size: TARGET.loop } as const;
  return (
    <View style={useStyles().buttons}>
      <IconButton
        {...round}
        label="One less"
        icon="remove"
        disabled={!canLower}
        onPress={() => void send({ type: 'stepQuantity', by: -1 })}
      />
      <IconButton
        label="Confirm"
        icon="checkmark-sharp"
        kind="filled"
        tone="good"
        size={76}
        onPress={() => void send({ type: 'confirm' })}
      />
      <IconButton
        {...round}
        label="One more"
        icon="add"
        disabled={!canRaise}
        onPress={() => void send({ type: 'stepQuantity', by: 1 })}
      />
    </View>
  );
}

/** The strip of expected and counted, over the stepper and Confirm. */
export function Counter({
  view,
  send,
  onNumber,
}: {
  view: LineView;
  send: Send;
  onNumber(): void;
}): ReactNode {
  const styles = useStyles();
  const { serialTracked } = view;
  const { expectedQty } = view.line;
  const { quantity } = view.draft;
  const offersAll = expectedQty !== null && view.task.type !== 'count' && !serialTracked;
  const ink = quantity === expectedQty ? 'good' : quantity > (expectedQty ?? Infinity) ? 'caution' : 'text';
  return (
    <>
      <View style={styles.strip}>
        {expectedQty !== null && (
          <View accessible style={styles.cell}>
            <Figure label="Expected" value={expectedQty} />
          </View>
        )}
        <Touchable onPress={onNumber} style={[styles.cell, styles.counted]}>
          <Figure label="Counted" value={quantity} ink={ink} />
        </Touchable>
        {offersAll && (
          <Touchable
            onPress={() => void send({ type: 'setQuantity', quantity: expectedQty })}
            style={styles.cell}
          >
            <Text variant="strong" ink="accent" style={styles.all}>{`All ${expectedQty}`}</Text>
          </Touchable>
        )}
      </View>
      <Stepper canLower={!serialTracked && quantity > 0} canRaise={!serialTracked} send={send} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.neutral.tint },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: TARGET.loop },
  counted: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  all: { fontSize: 18 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
}));
