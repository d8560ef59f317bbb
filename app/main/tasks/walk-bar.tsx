import { useNavigation } from '@react-navigation/native';
import { counted } from '@warehouse/core/text/words';
import { MAX_WALK_SIZE } from '@warehouse/core/wire/walks';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useSignedIn } from '@/context/session-context';
import { useSettings } from '@/context/settings-context';
import { useAction } from '@/hooks/use-action';
import { startWalk } from '@/services/walks/start-walk';

const SIZES = Array.from({ length: MAX_WALK_SIZE }, (_, index) => index + 1);

function CartSize(): ReactNode {
  const { settings, update } = useSettings();
  const [open, setOpen] = useState(false);
  const { run, error } = useAction();
  return (
    <>
      <Button
        large
        label={`Cart of ${settings.cartSize}`}
        kind="tinted"
        tone="picking"
        style={styles.cart}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Orders on your cart" onClose={() => setOpen(false)}>
          <Notice>{error}</Notice>
          <View style={styles.sizes}>
            {SIZES.map((cartSize) => (
              <Button
                large
                key={cartSize}
                label={String(cartSize)}
                aria-label={counted(cartSize, 'order')}
                kind={cartSize === settings.cartSize ? 'filled' : 'tinted'}
                style={styles.size}
                onPress={() => run(() => update({ cartSize }).then(() => setOpen(false)))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Starts a walk, or goes back to the one that is under way. */
export function WalkBar({ underWay }: { underWay: boolean }): ReactNode {
  const session = useSignedIn();
  const { navigate } = useNavigation();
  const size = useSettings().settings.cartSize;
  const { run, busy, error } = useAction();
  // It is kept until a walk starts, so that a tap after a lost answer gets the tasks that were claimed then.
  const operationId = useRef<string | null>(null);

  async function start(): Promise<void> {
    operationId.current = operationId.current ?? session.work.newId();
    if (!underWay) await startWalk(session, { operationId: operationId.current, size });
    operationId.current = null;
    navigate('Execution', { walk: true });
  }

  const continues = underWay && !busy;
  return (
    <>
      <Notice>{error}</Notice>
      <View style={styles.row}>
        <Button
          large
          label={continues ? 'Continue walk' : 'Start walk'}
          icon="walk"
          tone="picking"
          busy={busy}
          style={styles.start}
          onPress={() => run(start)}
        />
        {!continues && <CartSize />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  start: { flex: 1 },
  cart: { paddingHorizontal: 16 },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  size: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
});
