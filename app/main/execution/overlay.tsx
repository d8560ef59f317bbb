import type { ReactNode } from 'react';
import { OcrCapture } from '../capture/ocr-capture';
import { CameraScan } from './camera-scan';
import type { CameraMode } from './mode-switch';
import { CapturedSheet } from './sheets/captured-sheet';
import { ExceptionSheet } from './sheets/exception-sheet';
import { KeypadSheet } from './sheets/keypad-sheet';
import { LinesSheet } from './sheets/lines-sheet';
import { MenuSheet } from './sheets/menu-sheet';
import type { Loop } from './use-loop';

export type OverlayName = CameraMode | 'exception' | 'keypad' | 'captured' | 'lines' | 'menu';

interface Props {
  name: OverlayName;
  loop: Loop;
  onOpen(name: OverlayName | null): void;
  onSummary(): void;
}

/** The one camera or sheet that lies over the loop. */
export function Overlay({ name, loop, onOpen, onSummary }: Props): ReactNode {
  const props = { ...loop, onClose: () => onOpen(null) };
  switch (name) {
    case 'camera':
      return <CameraScan {...props} />;
    case 'ocr_single':
    case 'ocr_multi':
      return <OcrCapture {...props} mode={name} />;
    case 'exception':
      return <ExceptionSheet {...props} />;
    case 'keypad':
      return <KeypadSheet {...props} />;
    case 'captured':
      return <CapturedSheet {...props} />;
    case 'lines':
      return <LinesSheet {...props} />;
    case 'menu':
      return <MenuSheet {...props} onCaptured={() => onOpen('captured')} onSummary={onSummary} />;
  }
}
