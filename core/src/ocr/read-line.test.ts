import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { frameToCrop } from './frame';
import { readLine } from './read-line';
import { among, box, pictureOf, turned } from './test/pictures';

const read = (texts, field, context = {}) => readLine(pictureOf(...[texts].flat()), { field, ...context });
/** An engine with probabilities, which is sure of every character but those in `doubts`. */
function surely(text, doubts = {}, x = 400) {
  return pictureOf([
    box(
      text,
      x,
      500,
      [...text].map((character) => doubts[character] ?? { [character]: 1 }),
    ),
  ]);
}

const UPS = '1Z999AA10123456784';

describe('captions', () => {
  test.each([
    ['S/N: KX7742H93', 'serial', 'KX7742H93'],
    ['S/NKX7742H93', 'serial', 'KX7742H93'],
    ['(S) Serial No. KX7742H93', 'serial', 'KX7742H93'],
    ['Ser lal Number: KX7742H93', 'serial', 'KX7742H93'],
    ['SER1AL # KX7742H93', 'serial', 'KX7742H93'],
    ['S/N NO7742H93', 'serial', 'NO7742H93'],
    ['S/N: REV7742', 'serial', 'REV7742'],
    ['PN 731 550 262 NL', 'tracking', 'PN731550262NL'],
    ['P/N: RT-4471 S/N: KX7742H93', 'serial', 'KX7742H93'],
    ['Batch 2647A Made in Spain', 'lot', '2647A'],
    ['(01)04006381333931(10)L7(21)KX77', 'lot', 'L7'],
    ['TRACKING #: 1Z 999 AA1 01 2345 6784', 'tracking', UPS],
    ['TRK# 0201 7946 4422 1879', 'tracking', '794644221879'],
    ['7946 4422 1879 0430', 'tracking', '794644221879'],
    ['9 780140 013993 92902', 'sku', '9780140013993'],
    ['IMEI: 490154203237518 S/N: KX7742H93', 'serial', 'KX7742H93'],
    ['IMEI: 490154203237518', 'serial', '490154203237518'],
    ['Asset: KX7742H93', 'serial', 'KX7742H93'],
    ['BB 7742H93', 'serial', 'BB7742H93'],
    ['SN4471', 'serial', 'SN4471'],
    ['SKU-1', 'sku', 'SKU-1'],

    ['ab12ef', 'serial', 'ab12ef'],
    ['kx774223', 'serial', 'kx774223'],
    ['aB3xY9Zq', 'serial', 'aB3xY9Zq'],
    ['Lot 2647a', 'lot', '2647a'],
  ])('%s as %s is %s', async (text, field, value) => {
    expect((await read(text, field)).text).toBe(value);
  });

  test('a known code keeps a start that looks like a caption, and its own spelling', async () => {
    expect(await read('BIN 12', 'location', { lookUp: among('Bin 12') })).toMatchObject({
      text: 'Bin 12',
      vouchedBy: 'Known location',
    });
  });

  test.each([
    ['LOT: 2647A', 'serial'],
    ['Made in China', 'serial'],
    ['MADE IN CHINA', 'serial'],
    ['FRAGILE', 'serial'],
    ['QTY 240', 'serial'],
    ['P/N RT-4471', 'serial'],
    ['12.5 kg', 'serial'],
    ['2028-03-31', 'serial'],
    ['S/N: KX7742H93', 'lot'],
    ['This side up', 'tracking'],
  ])('%s is not offered as a %s', async (text, field) => {
    expect(await read(text, field)).toBeNull();
  });

  test('a location is read without the check digits beside it', async () => {
    const context = { lookUp: among('A1-B3') };
    expect(await read('A1-B3  47', 'location', context)).toMatchObject({ text: 'A1-B3', confident: true });
    expect(await read('A1-B3 47', 'location', context)).toMatchObject({ text: 'A1-B3', confident: false });
    expect((await read('A1-B3 4', 'location', { lookUp: among('A1-B3', 'A1-B34') })).text).toBe('A1-B34');
  });

  test('one of two codes in a row is not taken for the whole', async () => {
    expect((await readLine(surely('KX774223 KX774224'), { field: 'serial' })).confident).toBe(false);
  });

  test('a stray space does not cut a code short', async () => {
    expect((await read('2B4T-V8 M6XR86', 'serial')).text).toBe('2B4T-V8M6XR86');
  });
});

