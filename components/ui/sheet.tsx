import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED } from '@/constants/colors';
import { BENCH_WIDTH, COLUMN, GUTTER, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { IconButton } from './button';
import { blockSecondTap } from './double-tap';
import { Layer } from './layer';
import { Text } from './text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

const RISE = { duration: 160 };

/** The library's own background calls itself a slider to screen readers. */
function Background({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer transparent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(tap) => {
            blockSecondTap(tap);
            onClose();
          }}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.column}>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              enableOverDrag={false}
              overDragResistanceFactor={0}
              animationConfigs={RISE}
              topInset={top + GUTTER}
              handleComponent={null}
              backgroundComponent={Background}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>
                  <View style={styles.header}>
                    <Text variant="heading" role="heading" style={styles.title}>
                      {title}
                    </Text>
                    <IconButton label="Close" icon="close" kind="tinted" tone="neutral" onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: FIXED.scrim },
  column: { ...COLUMN, flex: 1, maxWidth: BENCH_WIDTH, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.ground,
    borderColor: colors.outline,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  content: { padding: GUTTER, gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
}));
