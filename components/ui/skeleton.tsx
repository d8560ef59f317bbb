import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/context/theme-context';
import { Card } from './card';

/** Stands in for a list of cards while it loads. */
export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.list}>
      {[1, 2, 3].map((key) => (
        <Card key={key}>
          <View style={[styles.bar, { width: '30%' }]} />
          <View style={[styles.bar, { width: '60%', height: 24 }]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 12 },
  bar: { height: 16, borderRadius: 8, backgroundColor: colors.hairline },
}));
