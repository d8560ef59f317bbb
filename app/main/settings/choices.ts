import { SCAN_MODES } from '@warehouse/core/model/line';
import type { Choice } from '@/components/ui/choice-sheet';
import { SCAN_MODE } from '@/constants/labels';
import type { Settings } from '@/services/settings';

export const SUFFIX_NAME: Record<Settings['suffix'], string> = {
  enter: 'Enter',
  tab: 'Tab',
  none: 'No suffix',
};

export const SUFFIXES: Choice<Settings['suffix']>[] = [
  { value: 'enter', label: SUFFIX_NAME.enter, icon: 'return-down-back', detail: 'What most scanners send' },
  {
    value: 'tab',
    label: SUFFIX_NAME.tab,
    icon: 'arrow-forward',
    detail: 'A change of focus also ends a scan, as Android needs',
  },
  { value: 'none', label: SUFFIX_NAME.none, icon: 'timer', detail: 'A short pause ends a scan' },
];

export const MODES: Choice<Settings['scanMode']>[] = SCAN_MODES.map((value) => {
  const { label, icon } = SCAN_MODE[value];
  return { value, label, icon };
});

export const APPEARANCES: Choice<Settings['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];
