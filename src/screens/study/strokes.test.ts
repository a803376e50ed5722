import * as fc from 'fast-check';

import { beginStroke, extendStroke, pathOf } from './strokes';

const board = { width: 400, height: 200 };
const side = fc.integer({ min: 50, max: 1200 });
const anyBoard = fc.record({ width: side, height: side });
const anywhere = fc.integer({ min: -300, max: 1500 });
const anyTouch = fc.record({ id: fc.nat(1), x: anywhere, y: anywhere });
const pointsOf = (path) => [...path.matchAll(/[ML](\S+?) ([\d.]+)/g)].map(([, x, y]) => [+x, +y]);

test('two touches at once draw two separate lines', () => {
  let strokes = beginStroke([], { id: 0, x: 10, y: 10 }, board);
  strokes = beginStroke(strokes, { id: 1, x: 300, y: 150 }, board);
  strokes = extendStroke(strokes, { id: 0, x: 20, y: 30 }, board);
  expect(pathOf(strokes, board)).toBe('M10.0 10.0L20.0 30.0h0.1M300.0 150.0h0.1');
});

test('a touch that outlasts Clear draws nothing', () => {
  expect(extendStroke([], { id: 0, x: 20, y: 30 }, board)).toEqual([]);
});

test('writing keeps its size on a larger board and its shape on a smaller one', () => {
  const strokes = extendStroke(
    beginStroke([], { id: 0, x: 40, y: 20 }, board),
    { id: 0, x: 395, y: 100 },
    board,
  );
  expect(pathOf(strokes, { width: 900, height: 900 })).toBe(pathOf(strokes, board));
  expect(pointsOf(pathOf(strokes, { width: 200, height: 200 }))).toEqual([
    [20, 10],
    [197.5, 50],
  ]);
});

test('after any resizes, ink lands under the touch, moves no earlier ink, and all of it is in view', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyBoard, anyTouch, fc.boolean())), (steps) => {
      let strokes = [];
      for (const [size, touch, moves] of steps) {
        if (moves) strokes = extendStroke(strokes, touch, size);
        const before = pointsOf(pathOf(strokes, size));
        strokes = beginStroke(strokes, touch, size);
        const points = pointsOf(pathOf(strokes, size));
        const inView = ([x, y], by) => x >= by && y >= by && x <= size.width - by && y <= size.height - by;
        expect(points.every((point) => inView(point, 0))).toBe(true);
        expect(before.flat().every((value, at) => Math.abs(value - points.flat()[at]) < 0.11)).toBe(true);
        if (inView([touch.x, touch.y], 3)) expect(points.at(-1)).toEqual([touch.x, touch.y]);
      }
    }),
    { seed: 4 },
  );
});
