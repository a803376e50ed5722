import { splitAtCommas, splitAtGaps } from './cells';
import { type Entry, isEntry, type Item, REASONS } from './items';
import { splitAtMarkers } from './markers';
import { courtesyNotice, isAddress, isDate, isTitleWord, noticeFor } from './notices';
import {
  endsSentence,
  hasDigits,
  hasLetters,
  isMostly,
  isSentence,
  plain,
  plainWords,
  startsCapital,
  startsSmall,
  tokens,
  UNSPACED_SCRIPT,
  usesWord,
} from './shape';
import { ABBREVIATIONS, FORM_FIELDS, LIST_NAMES, PRACTICE_STEPS, WEEKDAYS } from './vocabulary';

/** `labels` counts the labels already taken off the line, which bounds the recursion. */
type Context = { conjunctions: string[]; marked: boolean; numbered: boolean; labels: number };

const MOST_LABELS = 3;
const LABEL_END = /[:：](?!\/\/|\d)| [-–—=] |—| [-–](?=\p{Lu})|[-–] (?=\p{Lu})|=/u;

const skip = (text: string, reason: string): Item[] => (hasLetters(text) ? [{ text, reason }] : []);
const size = (text: string): number => tokens(text.replace(/\([^()]{0,80}\)/g, '')).length;

