import { SCAN_MODES, type ScanMode } from '@warehouse/core/model/line';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/ui/segmented';
import { SCAN_MODE } from '@/constants/labels';

export type CameraMode = Exclude<ScanMode, 'bluetooth' | 'manual'>;

export function usesCamera(mode: ScanMode): mode is CameraMode {
  return mode !== 'bluetooth' && mode !== 'manual';
}

interface Props {
  mode: ScanMode;
  cameraBlocked: boolean;
  onChange(mode: ScanMode): void;
}

export function ModeSwitch({ mode, cameraBlocked, onChange }: Props): ReactNode {
  const options = SCAN_MODES.map((value) => ({
    ...SCAN_MODE[value],
    value,
    disabled: cameraBlocked && usesCamera(value),
  }));
  return <Segmented label="Input mode" options={options} value={mode} onChange={onChange} />;
}
