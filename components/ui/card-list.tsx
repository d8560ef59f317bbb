import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER } from '@/constants/layout';

// Without this, a card that arrives on top would stay out of sight.
const FROM_THE_TOP = { disabled: true };

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/**
 * A cell's size is reported some time after it is drawn. If the list has shrunk by then, FlashList looks up the
 * cell's old index and throws. So a report goes to the handler of the cell as it is shown now, or nowhere.
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const handler = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => void (handler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handler.current?.(event)} />;
}

/** A long list of cards, inside the gutter. */
export function CardList<Entry>(props: FlashListProps<Entry>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingTop: 8 }, gap: { height: 10 } });
