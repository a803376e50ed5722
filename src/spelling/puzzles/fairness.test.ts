import { puzzlesOf, sorted, wordsOf } from '../../../test/puzzles';
import { filledIn } from './letterPuzzle';

const SEEDS = [...Array(100).keys()];

const puzzleFor = (kind, texts, seed = 1, tag = 'en') =>
  puzzlesOf(kind, wordsOf(...texts), tag, seed).find((puzzle) => puzzle.word.text === texts[0]);

test('an anagram from the list is right, and one from outside it is not', () => {
  const { mark } = puzzleFor('scramble', ['yam', 'May']);
  expect([mark([...'may']), mark([...'amy'])]).toEqual([[true], [false]]);
});

test('capitals and accents count as they do in the quiz', () => {
  expect(puzzleFor('scramble', ['Anna']).mark([...'annA'])).toEqual([false]);
  expect(puzzleFor('scramble', ['papá'], 1, 'es').mark([...'pápa'])).toEqual([false]);
});

test('a scramble spells neither its word in other capitals, nor a word of the list, nor a rude one', () => {
  for (const seed of SEEDS) {
    expect(puzzleFor('scramble', ['Anna'], seed).tiles.join('').toLowerCase()).not.toBe('anna');
    expect(puzzleFor('scramble', ['this', 'hits'], seed).tiles.join('')).not.toMatch(/this|hits|shit/);
  }
});

test('Persian tiles that look alike are alike', () => {
  const { tiles, pattern } = puzzleFor('scramble', ['می\u200cبینی'], 1, 'fa');
  expect(tiles.filter((tile) => tile === 'ی')).toHaveLength(3);
  expect(pattern).toContain('\u200c');
});

test('a gap that fits two words of the list takes either', () => {
  const { mark } = SEEDS.map((seed) => puzzleFor('missingLetter', ['cat', 'cot'], seed)).find(
    ({ pattern }) => pattern[1] === null,
  );
  expect(['a', 'o', 'x'].flatMap((tile) => mark([tile]))).toEqual([true, true, false]);
});

test('decoys match the case of the answer, include it without its accent, and are never rude', () => {
  for (const seed of SEEDS) {
    const { tiles, solution } = puzzleFor('missingLetter', ['Él'], seed, 'es');
    expect(tiles.join('')).toMatch(solution[0] === 'É' ? /^(?=.*E)\p{Lu}{6}$/u : /^\p{Ll}{6}$/u);
    const ship = puzzleFor('missingLetter', ['ship'], seed);
    expect(ship.tiles.map((tile) => filledIn(ship.pattern, [tile]))).not.toContain('shit');
  }
});

test.each([
  ['es', ['nube', 'ñu', 'oso'], true],
  ['es', ['ñandú', 'nube'], false],
  ['sv', ['zebra', 'älg'], true],
  ['de', ['Zebra', 'Äpfel'], false],
  ['cs', ['hrad', 'chata'], true],
  ['en', ['apple', 'Zoo'], true],
  ['en', ['Polish', 'polish'], true],
  ['en', ['polish', 'Polish'], true],
  ['en', ['ice cream', 'iceberg'], true],
  ['en', ['iceberg', 'ice cream'], true],
  ['en', ['its', "it's"], true],
  ['en', ["it's", 'its'], true],
  ['sv-SE-FI', ['zebra', 'älg'], true],
])('in %s, %j is in order: %s', (tag, order, right) => {
  const [{ mark }] = puzzlesOf('alphabetize', wordsOf(...order), tag, 1);
  expect(mark(order).every(Boolean)).toBe(right);
});

test('a sentence takes each word of the list that fits it', () => {
  const words = Object.entries({
    cats: 'I like cats.',
    dogs: 'I like dogs!',
    walk: 'She walked home.',
    walked: 'We walked far.',
  }).map(([text, phrase]) => ({ text, phrase, audioKey: null }));
  const taken = puzzlesOf('matching', words, 'en', 1).map(({ phrase, tiles, mark }) => [
    phrase,
    sorted(tiles.filter((tile) => mark([tile])[0])),
  ]);
  expect(Object.fromEntries(taken)).toEqual({
    'I like cats.': ['cats', 'dogs'],
    'I like dogs!': ['cats', 'dogs'],
    'She walked home.': ['walk', 'walked'],
    'We walked far.': ['walked'],
  });
});

test('a grid has no capitals and spells nothing rude in any direction', () => {
  for (const seed of SEEDS) {
    const words = wordsOf('This', 'Fish', 'Duck', 'Cut', 'Sat', 'Next', 'Its', 'Nut');
    const [{ cells, size }] = puzzlesOf('wordSearch', words, 'en', seed);
    const lines = {};
    cells.forEach((letter, cell) => {
      const [row, column] = [Math.floor(cell / size), cell % size];
      for (const line of [`-${row}`, `|${column}`, `/${row + column}`, `\\${row - column}`]) {
        lines[line] = (lines[line] ?? '') + letter;
      }
    });
    const text = Object.values(lines).join(' ');
    expect(`${text} ${[...text].reverse().join('')}`).not.toMatch(/[A-Z]|shit|fuck|cunt|dick|tit|ass|sex/);
  }
});