function readPiece(text: string, marked: boolean): Item[] {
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
function listIn(text: string, { conjunctions }: Context): string[] | undefined {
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

function readList(parts: string[], context: Context): Item[] {
  return parts.flatMap((part) => {
    const items = readPiece(part, size(part) < 3 && !(hasDigits(part) && plainWords(part).some(isTitleWord)));
    return items.map((item) => (isEntry(item) ? { text: item.text, marked: context.marked } : item));
  });
}

/** "This week's words are cat, dog and hat." */
function readAfterLeadIn(text: string, context: Context): Item[] | undefined {
  const [opening = '', ...others] = splitAtCommas(text);
  const words = opening.split(' ');
  const announces = plainWords(opening).some(
    (word) => LIST_NAMES.has(word) || /^(?:practi[sc]e|learn)$/.test(word),
  );
  if (words.length < 3 || !announces || others.length === 0) return undefined;
  const start = opening.lastIndexOf(' ') + 1;
  const parts = listIn(text.slice(start), context);
  if (!parts || parts.length < 3 || !isMostly(parts.slice(1), (part) => size(part) === 1)) return undefined;
  if (LIST_NAMES.has(plain(parts[0] ?? ''))) return undefined;
  return [...skip(text.slice(0, start).trim(), REASONS.label), ...readList(parts, context)];
}

function looksLikeLabel(text: string): boolean {
  const words = plainWords(text);
  const isWeekday = WEEKDAYS.has(words.join(' '));
  return (
    size(text) > 3 ||
    isWeekday ||
    noticeFor(text) !== undefined ||
    (!startsSmall(text) && words.some(isTitleWord))
  );
}

/** Two sides of a colon or a dash: a label and its words, or a word and its sentence. */
function readSides(text: string, left: string, right: string, context: Context): Item[] {
  const { marked, numbered } = context;
  const isField = FORM_FIELDS.has(plain(left)) && !startsSmall(left) && !numbered;
  const isLabel = isField || (numbered ? size(left) > 3 : looksLikeLabel(left));
  if (!hasLetters(right)) {
    return marked && !isLabel ? readPiece(left, marked) : skip(text, isField ? REASONS.label : REASONS.title);
  }
  const pair: Entry = { text: left, phrase: right, marked };
  const inner = { ...context, marked: false, labels: context.labels + 1 };
  const list = listIn(right, inner);
  const shortList = list !== undefined && isMostly(list, (part) => size(part) === 1);
  const illustrates = size(left) <= 3 && usesWord(right, left) && !shortList;
  if (illustrates && (!isLabel || (size(left) === 1 && isSentence(right)))) return [pair];
  if (isField) return skip(text, REASONS.label);

  const afterColon = /[:：]/.test(text.charAt(left.length) + text.charAt(left.length + 1));
  const namesGroup =
    afterColon &&
    !startsSmall(left) &&
    !marked &&
    !noticeFor(right)?.sure &&
    startsSmall(right) &&
    size(right) === 1;
  if (isLabel || namesGroup || (shortList && !numbered)) {
    const items = readSegments(right, inner);
    const entries = items.filter(isEntry);
    // "Week 3 - Long vowels" is all title.
    const isSubtitle =
      entries.length === 1 &&
      !entries[0]?.marked &&
      (hasDigits(left) || size(right) > 1) &&
      (!startsSmall(right) || !afterColon);
    if (entries.length === 0 || isSubtitle) return skip(text, noticeFor(text)?.reason ?? REASONS.title);
    return [...skip(left, REASONS.label), ...items];
  }
  if (size(right) > 1 || UNSPACED_SCRIPT.test(right)) {
    return [startsCapital(left) && !marked ? { ...pair, doubt: REASONS.sentence } : pair];
  }
  // "happy - happily" is two forms to learn. "chien - dog" is a word and a gloss.
  const related = plain(left).slice(0, 3) === plain(right).slice(0, 3);
  return [...readPiece(left, marked), ...(related ? readPiece(right, marked) : skip(right, REASONS.note))];
}

/** "harbour The boat is in the harbour.", and the test script "harbour. The boat is in the harbour. harbour". */
function wordThenSentence(text: string, marked: boolean): Entry | undefined {
  const [, word = '', rest = ''] = /^([^\s.]{1,40})[.,]? (["“¿¡]?\p{Lu}.*)$/u.exec(text) ?? [];
  const phrase = rest.replace(/([.!?]) (\S{1,41})$/, (end, stop: string, last: string) =>
    plain(last) === plain(word) ? stop : end,
  );
  return isSentence(phrase) && usesWord(phrase, word) ? { text: word, phrase, marked } : undefined;
}

/** Splits after full stops, but not those of "Mr." or of a number in a list. */
function sentencesIn(text: string): string[] {
  return text
    .replace(/[.!?] (?=\p{Lu})/gu, (gap, at: number) => {
      const before =
        text
          .slice(Math.max(0, at - 8), at)
          .split(' ')
          .at(-1) ?? '';
      return before.length < 2 || !hasLetters(before) || ABBREVIATIONS.has(plain(before))
        ? gap
        : `${gap.trim()}\n`;
    })
    .split('\n');
}

function readClause(text: string, context: Context): Item[] {
  const end = context.labels < MOST_LABELS && !isAddress(text) ? LABEL_END.exec(text) : null;
  const whole = listIn(text, context);
  const left = text.slice(0, end?.index);
  const dashesList = whole && text.split(/ [-–—] /).length > 2 && !looksLikeLabel(left);
  if (end && !dashesList && !/\([^)]*$/.test(left.slice(-80))) {
    const right = text.slice(end.index + end[0].length).trim();
    return hasLetters(left)
      ? readSides(text, left.trim(), right, context)
      : readClause(right, { ...context, labels: context.labels + 1 });
  }
  return (
    readAfterLeadIn(text, context) ?? (whole ? readList(whole, context) : readPiece(text, context.marked))
  );
}

function readCell(text: string, context: Context): Item[] {
  const pair = wordThenSentence(text, context.marked);
  if (pair) return [pair];
  const [first = '', ...more] = sentencesIn(text);
  const opening = readClause(first, context);
  if (more.length === 0) return opening;
  if (opening.some((item) => isEntry(item) && item.phrase)) return readClause(text, context);
  // A message may have its list in one sentence among others.
  const readings = [opening, ...more.map((sentence) => readClause(sentence, context))];
  const lists = readings.map((items) => items.filter(isEntry).length > 1);
  if (!lists.includes(true)) return readPiece(text, context.marked);
  return [first, ...more].flatMap((sentence, at) =>
    lists[at] ? (readings[at] ?? []) : skip(sentence, REASONS.sentence),
  );
}

function readSegments(line: string, outer: Context): Item[] {
  return splitAtMarkers(line).flatMap(({ text, marked, number }) => {
    const context = { ...outer, marked, numbered: number !== undefined };
    const cells = splitAtGaps(text)
      .map((cell) => cell.trim())
      .filter(hasLetters);
    const items = cells.flatMap((cell, at) => {
      const [inner] = at > 0 ? splitAtMarkers(cell) : [];
      return readCell(
        inner?.marked && inner.text.length > cell.length - 7 ? inner.text.trim() : cell,
        context,
      );
    });
    return items.map((item) => (isEntry(item) ? { ...item, number } : item));
  });
}

/** A line that says what it is, whatever words are in it. */
function wholeLineReason(text: string): string | undefined {
  if (/^#{1,6} /.test(text)) return REASONS.title;
  if (/^sep=.$/.test(text)) return REASONS.label;
  const words = plainWords(text);
  if (PRACTICE_STEPS.test(words.join(' ')) && words.length <= 8 && !startsSmall(text)) return REASONS.header;
  const blanks = text.split(/_{2,}/).filter(hasLetters);
  const isForm =
    text.includes('__') && blanks.every((part) => !startsSmall(part)) && FORM_FIELDS.has(words[0] ?? '');
  if (isForm && !/^\d/.test(text)) return REASONS.label;
  // A sentence with a gap to fill.
  return blanks.length > 0 && text.includes('__') && words.length > blanks.length + 1 && endsSentence(text)
    ? REASONS.sentence
    : undefined;
}

/** Reads a line that is not part of a table. */
export function readLine(line: string, conjunctions: string[]): Item[] {
  const text = line.trim();
  const reason = wholeLineReason(text);
  if (reason) return skip(text, reason);
  return readSegments(text, { conjunctions, marked: false, numbered: false, labels: 0 });
}
