import TextRecognition from '@react-native-ml-kit/text-recognition';
import { readLabel } from '@warehouse/core/ocr/page/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import { scanFromURLAsync } from 'expo-camera';
import { encode } from 'jpeg-js';
import { engine } from './device-engine';
import { liveBarcodes, stillBarcodes } from './ml-kit/barcodes';
import { openPicture } from './ml-kit/picture';

/** Stands in for the phone: its cache folder, and the native objects that are not yet released. */
const mockPhone = { files: new Map(), held: new Set(), failing: '' };

function mockHold(fields) {
  const object = { ...fields, release: () => mockPhone.held.delete(object) };
  mockPhone.held.add(object);
  return object;
}

/** A chequered picture, or a blank one while the camera sees nothing. */
function mockJpeg({ width, height }) {
  const isInk = (i) => mockPhone.seesPrint && (((i % width) >> 3) + Math.floor(i / width / 8)) % 2;
  return encode({
    width,
    height,
    data: new Uint8Array(4 * width * height).map((_, i) => (isInk(i >> 2) ? 0 : 255)),
  }).data;
}

function mockImage(width, height, steps = []) {
  const image = mockHold({
    width,
    height,
    steps,
    async saveAsync() {
      if (mockPhone.failing === 'saving') throw new Error('saving failed');
      const uri = `file:///cache/ImageManipulator/${mockPhone.files.size}.jpg`;
      mockPhone.files.set(uri, image);
      return { uri, width, height };
    },
  });
  return image;
}

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((uri) => ({
    exists: mockPhone.files.has(uri),
    bytes: async () => mockJpeg(mockPhone.files.get(uri)),
    delete: () => mockPhone.files.delete(uri),
  })),
  Directory: jest.fn((...parts) => {
    const inside = [...mockPhone.files.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
    return { exists: inside.length > 0, delete: () => inside.forEach((uri) => mockPhone.files.delete(uri)) };
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      if (!mockPhone.held.has(source)) throw new Error('The image was released');
      let { width, height } = source.upright ?? source;
      const steps = [];
      return mockHold({
        crop(crop) {
          if (crop.originX + crop.width > width || crop.originY + crop.height > height)
            throw new Error('Invalid crop');
          ({ width, height } = crop);
          steps.push({ crop });
        },
        resize(resize) {
          ({ width, height } = resize);
          steps.push({ resize });
        },
        rotate(rotate) {
          if (rotate !== 180) [width, height] = [height, width];
          steps.push({ rotate });
        },
        async renderAsync() {
          if (mockPhone.failing === 'rendering') throw new Error('rendering failed');
          return mockImage(width, height, steps);
        },
      });
    },
  },
}));

const cornersOf = ({ left, top, width, height }) => [
  { x: left, y: top },
  { x: left + width, y: top },
  { x: left + width, y: top + height },
  { x: left, y: top + height },
];

/** As the wrapper's TextRecognitionModule.java and TextRecognition.m build them. */
const PLATFORMS = [
  { name: 'Android', pixel: Math.round, noCorners: {}, recognizedLanguages: [{ languageCode: 'und' }] },
  { name: 'iOS', pixel: (value) => value + 0.25, noCorners: { cornerPoints: [] }, recognizedLanguages: [] },
];

const AIM = { frame: { width: 320, height: 80 }, preview: { width: 360, height: 800 } };
const VIEW = {
  crop: { x: 10, y: 20, width: 100, height: 400 },
  size: { width: 50, height: 200 },
  turn: 90,
  subject: 'line',
};
const cameraWith = (picture) => ({ takePictureAsync: jest.fn(async () => picture) });

beforeEach(() => Object.assign(mockPhone, { files: new Map(), held: new Set(), failing: '' }));

describe.each(PLATFORMS)('with results as on $name', ({ pixel, noCorners, recognizedLanguages }) => {
  const line = (text, frame, corners = { cornerPoints: cornersOf(frame) }) => ({
    text,
    frame,
    ...corners,
    recognizedLanguages,
    elements: [{ text, frame, ...corners }],
  });
  const result = (...blocks) => ({
    text: blocks
      .flat()
      .map(({ text }) => text)
      .join('\n'),
    blocks: blocks.map((lines) => ({ text: lines[0].text, lines, recognizedLanguages })),
  });

  test('a view is cut, resized and turned, and each line becomes a box', async () => {
    const frame = { left: pixel(4), top: pixel(8), width: 120, height: 20 };
    let seen;
    TextRecognition.recognize.mockImplementation(async (uri) => {
      seen = mockPhone.files.get(uri);
      return result([line('LOT', frame), line('L7', frame, noCorners)], [line('QTY 2', frame)]);
    });
    expect(await openPicture(mockImage(800, 600)).read(VIEW)).toEqual(
      ['LOT', 'L7', 'QTY 2'].map((text) => ({ text, quad: cornersOf(frame) })),
    );
    expect(seen.steps).toEqual([
      { crop: { originX: 10, originY: 20, width: 100, height: 400 } },
      { resize: { width: 50, height: 200 } },
      { rotate: 90 },
    ]);
  });

  test('a view under 32 pixels is enlarged, and its boxes are scaled back', async () => {
    let seen;
    TextRecognition.recognize.mockImplementation(async (uri) => {
      seen = mockPhone.files.get(uri);
      return result([line('L7', { left: 20, top: 4, width: 120, height: 30 })]);
    });
    const view = { ...VIEW, size: { width: 20, height: 80 } };
    expect(await openPicture(mockImage(800, 600)).read(view)).toEqual([
      { text: 'L7', quad: cornersOf({ left: 10, top: 2, width: 60, height: 15 }) },
    ]);
    expect(seen).toMatchObject({ width: 160, height: 40 });
  });

  test('a tracking number is read and vouched for, and nothing is left behind', async () => {
    TextRecognition.recognize.mockImplementation(async (uri) => {
      const { width, height } = mockPhone.files.get(uri);
      const frame = {
        left: pixel(width / 10),
        top: pixel(height / 3),
        width: pixel(0.8 * width),
        height: pixel(height / 3),
      };
      return result([line('1Z 999 AA1 O1 2345 6784', frame)]);
    });
    const photo = await engine.shoot(cameraWith(mockImage(3000, 4000)), AIM);
    const reading = { text: '1Z999AA10123456784', vouchedBy: 'UPS check digit' };
    expect(await readLine(photo, { field: 'tracking' })).toMatchObject(reading);
    expect(await readLabel(photo)).toMatchObject({ tracking: reading });
    photo.release();
    expect([...mockPhone.files, ...mockPhone.held]).toEqual([]);
  });

  test('an empty result is nothing readable', async () => {
    TextRecognition.recognize.mockResolvedValue(result());
    const photo = await engine.shoot(cameraWith(mockImage(3000, 4000)), AIM);
    expect(await readLine(photo, { field: 'serial' })).toBeNull();
    expect(await readLabel(photo)).toBeNull();
  });
});

