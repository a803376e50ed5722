import { splitAtCommas } from './cells';
import { isEntry, type Item, REASONS } from './items';
import { courtesyNotice, isDate, isTitleWord, noticeFor } from './notices';
import {
  endsSentence,
  hasDigits,
  hasLetters,
  isMostly,
  plain,
  plainWords,
  startsSmall,
  tokens,
  UNSPACED_SCRIPT,
} from './shape';
import { ABBREVIATIONS, LIST_NAMES, PRACTICE_STEPS } from './vocabulary';

/** `labels` counts the labels already taken off the line, which bounds the recursion. */
export type Context = { conjunctions: string[]; marked: boolean; numbered: boolean; labels: number };

export const skip = (text: string, reason: string): Item[] => (hasLetters(text) ? [{ text, reason }] : []);
/** The number of words, not counting a note in brackets. */
export const size = (text: string): number => tokens(text.replace(/\([^()]{0,80}\)/g, '')).length;

/** Text with no list in it: one entry, unless it looks like something else. */
export function readPiece(text: string, marked: boolean): Item[] {
  if (!hasLetters(text)) return [];
  const notice = noticeFor(text.replace(/ \([^()]{0,200}\)$/, ''), marked);
  if (notice?.sure) return skip(text, notice.reason);
  const unspaced = tokens(text).every((token) => UNSPACED_SCRIPT.test(token));
  return (unspaced ? tokens(text) : [text]).map((piece) => ({ text: piece, marked, doubt: notice?.reason }));
}

/** "knife and knot" ends a list of two or more, unless "and" is inside other entries too. */
function withLastAndSplit(parts: string[], conjunctions: string[]): string[] {
  const andAt = (part: string): number =>
    part
      .toLowerCase()
      .split(' ')
      .findIndex((word) => conjunctions.includes(word));
  const [last = '', others] = [parts.at(-1), parts.slice(0, -1)];
  // Chinese has no spaces around its "and", which is also part of words such as 共和国.
  const unspaced = /^(\S{2,4})和(\S{2,4}。?)$/.exec(last);
  if (unspaced) return [...others, ...unspaced.slice(1)];
  const words = last.split(' ');
  // In "but, or and so", the first of the two is a word.
  const at = andAt(last) === 0 && words.length > 2 && conjunctions.includes(words[1] ?? '') ? 1 : andAt(last);
  if (at < 0 || at === words.length - 1 || others.some((part) => andAt(part) > 0)) return parts;
  return [...others, words.slice(0, at).join(' '), words.slice(at + 1).join(' ')].filter(hasLetters);
}

/** Whether the stop after a word, such as "Mr." or "T.", is its own. */
export const isAbbreviation = (word: string): boolean =>
  plain(word).length < 2 || ABBREVIATIONS.has(plain(word));

/** "Cat. Dog. Hat." is a list, as dictation and some keyboards write one. */
export function withStopsAsCommas(text: string): string {
  const start = text.slice(0, 80).search(/[:：]/) + 1;
  const parts = text
    .slice(start)
    .replace(/\. |。/g, '$&\n')
    .split('\n')
    .filter(hasLetters);
  const wordsIn = (part: string): number =>
    UNSPACED_SCRIPT.test(part) ? Math.ceil(part.length / 4) : size(part);
  const isList =
    (parts.length > 2 || (parts.length === 2 && text.endsWith('.') && !isAbbreviation(parts[0] ?? ''))) &&
    parts.every((part) => wordsIn(part) <= 2) &&
    isMostly(parts, (part) => wordsIn(part) === 1);
  return isList ? text.slice(0, start) + parts.map((part) => part.trimEnd()).join(', ') : text;
}

/** The entries of a list written along a line, or nothing if its commas are those of a sentence or a title. */
export function listIn(text: string, conjunctions: string[]): string[] | undefined {
  const dashed = text.split(/ [-–—] /);
  const cut = (dashed.length > 2 ? dashed.flatMap(splitAtCommas) : splitAtCommas(text)).filter(hasLetters);
  if (cut.length < 2 || isDate(text) || PRACTICE_STEPS.test(plain(text)) || /[:：]/.test(text))
    return undefined;
  const parts = withLastAndSplit(cut, conjunctions);
  const isProse = (part: string): boolean => noticeFor(part)?.sure ?? false;
  if ((cut.length === 2 && courtesyNotice(text)) || (parts.length === 2 && parts.some(isProse)))
    return undefined;
  if (UNSPACED_SCRIPT.test(text))
    return endsSentence(text) && parts.filter((part) => part.length > 6).length * 3 >= parts.length
      ? undefined
      : parts;
  const long = parts.filter((part) => size(part) > 3).length;
  const proseLike = !startsSmall(text) && endsSentence(text);
  if (proseLike && (long > 0 || size(text) > parts.length * 2)) return undefined;
  return long * 2 < parts.length ? parts : undefined;
}

export function readList(parts: string[], context: Context): Item[] {
  return parts.flatMap((part, at) => {
    // Neither "etc." nor the plural ending in "die Katze, -n" is to be spelt.
    const ending = parts.length === 2 && size(parts[0] ?? '') === 2 && part.startsWith('-');
    if (at > 0 && (ending || (part === 'etc.' && !parts[0]?.endsWith('.')))) return skip(part, REASONS.note);
    const items = readPiece(
      part.replace(/。$/, ''),
      size(part) < 3 && !(hasDigits(part) && plainWords(part).some(isTitleWord)),
    );
    return items.map((item) => (isEntry(item) ? { text: item.text, marked: context.marked } : item));
  });
}

/** "This week's words are cat, dog and hat." */
export function readAfterLeadIn(text: string, context: Context): Item[] | undefined {
  const announces = (part: string): boolean =>
    size(part) >= 3 &&
    plainWords(part).some((word) => LIST_NAMES.has(word) || /^(?:practi[sc]e|learn)$/.test(word));
  const opening = splitAtCommas(text).slice(0, 2).find(announces);
  if (opening === undefined) return undefined;
  const start = text.indexOf(opening) + opening.lastIndexOf(' ') + 1;
  const [first = '', ...others] = listIn(text.slice(start), context.conjunctions) ?? [];
  if (others.length < 2 || !isMostly(others, (part) => size(part) === 1) || LIST_NAMES.has(plain(first)))
    return undefined;
  return [...skip(text.slice(0, start), REASONS.label), ...readList([first, ...others], context)];
}
