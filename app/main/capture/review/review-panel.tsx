import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { BENCH_WIDTH, COLUMN, GUTTER, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';

/** Accept appears where the shutter was, and a glove's second touch must not accept a read unseen. */
const DOUBLE_TAP_MS = 300;

interface Props extends PropsWithChildren {
  title: string;
  /** Stands at the header's end. */
  badge: ReactNode;
  /** Stays in view over the buttons. */
  notice?: ReactNode;
  /** Retake then asks first. */
  edited: boolean;
  acceptLabel: string;
  /** Without it, there is nothing to accept. */
  onAccept: (() => void) | undefined;
  onRetake(): void;
}

/** A sheet over the camera whose buttons stay above the keyboard. No stray touch or swipe closes it. */
export function ReviewPanel(props: Props): ReactNode {
  const { title, badge, notice, edited, acceptLabel, onAccept, onRetake, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const [fresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const retake = (): void => (edited ? setAsking(true) : onRetake());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Review"
      onRequestClose={retake}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + 8 }]}>
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {badge}
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {notice}
            <View style={[styles.buttons, fresh && styles.deaf]}>
              <Button large label="Retake" kind="tinted" tone="neutral" onPress={retake} />
              <Button
                large
                label={acceptLabel}
                icon="checkmark"
                disabled={!onAccept}
                style={styles.accept}
                onPress={onAccept}
              />
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
      {asking && (
        <ConfirmSheet
          title="Discard your changes?"
          message="A new picture replaces this one, and what you changed."
          action="Discard and retake"
          onConfirm={onRetake}
          onClose={() => setAsking(false)}
        />
      )}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: FIXED.scrim },
  panel: {
    ...COLUMN,
    maxWidth: BENCH_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.ground,
    borderColor: colors.outline,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    padding: GUTTER,
    paddingBottom: 12,
  },
  content: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 10 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    gap: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  buttons: { flexDirection: 'row', gap: 10 },
  deaf: { pointerEvents: 'none' },
  accept: { flex: 1 },
}));
