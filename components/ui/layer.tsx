import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { LayerScanner } from '../scanner/layer-scanner';

/** What lies over a screen: a sheet or a camera. It holds focus, takes Back and Escape, and passes scans on. */
export function Layer({ children, ...props }: ModalProps): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent {...props}>
      <LayerScanner />
      {children}
    </Modal>
  );
}
