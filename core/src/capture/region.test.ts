import { expect, test } from 'vitest';
import { downFrom, quadAround } from '../ocr/geometry';
import { grownInside, regionAround } from './region';

test.each([0, 0.2, Math.PI / 2, 3])('two lines turned by %f lie level in their region', (angle) => {
  const along = { x: Math.cos(angle), y: Math.sin(angle) };
  const down = downFrom(along);
  const lineAt = (offset) =>
    quadAround({ x: 300 + down.x * offset, y: 200 + down.y * offset }, along, { width: 100, height: 10 });
  expect(regionAround([lineAt(-20), lineAt(20)])).toEqual({
    centre: { x: expect.closeTo(300), y: expect.closeTo(200) },
    angle: expect.closeTo(angle),
    width: expect.closeTo(100),
    height: expect.closeTo(50),
  });
});

test('a region grows away from the edge, and no larger than the picture', () => {
  const region = { centre: { x: 60, y: 50 }, angle: 0, width: 100, height: 20 };
  expect(grownInside(region, { width: 300, height: 200 }, { width: 400, height: 100 })).toEqual({
    centre: { x: 150, y: 50 },
    angle: 0,
    width: 300,
    height: 100,
  });
});
