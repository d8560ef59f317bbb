import type { Offer } from '@warehouse/core/loop/inputs';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { useLoop, useLoopActions } from './use-loop';

const LABELS: Record<Offer, string> = {
  'add line': 'Add line',
  link: 'Link barcode',
  'read as GS1': 'Part of a label',
  'use as tote': 'Use as tote',
  'bin full': 'Bin full: use this one',
};

/** What can be done about a mismatch. It takes the place of its children until the next scan or tap. */
export function Offers({ children }: PropsWithChildren): ReactNode {
  const offers = useLoop(({ feedback }) => feedback?.offers);
  const { send } = useLoopActions();
  if (!offers) return children;
  return (
    <View style={styles.row}>
      {offers.map((offer) => (
        <Button
          key={offer}
          label={LABELS[offer]}
          kind="tinted"
          style={styles.offer}
          onPress={() => void send({ type: 'takeOffer', offer })}
        />
      ))}
      <IconButton
        label="Dismiss"
        icon="close"
        kind="tinted"
        tone="neutral"
        onPress={() => void send({ type: 'decline' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  offer: { flex: 1, paddingHorizontal: 8 },
});
