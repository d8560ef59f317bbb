import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RADIUS } from '@/constants/layout';
import { useDebounced } from '@/hooks/use-debounced';
import { useLine } from '../use-loop';
import { Counter } from './counter';
import { FinishedCover } from './finished-cover';
import { Goods } from './goods';
import { LockCover } from './lock-cover';
import { Place } from './place';
import { Shares } from './shares';

function Progress(): ReactNode {
  const share = useLine(({ line, draft }) =>
    line.expectedQty === null ? null : draft.quantity / line.expectedQty,
  );
  if (share === null) return null;
  return <ProgressBar label="Counted" height={4} tone={share > 1 ? 'caution' : 'good'} value={share} />;
}

/** Both sides stay mounted, so that locking and unlocking only swap which one shows. */
function Lockable({ cover, children }: PropsWithChildren<{ cover: ReactNode }>): ReactNode {
  const locked = useLine(({ step }) => step === 'location');
  // `inert` keeps a keyboard out from under the lock. It restyles the whole card, so the answer is drawn first.
  const inert = useDebounced(locked ? 'locked' : 'open') === 'locked';
  return (
    <>
      <View aria-hidden={locked} {...{ inert }} style={styles.face}>
        {children}
      </View>
      <View testID={locked ? 'lock' : undefined} style={locked ? StyleSheet.absoluteFill : styles.gone}>
        {cover}
      </View>
    </>
  );
}

/** Each part selects only what it shows, so a scan redraws only what it changed. */
export function LineCard(): ReactNode {
  const finished = useLine(({ step }) => step === 'finished');
  return (
    <Card testID="line-card" style={styles.card}>
      {finished ? (
        <FinishedCover />
      ) : (
        <Lockable cover={<LockCover />}>
          {/* Only the upper part scrolls, so that Confirm stays in view however little room the card has. */}
          <ScrollView
            tabIndex={0}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <Place />
            <View style={styles.goods}>
              <Goods />
              <Shares />
            </View>
          </ScrollView>
          <Counter />
          <Progress />
        </Lockable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, gap: 0, borderRadius: RADIUS.large, overflow: 'hidden' },
  face: { flex: 1, justifyContent: 'flex-end' },
  gone: { display: 'none' },
  grow: { flexGrow: 1 },
  goods: { flexGrow: 0.4, justifyContent: 'flex-end', paddingHorizontal: 12, paddingTop: 4, gap: 4 },
});
