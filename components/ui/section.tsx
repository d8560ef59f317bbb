import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/context/theme-context';
import { Card } from './card';
import { Text } from './text';

interface Props extends PropsWithChildren {
  title?: string;
  /** For fields and text. Without it, the children are rows with hairlines between. */
  padded?: boolean;
}

export function Section({ title, padded, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="overline" ink="quiet" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      {padded ? (
        <Card style={styles.fields}>{children}</Card>
      ) : (
        <Card style={styles.rows}>
          {Children.toArray(children).map((row, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={styles.hairline} />}
              {row}
            </Fragment>
          ))}
        </Card>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: 8 },
  title: { paddingHorizontal: 4 },
  fields: { gap: 14 },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  hairline: { height: 1, backgroundColor: colors.hairline },
}));
