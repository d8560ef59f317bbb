import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { DEFAULT_SETTINGS, loadSettings, saveSettings, type Settings } from '@/services/settings';

interface SettingsValue {
  settings: Settings;
  /** Applies at once, and rejects if the choice could not be stored. */
  update(change: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsValue>({
  settings: DEFAULT_SETTINGS,
  update: () => Promise.reject(new Error('SettingsProvider is missing')),
});

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const [settings, setSettings] = useState<Settings | null>(null);
  // Two changes before the next render must both be kept.
  const changed = useRef<Settings>(null);
  useEffect(() => void loadSettings().then(setSettings), []);
  if (!settings) return null;

  const update = (change: Partial<Settings>): Promise<void> => {
    changed.current = { ...(changed.current ?? settings), ...change };
    setSettings(changed.current);
    return saveSettings(changed.current);
  };
  return <SettingsContext value={{ settings, update }}>{children}</SettingsContext>;
}

export function useSettings(): SettingsValue {
  return use(SettingsContext);
}
