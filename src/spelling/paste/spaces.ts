import { type Entry, isEntry, isSkip, type Item, REASONS } from './items';
import { isMostly, plain, plainWords, tokens } from './shape';
import { LINKING_WORDS, STOCK_PHRASE } from './vocabulary';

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
  const entries = items.filter(isEntry);
  const sizes = entries.map((entry) => (isSplittable(entry) ? looseWords(entry) : 1));
  const counts = entries.map((entry) =>
    isSplittable(entry) && !entry.marked ? tokens(entry.text).length : 1,
  );
  // Rows of sight words are full of small words, so there the evidence is that no entry is short.
  const allLong = counts.length > 1 && counts.every((count) => count >= 4);
  const sum = (values: number[]): number => values.reduce((total, size) => total + size, 0);
  return (
    allLong || isMostly(sizes, (size) => size >= 3) || sum(sizes.filter((size) => size >= 4)) * 2 > sum(sizes)
  );
}

/**
 * "The and was said" reads like a sentence without its stop. It is a row of words if the next row is one of the
 * same length, or if the paste has no other words.
 */
export function withRunsOfWords(items: Item[]): Item[] {
  const lengthOf = (item?: Item): number =>
    item && !/\p{P}(?:\s|$)|\d/u.test(item.text) ? tokens(item.text).length : 0;
  const isRun = (item: Item): boolean =>
    isSkip(item) &&
    (item.reason === REASONS.sentence || item.reason === REASONS.title) &&
    lengthOf(item) >= 4;
  const hasWords = items.some(isEntry);
  return items.map((item, at) => {
    const next = items[at + 1];
    const likeNext =
      next && isSplittable(next) && lengthOf(next) === lengthOf(item) && !STOCK_PHRASE.test(plain(item.text));
    const isWords =
      isRun(item) && (hasWords ? likeNext && isSkip(item) && item.reason === REASONS.sentence : !next);
    return isWords ? { text: item.text } : item;
  });
}

/** In words. */
export const LONGEST_ENTRY = 5;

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
