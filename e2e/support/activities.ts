import { expect, type Locator } from '@playwright/test';

import type { App, ListOptions } from './app';

/** Each word with its phrase, or with '' for none. */
export type Phrases = Record<string, string>;

const graphemes = (text: string) => [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);

/** From a fresh start to the chooser, as Ana. */
export async function openActivities(app: App, words: string[] | Phrases, options: ListOptions = {}) {
  await app.startOffline();
  await app.createList({ ...options, words: Array.isArray(words) ? words : [] });
  if (!Array.isArray(words)) {
    const lines = Object.entries(words).map(([word, phrase]) => `${word}\t${phrase}`);
    await app.field('Word').focus();
    await app.paste(['Word\tPhrase', ...lines].join('\n'));
    await app.button(`Add ${lines.length} words`).click();
    await expect(app.words.first()).toBeVisible();
  }
  await app.button('Activities').click();
  await app.chooseProfile('Ana');
  await expect(app.button('Word search')).toBeVisible();
}

export const feedback = (app: App) => app.page.getByTestId('game-feedback');
export const tiles = (app: App) =>
  app.page.getByRole('group', { name: /^(Letters|Words)$/ }).getByRole('button');
export const cells = (app: App) => app.page.getByRole('group', { name: 'Letter grid' }).getByRole('button');

async function textsOf(locator: Locator): Promise<string[]> {
  await expect(locator.first()).toBeVisible();
  return locator.allTextContents();
}

export const tileTexts = (app: App) => textsOf(tiles(app));
export const gridLetters = (app: App) => textsOf(cells(app));
export const wordsToFind = (app: App) =>
  textsOf(app.page.getByRole('list', { name: 'Words to find' }).getByRole('listitem'));

/** The word on show, with '' for each gap. */
export const slotTexts = (app: App) => textsOf(app.page.getByTestId('letter-slots').locator('> *'));

/** Taps these tiles in turn, then Check. */
export async function answerWith(app: App, texts: string[]) {
  for (const name of texts) {
    await tiles(app)
      .and(app.page.getByRole('button', { name, exact: true, pressed: false }))
      .first()
      .click();
  }
  await app.button('Check').click();
}

export async function moveOn(app: App) {
  await app.button('Next').click();
  await expect(feedback(app)).toBeHidden();
}

/** The letters, in order, of whichever of these words is scrambled on the screen. */
export async function unscramble(app: App, words: string[]): Promise<string[]> {
  const shown = String((await tileTexts(app)).sort());
  return words.map(graphemes).find((letters) => String([...letters].sort()) === shown)!;
}

/** The letters missing from whichever of these words is on the screen. */
export async function missingLetters(app: App, words: string[]): Promise<string[]> {
  const slots = await slotTexts(app);
  const fits = (letters: string[]) =>
    letters.length === slots.length && slots.every((slot, at) => slot === '' || slot === letters[at]);
  return words
    .map(graphemes)
    .find(fits)!
    .filter((_, at) => slots[at] === '');
}

/** Searches the grid on the screen, and gives the places of the word's first and last letters. */
export async function locate(app: App, word: string): Promise<[number, number]> {
  const grid = await gridLetters(app);
  const size = Math.sqrt(grid.length);
  const letters = graphemes(word.toLowerCase().replace(/[ '-]/g, ''));
  for (const [down, along] of [
    [0, 1],
    [1, 0],
    [1, 1],
  ] as const) {
    const stride = down * size + along;
    const start = grid.findIndex(
      (_, cell) =>
        (cell % size) + along * (letters.length - 1) < size &&
        letters.every((letter, at) => grid[cell + at * stride] === letter),
    );
    if (start >= 0) return [start, start + (letters.length - 1) * stride];
  }
  throw new Error(`“${word}” is not in the grid`);
}

export async function findWord(app: App, word: string) {
  for (const cell of await locate(app, word)) await cells(app).nth(cell).click();
  await expect(feedback(app)).toHaveText(`You found ${word}`);
}

/** From a game's score to Results, which must hold that one game. */
export async function expectOnlyScore(app: App, game: string, score: number, outOf: number) {
  await expect(app.page.getByRole('heading', { name: `${score} out of ${outOf}` })).toBeVisible();
  await app.button('Choose a game').click();
  await expect(app.button('Word search')).toBeVisible();
  await app.page.goto('/');
  await app.button('Results').click();
  await app.page.getByRole('tab', { name: 'By student' }).click();
  await expect(app.page.getByTestId('activity-row')).toHaveText([
    new RegExp(`^${game}.*%${score} of ${outOf}$`),
  ]);
}
