import { CodesInView } from '@warehouse/core/scan/codes-in-view';
import { useState, type ComponentType, type ReactNode } from 'react';
import { OverCamera } from '@/components/camera/camera-stage';
import { OcrCapture } from '../capture/ocr-capture';
import { CameraScan } from './camera-scan';
import type { SheetName } from './loop-store';
import type { CameraMode } from './mode-switch';
import { News } from './news/news';
import { BinFullSheet } from './sheets/bin-full-sheet';
import { CapturedSheet } from './sheets/captured-sheet';
import { CartSheet } from './sheets/cart-sheet';
import { ExceptionSheet } from './sheets/exception-sheet';
import { KeypadSheet } from './sheets/keypad-sheet';
import { LinesSheet } from './sheets/lines-sheet';
import { MenuSheet } from './sheets/menu-sheet';
import { QuestionSheet } from './sheets/question-sheet';
import { useLoop, useLoopActions, type OverlayProps } from './use-loop';

interface Props {
  camera: CameraMode | null;
  onCloseCamera(): void;
  onSummary(): void;
}

const SHEETS: Record<SheetName, ComponentType<OverlayProps & Pick<Props, 'onSummary'>>> = {
  reason: ExceptionSheet,
  keypad: KeypadSheet,
  binFull: BinFullSheet,
  captured: CapturedSheet,
  lines: LinesSheet,
  menu: MenuSheet,
  cart: CartSheet,
};

/** The whole loop, which changes with every input. Only what is open asks for it. */
function useOverlayProps(): Omit<OverlayProps, 'onClose'> {
  return useLoop(({ view, feedback, send }) => ({ view: view!, feedback, send }));
}

function OpenSheet({ name, onSummary }: { name: SheetName | null } & Pick<Props, 'onSummary'>): ReactNode {
  const props = useOverlayProps();
  const { open } = useLoopActions();
  const { question } = props.view.state;
  if (question) return <QuestionSheet key={question.kind} {...props} question={question} />;
  const Chosen = name && SHEETS[name];
  return Chosen && <Chosen {...props} onSummary={onSummary} onClose={() => open(null)} />;
}

function OpenOcr({ mode, onClose }: { mode: 'ocr_single' | 'ocr_multi'; onClose(): void }): ReactNode {
  return <OcrCapture {...useOverlayProps()} mode={mode} onClose={onClose} />;
}

/** What lies over the card: a camera, and over that one sheet. The camera stays open under the sheet. */
export function Overlays({ camera, onCloseCamera, onSummary }: Props): ReactNode {
  // It outlasts the camera, so that opening that again on the same carton counts nothing.
  const [inView] = useState(() => new CodesInView());
  const { sheet, asking, done } = useLoop((loop) => ({
    sheet: loop.sheet,
    asking: loop.view!.state.question !== null,
    done: loop.done,
  }));
  if (done) return null;
  const sheets = <News>{(sheet || asking) && <OpenSheet name={sheet} onSummary={onSummary} />}</News>;
  if (!camera) return sheets;
  return (
    <OverCamera value={sheets}>
      {camera === 'camera' ? (
        <CameraScan inView={inView} paused={sheet !== null || asking} onClose={onCloseCamera} />
      ) : (
        <OpenOcr mode={camera} onClose={onCloseCamera} />
      )}
    </OverCamera>
  );
}
