import { useSettings } from '@/context/settings-context';
import { useAction } from '@/hooks/use-action';
import type { Settings } from '@/services/settings';

interface SettingChange {
  settings: Settings;
  change(choice: Partial<Settings>): void;
  error: string | null;
}

/** Changes a setting, and says so when the device could not store it. */
export function useSettingChange(): SettingChange {
  const { settings, update } = useSettings();
  const { run, error } = useAction();
  return {
    settings,
    change: (choice) => run(() => update(choice)),
    error: error === null ? null : 'This choice could not be stored, so it lasts only until the app closes.',
  };
}