describe('check digits', () => {
  test.each([
    ['IZ999AA1O123456784', 'tracking', UPS, 'UPS'],
    ['1Z999AA101234S67B4', 'tracking', UPS, 'UPS'],
    ['4OO638I33393I', 'sku', '4006381333931', 'GTIN'],
    ['4 |006381|333931>', 'sku', '4006381333931', 'GTIN'],
    ['49O154203237518', 'serial', '490154203237518', 'IMEI'],
  ])('%s is repaired', async (seen, field, text, format) => {
    expect(await read(seen, field)).toMatchObject({ text, vouchedBy: `${format} check digit` });
  });

  test('a number that fails its check is never confident', async () => {
    expect(await read('1Z999AA10123456783', 'tracking')).toMatchObject({ confident: false });
  });

  test('a number that only has the length of an IMEI is left as it is', async () => {
    expect(await read('490154283237518', 'serial')).toMatchObject({
      text: '490154283237518',
      confident: false,
    });
  });
});

describe('confidence', () => {
  test('two looks that agree are confident, and differ in their views', async () => {
    const picture = pictureOf('KX7742H93');
    expect(await readLine(picture, { field: 'serial' })).toMatchObject({
      confident: true,
      doubtful: [],
      alternatives: [],
    });
    expect(picture.views.map(({ size, crop }) => size.width > crop.width)).toEqual([false, true]);
  });

  test('an outvoted read is marked and offered', async () => {
    expect(await read(['KX7742N93', 'KX7742H93'], 'serial')).toMatchObject({
      text: 'KX7742H93',
      confident: false,
      doubtful: [6],
      alternatives: expect.arrayContaining(['KX7742N93']),
    });
  });

  test('agreement does not settle O and 0, but the other serials do', async () => {
    expect(await read('KX77O2H93', 'serial')).toMatchObject({
      text: 'KX77O2H93',
      confident: false,
      doubtful: [4],
    });
    const otherSerials = ['KX7741H93', 'KX7742H17', 'KX7739H44'];
    expect((await read('KX77O2H93', 'serial', { otherSerials })).text).toBe('KX7702H93');
    expect((await read('KX77422H93', 'serial', { otherSerials })).text).toBe('KX77422H93');
  });

  test.each([
    ['MS84I6363', 4, 'MS8416363'],
    ['FGXPKUO', 6, 'FGXPKU0'],
    ['KX7042H93', 3, 'KX7O42H93'],
    ['H27UQO00681', 5, 'H27UQ000681'],
  ])('without probabilities, %s is marked at %i', async (text, place, twin) => {
    expect(await read(text, 'serial')).toMatchObject({
      confident: false,
      doubtful: expect.arrayContaining([place]),
      alternatives: expect.arrayContaining([twin]),
    });
  });

  test.each(['KX7O42H03', 'KX774203', '20481160'])(
    'without probabilities, %s can be confident',
    async (text) => {
      expect(await read(text, 'serial')).toMatchObject({ text, confident: true });
    },
  );

  test('with probabilities, a 0 is marked when the engine hesitates', async () => {
    expect((await readLine(surely('K7042'), { field: 'serial' })).confident).toBe(true);
    const request = { field: 'serial', otherSerials: ['Z77-12'] };
    const hesitating = () => surely('K7042', { 0: { 0: 0.85, O: 0.15 } });
    expect(await readLine(hesitating(), request)).toMatchObject({ confident: false, doubtful: [2] });
    expect((await readLine(hesitating(), { ...request, otherSerials: ['K7139'] })).confident).toBe(true);
  });

  test('a read that is one character from a known code is looked at again', async () => {
    const picture = surely('MCK-537');
    expect(await readLine(picture, { field: 'sku', lookUp: among('MCKK-537') })).toMatchObject({
      text: 'MCK-537',
      confident: false,
      nearMatch: { text: 'MCKK-537' },
    });
    expect(picture.views).toHaveLength(2);
  });

  test('an engine with probabilities needs one look when it is sure', async () => {
    const picture = surely('K1742');
    expect(await readLine(picture, { field: 'serial' })).toMatchObject({ text: 'K1742', confident: true });
    expect(picture.views).toHaveLength(1);
  });
});

