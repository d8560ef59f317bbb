import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { openCameraSettings } from '@/services/camera/access';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Says why the camera is off, with the way to turn it on. */
export function CameraBlocked({ reason }: { reason: string }): ReactNode {
  const { canAskAgain, request } = useCameraAccess();
  const [directions, setDirections] = useState<string | null>(null);
  return (
    <View style={styles.row}>
      <Icon name="videocam-off" ink="caution" />
      <Text variant="label" ink="caution" style={styles.reason}>
        {reason}
      </Text>
      <Button
        label={canAskAgain ? 'Allow camera' : 'Open settings'}
        kind="plain"
        style={styles.link}
        onPress={() => void (canAskAgain ? request() : openCameraSettings().then(setDirections))}
      />
      {directions !== null && (
        <Sheet title="Allow the camera" onClose={() => setDirections(null)}>
          <Text>{directions}</Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  reason: { flex: 1 },
  // The button reaches into the padding around the row, which leaves the line's card more room on a small phone.
  link: { paddingHorizontal: 4, minHeight: 44, marginTop: -4, marginBottom: -8 },
});
