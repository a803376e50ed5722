export type Step = readonly [down: number, along: number];

/** Along, down and the two diagonals. Every straight line runs one way or the other along one of these. */
export const AXES: readonly Step[] = [
  [0, 1],
  [1, 0],
  [1, 1],
  [1, -1],
];

export const rowOf = (cell: number, size: number): number => Math.floor(cell / size);

/** The cell that is `times` steps away, unless that is off the grid. */
export function stepFrom(cell: number, [down, along]: Step, times: number, size: number): number | null {
  const row = rowOf(cell, size) + down * times;
  const column = (cell % size) + along * times;
  return Math.min(row, column) >= 0 && Math.max(row, column) < size ? row * size + column : null;
}

/** The cells from one to the other, or none if they are not in a straight line. */
export function lineBetween(from: number, to: number, size: number): number[] {
  const down = rowOf(to, size) - rowOf(from, size);
  const along = (to % size) - (from % size);
  if (down !== 0 && along !== 0 && Math.abs(down) !== Math.abs(along)) return [];
  const stride = Math.sign(down) * size + Math.sign(along);
  return Array.from({ length: Math.max(Math.abs(down), Math.abs(along)) + 1 }, (_, at) => from + at * stride);
}
