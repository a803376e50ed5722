import { type Entry, isEntry, isSkip, type Item, REASONS, type Row } from './items';
import { isDate, isTitleWord } from './notices';
import { isMostly, plain, plainWords, runsOf, startsCapital, startsSmall, tokens, usesWord } from './shape';
import { LIST_NAMES, STOCK_PHRASE, WEEKDAYS } from './vocabulary';

/** A row that gave words. `lone` is its entry if that is all it has: only such a row can be a heading. */
type WordRow = { row: Row; entries: Entry[]; lone?: Entry; afterSignOff: boolean };

/** A name, a job and a school at most. */
const SIGNATURE_ROWS = 4;

function wordRows(rows: Row[]): WordRow[] {
  const found: WordRow[] = [];
  let rowsLeft = rows.filter((row) => row.items.some(isEntry)).length;
  let afterSignOff = false;
  for (const row of rows) {
    const entries = row.items.filter(isEntry);
    const [first] = entries;
    const lone = row.items.length === 1 && !first?.marked && !first?.phrase ? first : undefined;
    const previous = found.at(-1);
    // A bare "Thanks" signs off only when a blank line parts it from a list that has none inside.
    const setApart = row.afterBlank && (!previous?.lone || !previous.row.afterBlank);
    const signsOff =
      row.items.some((item) => isSkip(item) && item.reason === REASONS.signOff) ||
      (lone?.doubt === REASONS.signOff && setApart);
    const hasList = found.length > 1 || (previous?.entries.length ?? 0) > 1;
    if (signsOff && hasList && rowsLeft <= SIGNATURE_ROWS) afterSignOff = true;
    if (!first) continue;
    if (!lone || startsSmall(lone.text)) afterSignOff = false;
    found.push({ row, entries, lone, afterSignOff });
    rowsLeft -= 1;
  }
  return found;
}

/** A few bare lines that lead into numbered or comma-separated words are their headings. */
function leadingHeadings(rows: WordRow[]): WordRow[] {
  const listed = rows.filter(({ lone }) => !lone).flatMap(({ entries }) => entries).length;
  const runs = runsOf(rows, (a, b) => Boolean(a.lone) === Boolean(b.lone));
  return runs.flatMap((run, at) => {
    const next = runs[at + 1]?.[0]?.entries ?? [];
    if (!run[0]?.lone || run.length > 3 || run.length > listed) return [];
    const numbered = next[0]?.number !== undefined;
    const opensList = numbered || (next[0]?.marked ? at === 0 || run[0].row.afterBlank : next.length > 2);
    return run.filter(({ lone: { text = '', doubt } = {} }) => {
      if (opensList && (startsCapital(text) || doubt)) return true;
      return numbered && (!startsSmall(text) || tokens(text).length > 1);
    });
  });
}

/** "Monday" is a heading when the days take turns with groups of other words, and otherwise a word. */
function weekdayHeadings(rows: WordRow[]): WordRow[] {
  const isDay = (row?: WordRow): boolean => WEEKDAYS.has(plain(row?.lone?.text ?? ''));
  const [opening, ...runs] = runsOf(rows, (_, b) => !isDay(b));
  if (!opening || !isDay(opening[0]) || runs.length === 0) return [];
  const days = [opening, ...runs];
  const inBlocks = days.every(([day, word]) => day?.row.afterBlank && word?.row.afterBlank === false);
  return inBlocks || days.every((run) => run.length > 2) ? days.flatMap((run) => run.slice(0, 1)) : [];
}

/** What most of the list's entries are like. */
type Habits = { small: boolean; short: boolean; marked: boolean; paired: boolean; doubts: number };

function habitsOf(entries: Entry[]): Habits {
  const trusted = entries.filter(({ doubt }) => !doubt);
  return {
    small: isMostly(trusted, ({ text }) => startsSmall(text)),
    short: isMostly(trusted, ({ text }) => tokens(text).length < 3),
    marked: isMostly(entries, ({ marked }) => Boolean(marked)),
    paired: isMostly(entries, ({ phrase }) => Boolean(phrase)),
    doubts: entries.length - trusted.length,
  };
}

/** The first line is a title if it names the list, is set apart from it, or is capitalised unlike it. */
function opensWithTitle([first, second, third]: WordRow[], habits: Habits): boolean {
  if (!first?.lone || !second) return false;
  const { text, doubt } = first.lone;
  if (doubt && habits.doubts === 1 && plainWords(text).some((word) => LIST_NAMES.has(word))) return true;
  if (startsSmall(text)) return false;
  const setApart = second.row.afterBlank && third?.row.afterBlank === false && !WEEKDAYS.has(plain(text));
  const words = tokens(text);
  const shouted = text.length > 5 && text === text.toUpperCase() && startsCapital(text);
  const wordy = words.length > 2 || startsSmall(words[1] ?? '');
  return setApart || (habits.small && (shouted || (habits.short && wordy)));
}

