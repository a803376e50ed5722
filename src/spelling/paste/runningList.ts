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
import { LIST_NAMES, PRACTICE_STEPS } from './vocabulary';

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
  const andAt = (part: string): number => part.split(' ').findIndex((word) => conjunctions.includes(word));
  const [last = '', others] = [parts.at(-1), parts.slice(0, -1)];
  const [words, at] = [last.split(' '), andAt(last)];
  if (at < 0 || at === words.length - 1 || others.some((part) => andAt(part) > 0)) return parts;
  return [...others, words.slice(0, at).join(' '), words.slice(at + 1).join(' ')].filter(hasLetters);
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
    return endsSentence(text) && parts.some((part) => part.length > 6) ? undefined : parts;
  const long = parts.filter((part) => size(part) > 3).length;
  const proseLike = !startsSmall(text) && endsSentence(text);
  if (proseLike && (long > 0 || size(text) > parts.length * 2)) return undefined;
  return long * 2 < parts.length ? parts : undefined;
}

export function readList(parts: string[], context: Context): Item[] {
  return parts.flatMap((part) => {
    const items = readPiece(part, size(part) < 3 && !(hasDigits(part) && plainWords(part).some(isTitleWord)));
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
