import { type Entry, isEntry, type Item, REASONS } from './items';
import { isMostly, plainWords, tokens } from './shape';
import { LINKING_WORDS } from './vocabulary';

/** A word that came with a sentence or a grade is one entry, however many spaces it has. */
export function isSplittable(item: Item): item is Entry {
  return isEntry(item) && !item.phrase && item.gradeLevel === undefined && tokens(item.text).length > 1;
}

/** How many words an entry has, not counting the small ones that make "pomme de terre" one name. */
function looseWords(entry: Entry): number {
  const size = tokens(entry.text).length;
  if (entry.marked && size < 5) return 1;
  return size < 5 && plainWords(entry.text).some((word) => LINKING_WORDS.has(word)) ? 1 : size;
}

/** Spaces separate words when most entries have three or more, or when long runs hold most of the words. */
export function guessSplitAtSpaces(items: Item[]): boolean {
  const sizes = items.filter(isEntry).map((entry) => (isSplittable(entry) ? looseWords(entry) : 1));
  const sum = (values: number[]): number => values.reduce((total, size) => total + size, 0);
  return isMostly(sizes, (size) => size >= 3) || sum(sizes.filter((size) => size >= 4)) * 2 > sum(sizes);
}

const LONGEST_ENTRY = 5;

export function applySpaces(items: Item[], split: boolean): Item[] {
  return items.flatMap((item): Item[] => {
    if (!isSplittable(item)) return [item];
    const words = tokens(item.text);
    if (split) return words.map((text) => ({ text }));
    return words.length > LONGEST_ENTRY && !item.marked
      ? [{ text: item.text, reason: REASONS.sentence }]
      : [item];
  });
}
