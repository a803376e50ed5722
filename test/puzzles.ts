import { createGame } from '../src/spelling/puzzles/games';

export const wordsOf = (...texts: string[]) => texts.map((text) => ({ text, phrase: null, audioKey: null }));
export const sorted = (items: string[]) => [...items].sort();

export const puzzlesOf = (...game: Parameters<typeof createGame>) =>
  createGame(...game).rounds.flatMap((round) => round.puzzles());
