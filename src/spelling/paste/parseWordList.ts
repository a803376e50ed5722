import { fields } from '../fields';
import { tidyWord } from '../text';

export { allCapitalised, toLowerCaseWord } from './capitals';

export type PastedWord = { text: string; phrase?: string; gradeLevel?: number };
export type SkippedText = { text: string; reason: string; index: number };
export type ParsedList = {
  words: PastedWord[];
  skipped: SkippedText[];
  splitAtSpaces: boolean;
  canSplitAtSpaces: boolean;
};

export function parseWordList(
  text: string,
  languageTag: string,
  options: { splitAtSpaces?: boolean } = {},
): ParsedList {
  const splitAtSpaces = options.splitAtSpaces ?? false;
  const entries = text.split(/[\r\n\t,;]/).map((entry) => tidyWord(entry).replace(/^\d+[.)] ?/, ''));
  const list: ParsedList = {
    words: [],
    skipped: [],
    splitAtSpaces,
    canSplitAtSpaces: entries.some((entry) => entry.includes(' ')),
  };
  for (const entry of entries.flatMap((one) => (splitAtSpaces ? one.split(' ') : [one])).filter(Boolean)) {
    if (fields.word.safeParse(entry).success) list.words.push({ text: entry });
    else list.skipped.push({ text: entry, reason: 'Longer than 40 letters', index: list.words.length });
  }
  return list;
}

export function restoreSkipped(text: string, languageTag: string): PastedWord[] {
  const { words } = parseWordList(text, languageTag);
  return words.length > 0 ? words : [{ text: tidyWord(text) }];
}

export function holdsSeveralEntries(text: string, languageTag: string): boolean {
  return parseWordList(text, languageTag).words[0]?.text !== tidyWord(text) && text.trim() !== '';
}
