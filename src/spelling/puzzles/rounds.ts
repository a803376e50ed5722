/** Splits items into the fewest rounds of at most `most`, as even as can be: 11 by 10 gives 6 and 5. */
export function inRounds<Item>(items: readonly Item[], most: number): Item[][] {
  const count = Math.ceil(items.length / most);
  const start = (round: number): number => Math.ceil((round * items.length) / count);
  return Array.from({ length: count }, (_, round) => items.slice(start(round), start(round + 1)));
}
