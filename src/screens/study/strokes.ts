export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** A finger, mouse or stylus at a point on the board. */
export type Touch = Point & { id: number };
/** Its points are unscaled: see `scaleToFit`. */
export type Stroke = { touchId: number; points: readonly Point[] };

/** What a renderer needs: SVG path data, in the board's own pixels. */
export type InkProps = Size & { path: string };

export const PEN_WIDTH = 5;
/** Keeps the whole width of the pen on the board. */
const EDGE = PEN_WIDTH / 2;

const reach = (side: number): number => Math.max(side - EDGE, EDGE);

/** The writing is shown at its own size, or smaller if the board has shrunk too far to hold it. */
function scaleToFit(strokes: readonly Stroke[], board: Size): number {
  const [width, height] = [reach(board.width), reach(board.height)];
  let scale = 1;
  for (const { points } of strokes) {
    for (const { x, y } of points) {
      if (x * scale > width) scale = width / x;
      if (y * scale > height) scale = height / y;
    }
  }
  return scale;
}

/** A touch that has left the board runs along its edge. */
function pointUnder({ x, y }: Touch, strokes: readonly Stroke[], board: Size): Point {
  const scale = scaleToFit(strokes, board);
  const within = (value: number, side: number): number =>
    Math.min(Math.max(value, EDGE), reach(side)) / scale;
  return { x: within(x, board.width), y: within(y, board.height) };
}

export function beginStroke(strokes: readonly Stroke[], touch: Touch, board: Size): readonly Stroke[] {
  return [...strokes, { touchId: touch.id, points: [pointUnder(touch, strokes, board)] }];
}

/** Each touch has its own stroke, so a hand resting on the board does not pull the pen's line aside. */
export function extendStroke(strokes: readonly Stroke[], touch: Touch, board: Size): readonly Stroke[] {
  const latest = strokes.findLast((stroke) => stroke.touchId === touch.id);
  return strokes.map((stroke) =>
    stroke === latest ? { ...stroke, points: [...stroke.points, pointUnder(touch, strokes, board)] } : stroke,
  );
}

export function pathOf(strokes: readonly Stroke[], board: Size): string {
  const scale = scaleToFit(strokes, board);
  return strokes
    .map(({ points }) => {
      const places = points.map(({ x, y }) => `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`);
      // The last tiny step gives a dot some length, without which a renderer may skip it.
      return `M${places.join('L')}h0.1`;
    })
    .join('');
}
