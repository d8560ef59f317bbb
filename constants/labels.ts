import type Ionicons from '@expo/vector-icons/Ionicons';
import type { LineStatus, ScanMode } from '@warehouse/core/model/line';
import type { TaskStatus, TaskType } from '@warehouse/core/model/task';
import type { ToneName } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Badge {
  label: string;
  icon: IconName;
  tone: ToneName;
}

export const TASK_TYPE: Record<TaskType, Badge> = {
  receiving: { label: 'Receiving', icon: 'download', tone: 'receiving' },
  putaway: { label: 'Put away', icon: 'file-tray-stacked', tone: 'putaway' },
  count: { label: 'Count', icon: 'calculator', tone: 'count' },
  picking: { label: 'Picking', icon: 'cart', tone: 'picking' },
};

export const TASK_STATUS: Record<TaskStatus, Badge> = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
  open: { label: 'Open', icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { label: 'In progress', icon: 'play', tone: 'accent' },
  completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'good' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'bad' },
};

export const LINE_STATUS: Record<LineStatus, Badge> = {
  pending: { label: 'Pending', icon: 'ellipse-outline', tone: 'neutral' },
  done: { label: 'Done', icon: 'checkmark', tone: 'good' },
  short: { label: 'Short', icon: 'arrow-down', tone: 'caution' },
  over: { label: 'Over', icon: 'arrow-up', tone: 'caution' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward', tone: 'neutral' },
};

export const SCAN_MODE: Record<ScanMode, { label: string; short: string; icon: IconName }> = {
  camera: { label: 'Camera barcode', short: 'Camera', icon: 'camera' },
  bluetooth: { label: 'Bluetooth scanner', short: 'Scanner', icon: 'bluetooth' },
  ocr_single: { label: 'OCR single line', short: 'OCR', icon: 'text' },
  ocr_multi: { label: 'OCR multiple lines', short: 'OCR multi', icon: 'document-text' },
  manual: { label: 'Manual', short: 'Manual', icon: 'keypad' },
};
