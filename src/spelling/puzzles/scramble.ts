import { filledIn, letterPuzzle, withGaps } from './letterPuzzle';
import { mixUp } from './mixUp';
import { folded, isLetter, pieces } from './pieces';
import type { LetterPuzzle, PuzzleWord, Rules, Setting } from './puzzle';
import { rudeness } from './rudeWords';

/** Spaces and punctuation stay where they are. */
function scrambleWord(word: PuzzleWord, setting: Setting): LetterPuzzle {
  const { languageTag, random, spellings } = setting;
  const gaps = withGaps(pieces(word.text), isLetter);
  const unscrambled = gaps.solution.map((letter) => folded(letter, languageTag));
  const tiles = mixUp(gaps.solution, random, (order) => {
    if (order.every((letter, at) => folded(letter, languageTag) === unscrambled[at])) return Infinity;
    const isInList = spellings.has(folded(filledIn(gaps.pattern, order), languageTag));
    return 2 * rudeness(order.join('')) + Number(isInList);
  });
  return letterPuzzle(word, gaps, tiles, setting);
}

export const scramble: Rules = {
  fewestWords: 1,
  wordsNeeded: 'with two different letters',
  roundSize: 10,
  obstacle({ text }, languageTag) {
    const tiles = pieces(text).filter(isLetter);
    return new Set(tiles.map((tile) => folded(tile, languageTag))).size < 2 ? 'nothing to scramble' : null;
  },
  makeRound: (words, setting) => words.map((word) => scrambleWord(word, setting)),
};
