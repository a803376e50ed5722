import { lineBetween } from './grid';
import type { HiddenWord, SearchPuzzle } from './puzzle';

/** A word that was found, or else shown to the student. `path` is where it was marked. */
export type Settled = { word: HiddenWord; path: number[]; found: boolean };

export type Search = {
  settled: Settled[];
  /** The cells picked so far, first letter first. */
  picked: number[];
  /** What the last move did. */
  last: 'picked' | 'missed' | 'settled' | null;
};

export const NEW_SEARCH: Search = { settled: [], picked: [], last: null };

function stillHidden(puzzle: SearchPuzzle, { settled }: Search): HiddenWord[] {
  return puzzle.words.filter((word) => !settled.some((entry) => entry.word === word));
}

/**
 * A word is found by its two ends in either order, or letter by letter, wherever it occurs.
 * A tap that leads nowhere costs nothing and starts afresh, because small cells are easy to miss.
 */
export function tapCell(puzzle: SearchPuzzle, search: Search, cell: number): Search {
  const hidden = stillHidden(puzzle, search);
  if (hidden.length === 0) return search;
  const startingWith = (path: number[]): HiddenWord[] =>
    hidden.filter(({ letters }) => path.every((place, at) => puzzle.cells[place] === letters[at]));

  const [start] = search.picked;
  if (start === cell) return { ...search, picked: [], last: null };
  const line = start === undefined ? [] : lineBetween(start, cell, puzzle.size);
  const find = (path: number[]): Search | null => {
    const words = startingWith(path).filter(({ letters }) => letters.length === path.length);
    if (words.length === 0) return null;
    const settled = [...search.settled, ...words.map((word) => ({ word, path, found: true }))];
    // "a" may have been tapped as the start of "and".
    const mayGoOn = path.length === 1 && startingWith(path).length > words.length;
    return { settled, picked: mayGoOn ? path : [], last: 'settled' };
  };

  const found = find(line) ?? find([...line].reverse());
  if (found) return found;
  if (line.length > 0 && startingWith(line).length > 0) return { ...search, picked: line, last: 'picked' };
  return find([cell]) ?? { ...search, picked: [cell], last: start === undefined ? 'picked' : 'missed' };
}

/** Gives up on one word. */
export function showWord(puzzle: SearchPuzzle, search: Search): Search {
  const [word] = stillHidden(puzzle, search);
  if (!word) return search;
  return {
    settled: [...search.settled, { word, path: word.path, found: false }],
    picked: [],
    last: 'settled',
  };
}
