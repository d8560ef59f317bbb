import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/layout';

// Without this, a card that arrives on top would stay out of sight.
const FROM_THE_TOP = { disabled: true };

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A long list of cards, inside the gutter. */
export function CardList<Entry>(props: FlashListProps<Entry>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingTop: 8 }, gap: { height: 10 } });
