import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Splits text into the letters that a reader sees (grapheme clusters). */
export function letters(text: string): string[] {
  return [...splitGraphemes(text)];
}

/** A word in its stored form: composed, trimmed, and with one kind of space, apostrophe and hyphen. */
export function tidyWord(text: string): string {
  return tidyLine(text)
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010\u2011]/g, '-');
}

/** One line of prose in its stored form: composed, trimmed, single-spaced and free of invisible characters. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** More code units than any real letter needs. It lets a huge input be refused without segmenting it. */
const MOST_UNITS_PER_LETTER = 16;

export function fitsLetters(text: string, most: number): boolean {
  return text.length <= most || (text.length <= most * MOST_UNITS_PER_LETTER && letters(text).length <= most);
}
