import { splitAtGaps } from './cells';
import { type Entry, isEntry, type Item, REASONS } from './items';
import { splitAtMarkers } from './markers';
import { isAddress, isDate, isTitleWord, noticeFor } from './notices';
import {
  type Context,
  isAbbreviation,
  listIn,
  readAfterLeadIn,
  readList,
  readPiece,
  size,
  skip,
  withStopsAsCommas,
} from './runningList';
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
  UNSPACED_SCRIPT,
  usesWord,
} from './shape';
import { FORM_FIELDS, LINKING_WORDS, PRACTICE_STEPS, WEEKDAYS } from './vocabulary';

const MOST_LABELS = 3;
const LABEL_END =
  /[:：](?!\/\/|\d)| [-–—=~] |—| [-–](?=\p{Lu})|[-–] (?=\p{Lu})|(?:[-=]>|→)(?= \p{Lu}\S* \S+ \S)|=/u;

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

/** A line cut at its first colon or dash. */
type Sides = { text: string; left: string; right: string; colon: boolean };

function readLabelled({ text, left, right, colon }: Sides, context: Context): Item[] {
  const items = readSegments(right, { ...context, labels: context.labels + 1 });
  const [first, second] = items.filter(isEntry);
  // "Week 3 - Long vowels" is all title, but "Bonus: February" has a word.
  const wordy = hasDigits(left) || size(right) > 1;
  const namesTopic = size(right) > 1 && plainWords(right).some(isTitleWord);
  const isSubtitle = !second && !first?.marked && wordy && (!startsSmall(right) || !colon || namesTopic);
  if (!first || isSubtitle || (!second && isDate(right)))
    return skip(text, noticeFor(text)?.reason ?? REASONS.title);
  return [...skip(left, REASONS.label), ...items];
}

/** Whether an unknown left side names a group: "Nouns: cat", "red: cat, dog" or "ai - rain, wait". */
function namesGroup({ left, right, colon }: Sides, list: string[] | undefined, context: Context): boolean {
  if (!list) {
    // A meaning has small words in it, and a run of spellings seldom does.
    const loose =
      size(right) > 2 && !endsSentence(right) && !plainWords(right).some((word) => LINKING_WORDS.has(word));
    return (
      colon && !context.marked && !startsSmall(left) && startsSmall(right) && (size(right) === 1 || loose)
    );
  }
  const isPattern = isMostly(list, (word) => plain(word).includes(plainWords(left)[0] ?? ''));
  return !context.numbered && (colon || isPattern || !startsSmall(left));
}

/** The words after a label, unless their commas are those of the left side's sentence or meaning. */
function listOnRight({ left, right, colon }: Sides, context: Context): string[] | undefined {
  const parts = listIn(right, context.conjunctions) ?? [];
  const isProse = startsCapital(right) && isSentence(right) && parts.some((part) => size(part) > 1);
  if (isProse && (startsSmall(left) || usesWord(right, left))) return undefined;
  const longest = colon && !startsSmall(left) && startsSmall(right) ? 2 : 1;
  return isMostly(parts, (part) => size(part) <= longest) ? parts : undefined;
}

/** A label and its words, or a word and what is said about it. */
function readSides(sides: Sides, context: Context): Item[] {
  const { text, left, right } = sides;
  const { marked, numbered } = context;
  const isField = FORM_FIELDS.has(plain(left)) && !startsSmall(left) && !numbered;
  const isLabel = isField || (numbered ? size(left) > 3 : looksLikeLabel(left));
  if (!hasLetters(right)) {
    return marked && !isLabel ? readPiece(left, marked) : skip(text, isField ? REASONS.label : REASONS.title);
  }
  // "hope + ing = hoping" shows how its last word is made.
  if (left.includes('+') && size(right) === 1)
    return [...skip(left, REASONS.note), ...readPiece(right, marked)];
  const list = listOnRight(sides, context);
  const pair: Entry = { text: left, phrase: right, marked };
  const illustrates = !list && size(left) <= 3 && usesWord(right, left);
  if (illustrates && (!isLabel || (size(left) === 1 && isSentence(right)))) return [pair];
  // "Topic: volcano, lava" has words, and "Pattern: ai, ay" has none.
  const holdsWords =
    list?.every((part) => startsSmall(part) && size(part) === 1) &&
    isMostly(list, (part) => part.length > 3 && !part.includes('-'));
  if (isField && !holdsWords) return skip(text, REASONS.label);
  if (isLabel || namesGroup(sides, list, context)) return readLabelled(sides, context);
  if (
    !list &&
    (size(right) > 1 || (startsCapital(right) && endsSentence(right)) || UNSPACED_SCRIPT.test(right))
  ) {
    return [startsCapital(left) && !marked ? { ...pair, doubt: REASONS.sentence } : pair];
  }
  // "happy - happily" and "do not - don't" are two forms to learn. "chien - dog" is a word and a gloss.
  const opening = /['’]/.test(right) ? 1 : left.length > 3 ? 3 : 2;
  const related = !list && plain(left).slice(0, opening) === plain(right).slice(0, opening);
  return [...readPiece(left, marked), ...(related ? readPiece(right, marked) : skip(right, REASONS.note))];
}

/** "harbour The boat is in the harbour.", and the test script "harbour. The boat is in the harbour. harbour". */
function wordThenSentence(text: string, marked: boolean): Entry | undefined {
  const [, word = '', rest = ''] = /^([^\s.]{1,40})(?:[.,]? |-)(["“¿¡]?\p{Lu}.*)$/u.exec(text) ?? [];
  // In "New York: We flew to New York." the word goes on to the colon.
  if (/^(?:\S+ ){0,2}\S+(?::| [-–—=]) /.test(rest.slice(0, 120)) && startsCapital(word)) return undefined;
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
      return isAbbreviation(before) ? gap : `${gap.trim()}\n`;
    })
    .split('\n');
}

function readClause(text: string, context: Context): Item[] {
  const end = context.labels < MOST_LABELS && !isAddress(text) ? LABEL_END.exec(text) : null;
  const whole = listIn(text, context.conjunctions);
  const left = text.slice(0, end?.index);
  const dashesList =
    whole &&
    text.split(/ [-–—] /).length > 2 &&
    !looksLikeLabel(left) &&
    !whole.some((part) => isSentence(part) || size(part) > 3);
  if (end && !dashesList && !/\([^)]*$/.test(left.slice(-80))) {
    const right = text.slice(end.index + end[0].length).trim();
    return hasLetters(left)
      ? readSides({ text, left: left.trim(), right, colon: /[:：]/.test(end[0]) }, context)
      : readClause(right, { ...context, labels: context.labels + 1 });
  }
  return (
    readAfterLeadIn(text, context) ?? (whole ? readList(whole, context) : readPiece(text, context.marked))
  );
}

/** How a test's script gives each word. */
const ANNOUNCED = /^(?:spelling \w+: )?the word is:? (\S{1,42})$/i;

function readCell(cell: string, context: Context): Item[] {
  const announced = ANNOUNCED.exec(cell)?.[1];
  const entry = announced ? { text: announced, marked: true } : wordThenSentence(cell, context.marked);
  if (entry) return [entry];
  const text = withStopsAsCommas(cell);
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
  if (/^(?:#{1,6} |```|[-=]{3}.*\S \S.*[-=]{3}$)/.test(text.slice(0, 200))) return REASONS.title;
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
