import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/context/theme-context';
import { BigCode } from './big-code';

/** The head of the card: the location, and on a put away the destination once the goods are in hand. */
export function Place({ view: { line, draft, codes } }: { view: LineView }): ReactNode {
  const styles = useStyles();
  const [destination] = draft.verified.item ? codes.destination : [];
  const code = destination ?? line.locationCode;
  return (
    <View style={styles.place}>
      {destination !== undefined && (
        <Text variant="overline" ink="accent">
          {draft.verified.destination ? '✓ Destination' : 'Take to'}
        </Text>
      )}
      {code ? (
        <BigCode code={code} inset={56} />
      ) : (
        <Pill tone="caution" icon="help-circle" label="No location" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    backgroundColor: colors.accent.tint,
  },
}));
