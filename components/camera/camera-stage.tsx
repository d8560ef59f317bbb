import { CameraView, type CameraViewProps } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Modal, StyleSheet, View, type AccessibilityRole } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK, FIXED } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { ThemeContext } from '@/context/theme-context';
import { IconButton } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props extends PropsWithChildren {
  title: string;
  /** The preview covers the whole stage. */
  camera?: CameraViewProps & { ref?: Ref<CameraView> };
  /** Leaves the header out, for a child that covers the stage. */
  bare?: boolean;
  onClose(): void;
}

/** A full-screen viewfinder with a header and a torch. Its children fill the rest, in the dark theme. */
export function CameraStage({ title, camera, bare, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Camera"
      // On the web, a modal under a sheet would lose its role.
      accessibilityRole={'dialog' as AccessibilityRole}
      onRequestClose={onClose}
    >
      <ThemeContext value={DARK}>
        <StatusBar style="light" />
        <View style={[styles.stage, { paddingBottom: bottom }]}>
          <CameraView
            facing="back"
            {...camera}
            enableTorch={torch}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
          {!bare && (
            <View style={[styles.header, { paddingTop: top + 8 }]}>
              <IconButton label="Close camera" icon="close" kind="glass" onPress={onClose} />
              <Text variant="strong" role="heading" centered style={styles.fill}>
                {title}
              </Text>
              <IconButton
                label={torch ? 'Turn torch off' : 'Turn torch on'}
                icon={torch ? 'flash' : 'flash-outline'}
                kind={torch ? 'filled' : 'glass'}
                onPress={() => setTorch(!torch)}
              />
            </View>
          )}
          {failed && (
            <Notice>
              The camera did not start. Close other apps that use it, or use another input mode.
            </Notice>
          )}
          <View style={styles.fill}>{children}</View>
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: FIXED.black },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    backgroundColor: FIXED.scrim,
  },
  fill: { flex: 1 },
});
