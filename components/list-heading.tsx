import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './ui/text';

/** Names a group of cards in a list. */
export function ListHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" ink="quiet" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4, paddingTop: 6 } });
