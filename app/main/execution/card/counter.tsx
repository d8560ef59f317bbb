import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text, type Ink } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { useLine, useLoopActions } from '../use-loop';

const expectedOf = ({ line }: LineView): number | null => line.expectedQty;

function Expected(): ReactNode {
  return (
    <Text variant="title" testID="expected">
      {useLine(expectedOf)}
    </Text>
  );
}

function All(): ReactNode {
  return <Text variant="strong" ink="accent" style={useStyles().all}>{`All ${useLine(expectedOf)}`}</Text>;
}

function countedOf({ line: { expectedQty }, draft: { quantity } }: LineView): { quantity: number; ink: Ink } {
  if (quantity === expectedQty) return { quantity, ink: 'good' };
  return { quantity, ink: quantity > (expectedQty ?? Infinity) ? 'caution' : 'text' };
}

function Counted(): ReactNode {
  const { quantity, ink } = useLine(countedOf);
  return (
    <Text variant="title" ink={ink} testID="counted">
      {quantity}
    </Text>
  );
}

function Stepper(): ReactNode {
  const { send } = useLoopActions();
  const serialTracked = useLine((view) => view.serialTracked);
  const round = { kind: 'tinted', size: TARGET.loop, repeats: true } as const;
  return (
    <View style={useStyles().buttons}>
      <IconButton
        {...round}
        label="One less"
        icon="remove"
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
        disabled={serialTracked}
        onPress={() => void send({ type: 'stepQuantity', by: 1 })}
      />
    </View>
  );
}

/** The strip of expected and counted, over the stepper and Confirm. */
export function Counter(): ReactNode {
  const styles = useStyles();
  const { send, open } = useLoopActions();
  const { blind, offersAll, serialTracked } = useLine(({ task, line, ...view }) => ({
    blind: line.expectedQty === null,
    offersAll: Boolean(line.expectedQty) && task.type !== 'count' && !view.serialTracked,
    serialTracked: view.serialTracked,
  }));
  return (
    <View style={styles.counter}>
      <View style={styles.strip}>
        {!blind && (
          <View accessible style={styles.cell}>
            <Text variant="overline" ink="neutral">
              Expected
            </Text>
            <Expected />
          </View>
        )}
        <Touchable
          onPress={() => open(serialTracked ? 'captured' : 'keypad')}
          style={[styles.cell, styles.counted]}
        >
          <Text variant="overline" ink="neutral">
            Counted
          </Text>
          <Counted />
        </Touchable>
        {offersAll && (
          <Touchable onPress={() => void send({ type: 'countAll' })} style={styles.cell}>
            <All />
          </Touchable>
        )}
      </View>
      <Stepper />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  counter: {
    flexGrow: 0.6,
    justifyContent: 'space-evenly',
    paddingHorizontal: 12,
    paddingVertical: 4,
    gap: 4,
  },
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
