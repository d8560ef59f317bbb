import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { unsureReading } from '@warehouse/core/capture/marks';
import { after, TRACKED, viewOf } from '@warehouse/core/capture/test/views';
import { tryInput } from '@warehouse/core/loop/loop';
import { quadAround } from '@warehouse/core/ocr/geometry';
import { readLabel } from '@warehouse/core/ocr/page/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import { Modal } from 'react-native';
import { engine } from '@/services/ocr/device-engine';
import { OcrCapture } from './ocr-capture';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return { CameraView: (props) => <View testID="camera" {...props} /> };
});
jest.mock('@/services/ocr/device-engine', () => ({
  engine: { load: async () => {}, tuneCamera() {}, shoot: jest.fn(), watch: jest.fn() },
}));
jest.mock('@warehouse/core/ocr/page/read-label');
jest.mock('@warehouse/core/ocr/read-line');
jest.useFakeTimers();

const quad = quadAround({ x: 200, y: 50 }, { x: 1, y: 0 }, { width: 300, height: 40 });
const DOUBTFUL = { ...unsureReading('KO1'), doubtful: [1], alternatives: ['K01'], quad };
const sure = (field, text) => ({ ...unsureReading(text), confident: true, field, sure: true, quad });

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const pause = () => act(async () => jest.advanceTimersByTime(500));
const pressBack = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

const newPhoto = () => ({ width: 400, height: 100, source: null, release: jest.fn() });
let holdStill;

/** Opens the camera on a line. Gives the line as it changes. */
async function openCamera(mode, view) {
  engine.watch.mockReturnValue({ next: () => new Promise((give) => (holdStill = give)), stop() {} });
  const props = {
    mode,
    view,
    onClose: jest.fn(),
    async send(input) {
      const outcome = tryInput(props.view, input);
      props.view = outcome.view;
      screen.rerender(<OcrCapture {...props} />);
      return outcome;
    },
  };
  render(<OcrCapture {...props} />);
  await act(async () => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  return props;
}

async function shoot(mode, view, reads) {
  const photo = newPhoto();
  engine.shoot.mockResolvedValue(photo);
  readLine.mockImplementation(reads.readLine);
  readLabel.mockImplementation(reads.readLabel);
  const props = await openCamera(mode, view);
  await press('Read text');
  return { props, photo };
}

const atSerials = () =>
  after(viewOf([{ locationCode: '' }], TRACKED), { type: 'scan', value: 'SKU-1', mode: 'camera' });

test('a doubtful character is marked, and one tap puts the other reading in its place', async () => {
  const { props, photo } = await shoot('ocr_single', atSerials(), { readLine: async () => DOUBTFUL });
  expect(screen.getByText('Check this')).toBeOnTheScreen();
  await press('Use K01');
  await pause();
  await press(/Accept/);
  expect(props.view.draft.serials).toEqual(['K01']);
  expect(screen.getByTestId('ocr-count')).toHaveTextContent('1 of 2');
  expect(photo.release).toHaveBeenCalledTimes(1);
});

test("a glove's second touch on the shutter accepts nothing", async () => {
  const { props } = await shoot('ocr_single', atSerials(), { readLine: async () => DOUBTFUL });
  await press(/Accept/);
  expect(props.view.draft.serials).toEqual([]);
});

test("Android's Back asks before it drops typed text, and closes the camera only after the review", async () => {
  const { props } = await shoot('ocr_single', atSerials(), { readLine: async () => DOUBTFUL });
  fireEvent.changeText(screen.getByLabelText('Recognised text'), 'K02');
  await pressBack();
  await press('Discard and retake');
  expect(props.onClose).not.toHaveBeenCalled();
  await pressBack();
  expect(props.onClose).toHaveBeenCalled();
});

test('a label goes in from a single modal, since iOS freezes when two close at once', async () => {
  const { props } = await shoot('ocr_multi', viewOf([{ locationCode: '' }]), {
    readLabel: async () => ({ items: [[sure('sku', 'SKU-1'), sure('quantity', '2')]], rest: [] }),
  });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await pause();
  await press(/Accept 2/);
  expect(props.view.draft).toMatchObject({ quantity: 2, verified: { item: true } });
  expect(props.onClose).toHaveBeenCalled();
});

test('a failed read says so, and releases its picture', async () => {
  const { photo } = await shoot('ocr_single', atSerials(), { readLine: () => Promise.reject(new Error()) });
  expect(screen.getByTestId('ocr-status')).toHaveTextContent(/The text reader failed/);
  expect(photo.release).toHaveBeenCalledTimes(1);
});

test('closing the camera in the middle of a read releases its picture', async () => {
  const { photo } = await shoot('ocr_single', atSerials(), { readLine: () => new Promise(() => {}) });
  screen.unmount();
  expect(photo.release).toHaveBeenCalledTimes(1);
});

test('serials join a list with no shutter, and Back asks before it drops them', async () => {
  const props = await openCamera('ocr_single', atSerials());
  for (const serial of ['KX771', 'KX771', 'KX772']) {
    const photo = newPhoto();
    readLine.mockResolvedValue(sure('serial', serial));
    await act(async () => holdStill(photo));
    expect(photo.release).toHaveBeenCalledTimes(1);
  }
  expect(props.view.draft.serials).toEqual([]);
  await pressBack();
  await press('Go back');
  await press('Accept 2');
  expect(props.view.draft.serials).toEqual(['KX771', 'KX772']);
});
