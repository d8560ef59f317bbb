import type { ReactNode } from 'react';
import type { OverlayProps } from '../execution/use-loop';
import { LabelCapture } from './label/label-capture';
import { LineCapture } from './line/line-capture';

/** Reads printed text into the current line: one value at a time, or a whole label. */
export function OcrCapture({
  mode,
  ...props
}: OverlayProps & { mode: 'ocr_single' | 'ocr_multi' }): ReactNode {
  return mode === 'ocr_single' ? <LineCapture {...props} /> : <LabelCapture {...props} />;
}
