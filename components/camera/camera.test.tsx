import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { View } from 'react-native';
import { SettingsProvider } from '@/context/settings-context';
import { loadSettings } from '@/services/settings';
import { BarcodeCamera } from './barcode-camera';
import { CameraBlocked } from './camera-blocked';

let mockPermission;
const mockAsk = jest.fn(async () => mockPermission);
jest.mock('expo-camera', () => {
  const { View: Preview } = jest.requireActual('react-native');
  return {
    CameraView: (props) => <Preview testID="camera" {...props} />,
    useCameraPermissions: () => [mockPermission, mockAsk, mockAsk],
  };
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const camera = () => screen.getByTestId('camera');
const at = (x, y, side = 40) => ({ origin: { x, y }, size: { width: side, height: side } });

jest.useFakeTimers();

test('only codes inside the frame are read, and those whose place the phone does not give', () => {
  View.prototype.getBoundingClientRect = function () {
    const isFrame = this.props.testID === 'aiming-frame';
    return isFrame ? { left: 40, right: 320, top: 120, bottom: 400 } : { left: 0, top: 20 };
  };
  const onCode = jest.fn();
  render(<BarcodeCamera title="Scan" onCode={onCode} onClose={jest.fn()} />);
  fireEvent(camera(), 'cameraReady');
  for (const sighting of [
    { data: 'ABOVE', bounds: at(160, 70) },
    { data: 'BELOW', bounds: at(160, 370) },
    { data: 'BESIDE', bounds: at(0, 200) },
    { data: '10L721S1', raw: ']C110L7\x1d21S1', bounds: at(160, 90) },
    { data: 'NO-CORNERS', bounds: at(0, 0, 0) },
    { data: 'CODE-39' },
  ]) {
    fireEvent(camera(), 'barcodeScanned', sighting);
  }
  act(() => jest.advanceTimersByTime(1_000));
  expect(onCode.mock.calls.flat()).toEqual([']C110L7\x1d21S1', 'NO-CORNERS', 'CODE-39']);
});

test('the zoom is kept for the next time', async () => {
  render(<BarcodeCamera title="Scan" onCode={jest.fn()} onClose={jest.fn()} />, {
    wrapper: SettingsProvider,
  });
  const zoomIn = await screen.findByLabelText('Zoom in', {}, { timeout: 20_000 });
  await act(async () => fireEvent.press(zoomIn));
  expect([camera().props.zoom, (await loadSettings()).zoomed]).toEqual([0.15, true]);
});

test.each([
  [true, 'Allow camera', mockAsk],
  [false, 'Open settings', openSettings],
])('where the system can ask again is %s, the way out is %s', async (canAskAgain, label, call) => {
  mockPermission = { status: 'denied', granted: false, canAskAgain };
  render(<CameraBlocked reason="Camera access is off" />);
  await act(async () => fireEvent.press(screen.getByText(label)));
  expect(call).toHaveBeenCalledTimes(1);
});