describe('known codes', () => {
  test('a near match is a suggestion that shows the difference', async () => {
    expect(await read('RT-4O71', 'sku', { expected: ['RT-4071'] })).toMatchObject({
      text: 'RT-4O71',
      confident: false,
      nearMatch: { text: 'RT-4071', differing: [4] },
    });
  });

  test('two known codes that look alike make either one doubtful', async () => {
    const context = { expected: ['RT-40'], lookUp: among('RT-40', 'RT-4O') };
    expect(await read('RT-40', 'sku', context)).toMatchObject({
      text: 'RT-40',
      confident: false,
      doubtful: [4],
    });
  });

  describe.each([
    ['with probabilities', (text, x) => surely(text, {}, x)],
    ['without', (text, x) => pictureOf([box(text, x)])],
  ])('%s', (_, printed) => {
    const request = { field: 'sku', expected: ['BX-1050'], lookUp: among('BX-1050', 'BX-1O50', 'BX-10505') };
    const unverified = { confident: false, vouchedBy: null };

    test('a code whose twin is also an item is not verified', async () => {
      const reading = await readLine(printed('BX-1050'), request);
      expect(reading).toMatchObject({ ...unverified, doubtful: [4] });
      expect(reading.alternatives[0]).toBe('BX-1O50');
      const lookUp = among('BX-1050', 'BX-1O5O');
      expect(await readLine(printed('BX-1050'), { ...request, lookUp })).toMatchObject(unverified);
    });

    test('a code that runs up to the frame is not verified', async () => {
      const lookUp = among('BX-1050', 'BX-10505');
      expect((await readLine(printed('BX-1050', 890), { ...request, lookUp })).confident).toBe(true);
      const reading = await readLine(printed('BX-1050', 915), { ...request, lookUp });
      expect(reading).toMatchObject({ ...unverified, doubtful: [6] });
      expect(reading.alternatives[0]).toBe('BX-10505');
      expect(await readLine(printed('BX-1050', 1), { ...request, lookUp })).toMatchObject(unverified);
    });

    test.each(['BX-1058', 'BX-1051', 'BX-1650', 'BX-10502', 'BK-1050'])(
      'a clear %s does not offer the expected item',
      async (text) => {
        const reading = await readLine(printed(text), request);
        expect(reading).toMatchObject({ text, nearMatch: null });
        expect(reading.alternatives).not.toContain('BX-1050');
      },
    );
  });

  test('a smudged digit does offer the expected item', async () => {
    const picture = surely('BX-1058', { 8: { 8: 0.7, 0: 0.3 } });
    expect((await readLine(picture, { field: 'sku', expected: ['BX-1050'] })).nearMatch.text).toBe('BX-1050');
  });

  test('a neighbouring SKU is never turned into the expected one', async () => {
    const character = fc.constantFrom(...'0O1I5S8B2Z6G47');
    const code = fc.oneof(
      fc.string({ unit: character, minLength: 4, maxLength: 9 }),
      fc.constantFrom('96385074', 'RT-4071'),
    );
    const property = fc.asyncProperty(
      code,
      fc.nat(),
      character,
      fc.boolean(),
      async (expected, place, other, listed) => {
        const at = place % expected.length;
        const neighbour = expected.slice(0, at) + other + expected.slice(at + 1);
        fc.pre(neighbour !== expected);
        const catalogue = listed ? [expected, neighbour] : [expected];
        expect(
          (await read(neighbour, 'sku', { expected: [expected], lookUp: among(...catalogue) }))?.text,
        ).not.toBe(expected);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });

  test('the code in the middle is read, though the expected one shows at the edge', async () => {
    const picture = pictureOf([box('A1-B2', 470, 500), box('A1-B1', 470, 100)]);
    expect((await readLine(picture, { field: 'location', expected: ['A1-B1'] })).text).toBe('A1-B2');
  });
});

test('a line that is upside down is turned', async () => {
  const picture = pictureOf(({ turn }) =>
    turn === 180 ? turned([box('KX7742H93')], 180) : [box('ebHzvLLXy')],
  );
  expect(await readLine(picture, { field: 'serial' })).toMatchObject({ text: 'KX7742H93', confident: true });
});

test.each([[[[]]], [['|| Il|I l']], [['- .']], [['x7', []]], [['KN77A2M9B', 'KX17H2W93', 'RX7742II8']]])(
  '%j is nothing readable',
  async (looks) => {
    expect(await readLine(pictureOf(...looks), { field: 'serial' })).toBeNull();
  },
);

test('only the part that showed in the frame is read', async () => {
  const picture = pictureOf('KX7742H93');
  const crop = frameToCrop({ x: 25, y: 225, width: 200, height: 50 }, { width: 250, height: 500 }, picture);
  await readLine(picture, { field: 'serial', crop });
  expect(picture.views[0].crop).toEqual({ x: 300, y: 450, width: 400, height: 100 });
});