/** "Monday | Tuesday" or "Red group | Blue group" above columns of lower-case words. */
function isColumnHeadings({ row, entries }: WordRow, next?: WordRow): boolean {
  const named = entries.some(({ text }) =>
    plainWords(text).some((word) => WEEKDAYS.has(word) || isTitleWord(word)),
  );
  const overSmall =
    next !== undefined && next.entries.length > 1 && next.entries.every(({ text }) => startsSmall(text));
  return (
    named &&
    overSmall &&
    /\S(?:\t| {2}| ?\|)/.test(row.text) &&
    entries.every(({ text, marked }) => !marked && startsCapital(text))
  );
}

/** Why a row is out of keeping with the rest of the list, if it is. */
function misfit(wordRow: WordRow, next: WordRow | undefined, habits: Habits): string | undefined {
  const { row, lone, entries, afterSignOff } = wordRow;
  if (isColumnHeadings(wordRow, next)) return REASONS.header;
  // "-tion" above "nation" is the pattern, not a word with a bullet.
  if (/^-\p{L}/u.test(row.text) && next?.lone?.text.endsWith(row.text.slice(1).trim())) return REASONS.title;
  if (!lone) return entries[0]?.phrase && !habits.paired ? entries[0].doubt : undefined;
  const { text, doubt } = lone;
  if (startsSmall(text)) return row.afterBlank && next ? doubt : undefined;
  if (afterSignOff) return REASONS.signOff;
  if (doubt === REASONS.sentence) return habits.short ? doubt : undefined;
  if (doubt) return habits.small || habits.marked ? doubt : undefined;
  const unlisted = habits.marked && habits.small && startsCapital(text) && tokens(text).length > 1;
  return unlisted ? REASONS.title : undefined;
}

/** "5 May" is the fifth word if the list has a fourth or a sixth, and otherwise a date. */
function strayDates(rows: WordRow[]): WordRow[] {
  const numbers = new Set(rows.flatMap(({ entries }) => entries.map(({ number }) => number)));
  return rows.filter(({ row, entries: [{ number = NaN } = {}] }) => {
    return (
      /^\d+ \S+\s*$/.test(row.text) &&
      isDate(row.text) &&
      !numbers.has(number - 1) &&
      !numbers.has(number + 1)
    );
  });
}

/** Skips the rows that could be words on their own, but that the rest of the list shows to be something else. */
function withoutHeadings(rows: Row[]): Row[] {
  const found = wordRows(rows);
  const reasons = new Map(strayDates(found).map(({ row }) => [row, REASONS.date]));
  const all = found.filter(({ row }) => !reasons.has(row));
  const habits = habitsOf(all.flatMap((row) => row.entries));
  const title = opensWithTitle(all, habits) ? all.slice(0, 1) : [];
  for (const { row, lone } of [...title, ...leadingHeadings(all), ...weekdayHeadings(all)]) {
    reasons.set(row, lone?.doubt ?? REASONS.title);
  }
  all.forEach((wordRow, at) => {
    const reason = misfit(wordRow, all[at + 1], habits);
    if (reason) reasons.set(wordRow.row, reason);
  });
  return rows.map((row) => {
    const reason = reasons.get(row);
    return reason ? { ...row, items: [{ text: row.text, reason }] } : row;
  });
}

/** A sentence beside or under a word, that uses the word, is its phrase. */
function withSentencesAttached(rows: Row[]): Row[] {
  let previous: Item | undefined;
  return rows.map((row) => {
    const items = row.items.filter((item, at) => {
      const word = previous;
      previous = item;
      if (!word || isSkip(word) || word.phrase || (isEntry(item) && item.doubt !== REASONS.sentence))
        return true;
      if (isSkip(item) && item.reason !== REASONS.sentence) return true;
      const beside = at > 0 && /\t| {2}|\||__/.test(row.text);
      const under = at === 0 && !row.afterBlank && !STOCK_PHRASE.test(plain(item.text));
      if (!(beside || under) || !usesWord(item.text, word.text)) return true;
      word.phrase = item.text.replace(/^[^:]{1,20}: /, '');
      delete word.doubt;
      return false;
    });
    return { ...row, items };
  });
}

/** Columns that were flattened into rows ("1. boat 3. road") go back into the order of their numbers. */
function inNumberOrder(items: Item[]): Item[] {
  const numberOf = (item: Item): number | undefined => (isEntry(item) ? item.number : undefined);
  let seen = new Set<number | undefined>();
  const sections = runsOf(items, (a, b) => {
    seen.add(numberOf(a));
    const restarts = seen.has(numberOf(b)) && numberOf(a) !== numberOf(b);
    const together = numberOf(a) !== undefined && numberOf(b) !== undefined && !restarts;
    if (!together) seen = new Set();
    return together;
  });
  return sections.flatMap((section) => {
    const numbers = section.map((item) => numberOf(item) ?? 0);
    const sideBySide = numbers[0] === numbers[1] || numbers.some((number) => number < (numbers[0] ?? 0));
    return sideBySide ? section : section.sort((a, b) => (numberOf(a) ?? 0) - (numberOf(b) ?? 0));
  });
}

/** Settles what no line can say on its own. */
export function arrange(rows: Row[]): Item[] {
  return inNumberOrder(withoutHeadings(withSentencesAttached(rows)).flatMap((row) => row.items));
}
