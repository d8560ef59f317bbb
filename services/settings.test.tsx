import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS, loadSettings } from './settings';

test('settings that release 0.1 stored open whole', async () => {
  const stored = { appearance: 'dark', scanMode: 'bluetooth', suffix: 'tab', sound: false };
  await AsyncStorage.setItem('settings.v1', JSON.stringify(stored));
  expect(await loadSettings()).toEqual({ ...DEFAULT_SETTINGS, ...stored });
});
