import { CameraView, type CameraViewProps } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type AccessibilityRole } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK, FIXED } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { useSettings } from '@/context/settings-context';
import { ThemeContext } from '@/context/theme-context';
import { IconButton } from '../ui/button';
import { Layer } from '../ui/layer';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/**
 * Zoom is a share of the camera's range, which iOS spreads exponentially. These give about twice the size.
 * On the web, expo-camera takes 0 as "leave the zoom as it is".
 */
const ZOOM = { out: 0.0001, in: Platform.OS === 'android' ? 0.3 : 0.15 };

/** Sheets to show over the camera. iOS presents a modal over another only when it is rendered inside it. */
export const OverCamera = createContext<ReactNode>(null);

interface Props extends PropsWithChildren {
  title: string;
  /** The preview covers the whole stage. */
  camera?: CameraViewProps & { ref?: Ref<CameraView> };
  /** Leaves the header out, for a child that covers the stage. */
  bare?: boolean;
  /** The view that the preview covers. */
  ref?: Ref<View>;
  onClose(): void;
}

/** A full-screen viewfinder with a header, zoom and a torch. Its children fill the rest, in the dark theme. */
export function CameraStage({ title, camera, bare, ref, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { settings, update } = useSettings();
  const { zoomed } = settings;
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  return (
    <Layer
      aria-label="Camera"
      // On the web, a modal under a sheet would lose its role.
      accessibilityRole={'dialog' as AccessibilityRole}
      onRequestClose={onClose}
    >
      <ThemeContext value={DARK}>
        <StatusBar style="light" />
        <View ref={ref} style={[styles.stage, { paddingBottom: bottom }]}>
          <CameraView
            facing="back"
            {...camera}
            zoom={zoomed ? ZOOM.in : ZOOM.out}
            enableTorch={torch}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
          {!bare && (
            <View style={[styles.header, { paddingTop: top + 8 }]}>
              <IconButton label="Close camera" icon="close" kind="glass" onPress={onClose} />
              <Text variant="strong" role="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton
                label={zoomed ? 'Zoom out' : 'Zoom in'}
                icon="search"
                kind={zoomed ? 'filled' : 'glass'}
                // The zoom applies even if it cannot be stored.
                onPress={() => void update({ zoomed: !zoomed }).catch(() => {})}
              />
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
      {use(OverCamera)}
    </Layer>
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
