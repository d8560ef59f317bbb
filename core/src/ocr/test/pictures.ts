import { mapQuad, pictureToView, quadAround } from '../geometry';

const SIDE = 1000;

/** A `lookUp` that knows these codes. */
export const among =
  (...codes) =>
  (text) =>
    codes.find((code) => code.toUpperCase() === text.toUpperCase());

/** A line of text whose left end is at `x`, in characters 12 pixels wide and 20 high. */
export function box(text, x = 400, y = 500, slots = undefined) {
  const width = 12 * text.length;
  return { text, slots, quad: quadAround({ x: x + width / 2, y }, { x: 1, y: 0 }, { width, height: 20 }) };
}

/** A row is one text, or one for each column. */
export function rows(...texts) {
  return texts.flatMap((row, line) =>
    [row].flat().flatMap((text, column) => (text ? box(text, 200 + 330 * column, 200 + 30 * line) : [])),
  );
}

export function turned(boxes, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const turn = ({ x, y }) => ({
    x: 500 + cos * (x - 500) - sin * (y - 500),
    y: 500 + sin * (x - 500) + cos * (y - 500),
  });
  return boxes.map((each) => ({ ...each, quad: mapQuad(each.quad, turn) }));
}

/** An engine that gives each list of boxes in turn, and then keeps to the last. It lists them backwards. */
export function pictureOf(...looks) {
  const views = [];
  return {
    width: SIDE,
    height: SIDE,
    views,
    async read(view) {
      const look = looks[views.push(view) - 1] ?? looks.at(-1);
      const boxes = typeof look === 'string' ? [box(look)] : typeof look === 'function' ? look(view) : look;
      return boxes
        .map((each) => ({ ...each, quad: mapQuad(each.quad, (point) => pictureToView(point, view)) }))
        .reverse();
    },
  };
}
