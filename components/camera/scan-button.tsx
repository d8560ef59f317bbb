import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSettings } from '@/context/settings-context';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { signal } from '@/services/feedback';
import { Button, IconButton } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { BarcodeCamera } from './barcode-camera';
import { CameraBlocked } from './camera-blocked';

interface Props {
  /** Makes it a button of its own, with these words. */
  label?: string;
  onCode(value: string): void;
}

/** Stands beside a field, and reads one barcode for it with the camera. */
export function ScanButton({ label, onCode }: Props): ReactNode {
  const { sound } = useSettings().settings;
  const { blocked, request } = useCameraAccess();
  const [shown, setShown] = useState<'camera' | 'refusal' | null>(null);
  // The camera can report another code before it closes.
  const taken = useRef(false);

  const open = async (): Promise<void> => {
    Keyboard.dismiss();
    taken.current = false;
    setShown((await request().catch(() => false)) ? 'camera' : 'refusal');
  };
  const close = (): void => setShown(null);
  const take = (value: string): void => {
    if (taken.current) return;
    taken.current = true;
    signal('right', sound);
    close();
    onCode(value);
  };
  const Opener = label ? Button : IconButton;
  return (
    <>
      <Opener
        label={label ?? 'Scan with the camera'}
        icon="camera"
        kind="tinted"
        onPress={() => void open()}
      />
      {shown === 'camera' && (
        <BarcodeCamera title={label ?? 'Scan a barcode'} onCode={take} onClose={close} />
      )}
      {shown === 'refusal' && (
        <Sheet title="No camera" onClose={close}>
          <CameraBlocked reason={blocked ?? 'The camera is not available'} />
          <Text>You can still type the code, or use a Bluetooth scanner.</Text>
        </Sheet>
      )}
    </>
  );
}