const FRAMED = [{ crop: { originX: 700, originY: 1800, width: 1600, height: 400 } }];

test.each([
  ['upright', () => mockImage(3000, 4000), FRAMED],
  [
    'upright only by its tag',
    () => Object.assign(mockImage(4000, 3000), { upright: { width: 3000, height: 4000 } }),
    FRAMED,
  ],
  [
    'turned by gravity',
    () => mockImage(4000, 3000),
    [{ crop: { originX: 1800, originY: 700, width: 400, height: 1600 } }, { rotate: 90 }],
  ],
])('a picture that is %s is cut to the frame, and never saved whole', async (_, take, steps) => {
  const camera = cameraWith(take());
  const photo = await engine.shoot(camera, AIM);
  expect(photo).toMatchObject({ width: 1600, height: 400, source: { steps } });
  expect(camera.takePictureAsync).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
  expect([...mockPhone.held]).toEqual([photo.source]);
});

test.each(['rendering', 'saving', 'recognition'])('nothing is left behind when %s fails', async (stage) => {
  TextRecognition.recognize.mockRejectedValue(new Error('recognition failed'));
  const photo = await engine.shoot(cameraWith(mockImage(3000, 4000)), AIM);
  mockPhone.failing = stage;
  await expect(readLine(photo, { field: 'serial' })).rejects.toThrow(`${stage} failed`);
  photo.release();
  expect([...mockPhone.files, ...mockPhone.held]).toEqual([]);
});

test('loading deletes a picture that a killed app left, and no other file', async () => {
  mockPhone.files.set('file:///cache/ImageManipulator/old.jpg').set('file:///cache/results.csv');
  await engine.load(() => {});
  expect([...mockPhone.files.keys()]).toEqual(['file:///cache/results.csv']);
});

test('with no shutter, only a steady picture of print is kept, and pictures are taken one at a time', async () => {
  let [taken, busy] = [0, false];
  const camera = {
    async takePictureAsync() {
      if (busy) throw new Error('Camera is not ready yet');
      busy = true;
      await new Promise((done) => setTimeout(done, 150));
      busy = false;
      mockPhone.seesPrint = ++taken > 2;
      return mockImage(3000, 4000);
    },
  };
  const [photo, pressed] = await Promise.all([engine.watch(camera, AIM).next(), engine.shoot(camera, AIM)]);
  expect(taken).toBe(4);
  expect([...mockPhone.files, ...mockPhone.held]).toEqual([pressed.source, photo.source]);
}, 20_000);

describe('barcodes', () => {
  const photo = () => mockImage(1600, 400);
  const cornerPoints = cornersOf({ left: 100, top: 380, width: 160, height: 20 });

  test('Android decodes the photo, keeping separators, and does without a decoder', async () => {
    scanFromURLAsync.mockResolvedValue([{ data: '10L721S1', raw: '10L7\x1d21S1', cornerPoints }]);
    expect(await stillBarcodes.atShutter(AIM)(photo())).toEqual([
      { value: '10L7\x1d21S1', quad: cornerPoints },
    ]);
    scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available'));
    expect(await stillBarcodes.atShutter(AIM)(photo())).toEqual([]);
    expect([...mockPhone.files]).toEqual([]);
  });

  test('iOS takes only what its scanner saw inside the frame at the shutter', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { cameraProps, atShutter } = liveBarcodes();
    const see = cameraProps.onBarcodeScanned;
    see({ data: 'the carton before', cornerPoints });
    now.mockReturnValue(1000);
    see({ data: 'KX774223', cornerPoints });
    see({ data: 'KX774223', cornerPoints });
    see({ data: 'outside', cornerPoints: cornersOf({ left: 100, top: 500, width: 160, height: 20 }) });
    see({ data: 'with no position' });
    const readBarcodes = atShutter(AIM);
    see({ data: 'the carton after', cornerPoints });
    now.mockRestore();
    expect(await readBarcodes(photo())).toEqual([
      { value: 'KX774223', quad: cornersOf({ left: 400, top: 100, width: 800, height: 100 }) },
    ]);
  });
});
