import type { Feedback } from '@warehouse/core/loop/outcome';
import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { BENCH_WIDTH, COLUMN, GUTTER, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { RefusalNotice } from './refusal-notice';

/** A review can open by itself, under a finger that was on its way to another button. That touch must accept nothing. */
const UNSEEN_MS = 300;
const LESSER = { kind: 'tinted', tone: 'neutral' } as const;

/** Where a review leaves its answer to Back and Escape, which the camera under it receives. */
export const ReviewBack = createContext<Ref<() => void>>(null);

interface Props extends PropsWithChildren {
  title: string;
  /** Stands at the header's end. */
  badge: ReactNode;
  /** Why the line would not take it. Retake is then the main button. */
  refusal: Feedback | undefined;
  caution?: string;
  /** Retake then asks first. */
  edited: boolean;
  acceptLabel: string;
  /** Without it, there is nothing to accept. */
  onAccept: (() => void) | undefined;
  onRetake(): void;
}

/**
 * A sheet over the camera whose buttons stay above the keyboard. No stray touch or swipe closes it.
 * It is no modal, since Accept can close the camera too, and iOS freezes when two modals close at once.
 */
export function ReviewPanel(props: Props): ReactNode {
  const { title, badge, refusal, caution, edited, acceptLabel, onAccept, onRetake, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const [fresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, []);

  const retake = (): void => (edited ? setAsking(true) : onRetake());
  useImperativeHandle(use(ReviewBack), () => retake);
  return (
    <View role="group" aria-label="Review" style={[StyleSheet.absoluteFill, { bottom: -bottom }]}>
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
            {refusal ? <RefusalNotice refusal={refusal} /> : <Notice tone="caution">{caution}</Notice>}
            <View style={[styles.buttons, fresh && styles.deaf]}>
              <Button large label="Retake" {...(!refusal && LESSER)} onPress={retake} />
              <Button
                large
                label={acceptLabel}
                icon="checkmark"
                {...(refusal && LESSER)}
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
    </View>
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
