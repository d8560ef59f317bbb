import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useContentWidth } from './use-content-width';

const TICK_WIDTH = 56;
const END_WIDTH = 32;

/** The room for a row's content. */
export const useRowWidth = (): number => useContentWidth() - TICK_WIDTH - END_WIDTH;

interface Props extends PropsWithChildren {
  label: string;
  ticked: boolean;
  /** Without it, the tick cannot be changed. */
  onToggle: (() => void) | undefined;
  onOpen(): void;
}

/** A row of a review: a checkbox, and beside it what opens for editing. */
export function TickRow({ label, ticked, onToggle, onOpen, children }: Props): ReactNode {
  return (
    <View testID="label-row" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={label}
        disabled={!onToggle}
        style={styles.tick}
        onPress={() => onToggle?.()}
      >
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={28} ink={ticked ? 'accent' : 'quiet'} />
      </Touchable>
      <Touchable accessibilityHint="Opens it for editing" style={styles.value} onPress={() => onOpen()}>
        <View style={styles.words}>{children}</View>
        <View style={styles.end}>
          <Icon name="chevron-forward" ink="quiet" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: TICK_WIDTH },
  tick: { width: TICK_WIDTH, alignItems: 'center', justifyContent: 'center' },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  words: { flex: 1, gap: 2 },
  end: { width: END_WIDTH, alignItems: 'center' },
});
