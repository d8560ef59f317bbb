import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { makeItem, makeTask } from '@/core/test/fixtures';
import { createMemoryServer, members, PASSWORD, SERVER_URL } from '@/services/api/test/memory-server';
import { secretStore } from '@/services/session/secret-store';
import { storeSignIn } from '@/services/session/test/stored-sign-in';
import { DEFAULT_SETTINGS, saveSettings } from '@/services/settings';
import { App } from './app';

let mockPermission;
jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const check = async () => mockPermission;
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [mockPermission, check, check],
  };
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const PATIENT = { timeout: 20_000 };
const see = (text) => screen.findByText(text, {}, PATIENT);
const until = (check) => waitFor(check, PATIENT);

async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name }, PATIENT);
  await act(async () => fireEvent.press(target));
}

/** Types as a paired scanner does, then ends with the event that its suffix causes. */
async function scan(text, ending = 'submitEditing') {
  const field = screen.getByLabelText('Code');
  await act(async () => {
    for (let length = 1; length <= text.length; length++) {
      fireEvent(field, 'change', { nativeEvent: { text: text.slice(0, length) }, timeStamp: length });
    }
    fireEvent(field, ending, { nativeEvent: {}, timeStamp: text.length });
  });
}

async function openLoop(server) {
  render(<App createApi={server.createApi} />);
  await press(/SO-1001/);
  await press(/^(Start|Continue)$/);
  await screen.findByTestId('line-card', {}, PATIENT);
}

async function start(task, settings = {}) {
  const server = createMemoryServer([task]);
  await storeSignIn(server);
  await saveSettings({ ...DEFAULT_SETTINGS, ...settings });
  await openLoop(server);
  return server;
}

beforeEach(() => {
  mockPermission = { status: 'granted', granted: true };
});

test('Sign in asks for the server, and keeps the token in the keychain', async () => {
  await secretStore.clear();
  render(<App createApi={createMemoryServer().createApi} />);
  fireEvent.changeText(await screen.findByLabelText('Server address', {}, PATIENT), SERVER_URL);
  fireEvent.changeText(screen.getByLabelText('Email'), members.operator.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
  await see('No tasks yet');
  expect(await secretStore.read()).toContain(SERVER_URL);
});

test('a scanner picks an order, with a mismatch and a short line', async () => {
  const server = await start(makeTask([{}, { expectedQty: 5 }]));
  for (const code of ['A1-B1', 'SKU-9']) await scan(code);
  await see('Expected SKU-1');
  expect(notificationAsync).toHaveBeenLastCalledWith('error');

  for (const code of ['SKU-1', 'SKU-1', 'A1-B2', 'SKU-2']) await scan(code);
  await press('One more');
  await press('Confirm');
  await press(/Damaged/);
  await press('Complete');
  await until(() => expect(server.task('task').status).toBe('completed'));
  expect(server.task('task').lines).toMatchObject([
    { status: 'done', confirmedQty: 2 },
    { status: 'short', confirmedQty: 2, exceptionReason: 'damaged' },
  ]);
});

test('offline work and a half-counted line survive a restart', async () => {
  const server = await start(makeTask([{}, {}]));
  server.offline = true;
  for (const code of ['A1-B1', 'SKU-1', 'SKU-1', 'A1-B2', 'SKU-2']) await scan(code);
  screen.unmount();

  await openLoop(server);
  expect(screen.getByTestId('line-position')).toHaveTextContent('Line 2 of 2');
  expect(screen.getByTestId('counted')).toHaveTextContent('1');
  server.offline = false;
  await until(() => expect(server.applied.map(({ kind }) => kind)).toEqual(['claim', 'confirm']));
});

test("Android's Tab, which only moves focus, ends a scan", async () => {
  await start(makeTask([{}]), { suffix: 'tab' });
  await scan('A1-B1', 'blur');
  expect(screen.queryByTestId('lock')).toBeNull();
});

test("the camera reads GS1 data from Android's raw value, and counts a held code once", async () => {
  const items = [makeItem('SKU-1', { serialTracked: true, barcodes: ['4006381333931'] })];
  const server = await start(makeTask([{ expectedQty: 1, locationCode: '' }], { items }));
  await press('Open camera');
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  const raw = '010400638133393110L7\x1d21S1';
  for (let sighting = 0; sighting < 3; sighting++) {
    await act(async () =>
      fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { raw, data: raw.replace('\x1d', '') }),
    );
  }
  await until(() => expect(screen.getByTestId('camera-count')).toHaveTextContent('1 / 1'));
  await act(async () => fireEvent.press(screen.getByText('Confirm')));
  await until(() =>
    expect(server.task('task').lines).toMatchObject([{ serials: ['S1'], capturedText: ['lot:L7'] }]),
  );
});

test('with the camera denied, its modes are off, a link opens settings, and typing works', async () => {
  mockPermission = { status: 'denied', granted: false };
  await start(makeTask([{}]));
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await scan('a1-b1');
  await see('Location verified');
});
