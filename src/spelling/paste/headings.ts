import { roleNamed } from './columns';
import { type Entry, isEntry, isSkip, REASONS, type Row } from './items';
import { isDate, isTitleWord } from './notices';
import { isMostly, plain, plainWords, runsOf, startsCapital, startsSmall, tokens } from './shape';
import { LIST_NAMES, MONTHS, WEEKDAYS } from './vocabulary';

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

const isCalendarWord = (text: string): boolean => WEEKDAYS.has(plain(text)) || MONTHS.has(plain(text));

/** "Nouns" and "Verbs" are headings when each opens a block of lower-case words. */
function blockHeadings(rows: WordRow[]): WordRow[] {
  const found = rows.filter(({ row, lone }, at) => {
    const [next, after] = [rows[at + 1], rows[at + 2]];
    if (!lone || !row.afterBlank || !startsCapital(lone.text) || lone.text.length < 3) return false;
    const opensBlock = next?.row.afterBlank === false || after?.row.afterBlank === false;
    return (
      opensBlock &&
      [next, after].every(
        (below) => !below || (below.row.afterBlank && below === after) || startsSmall(below.row.text),
      )
    );
  });
  return found.length > 1 ? found : [];
}

/** A menu above a lower-case list, or a signature under it: a few capitalised rows, set apart from it. */
function margins(rows: WordRow[], inMessage: boolean): WordRow[] {
  const isFormal = ({ entries }: WordRow): boolean =>
    entries.every(
      ({ text, marked, phrase }) => !marked && !phrase && startsCapital(text) && !isCalendarWord(text),
    );
  const runs = runsOf(rows, (a, b) => isFormal(a) === isFormal(b));
  const [top = [], body = [], foot = []] = [
    runs[0],
    runs.find(([row]) => row && !isFormal(row)),
    runs.at(-1),
  ];
  const words = body.flatMap(({ entries }) => entries);
  const doubleSpaced = body.length > 1 && body.every(({ row }) => row.afterBlank);
  if (runs.length > 3 || doubleSpaced || !isMostly(words, ({ text }) => startsSmall(text))) return [];
  const isMenu = top !== body && top.length <= SIGNATURE_ROWS && words[0]?.number === 1;
  const isSignature =
    (inMessage || words[0]?.marked) &&
    foot !== body &&
    foot.length <= SIGNATURE_ROWS &&
    foot[0]?.row.afterBlank &&
    foot.some(({ lone }) => tokens(lone?.text ?? '').length > 1);
  return [...(isMenu ? top : []), ...(isSignature ? foot : [])];
}

/** What most of the list's entries are like. */
type Habits = {
  small: boolean;
  short: boolean;
  marked: boolean;
  paired: boolean;
  punctuated: boolean;
  starred: boolean;
  doubts: number;
  capitals: number;
  compounds: number;
  size: number;
};

const endsLikeSpeech = (text: string): boolean => /[,!،，！。]\s*$/.test(text.slice(-4));

function habitsOf(entries: Entry[]): Habits {
  const trusted = entries.filter(({ doubt }) => !doubt);
  return {
    small: isMostly(trusted, ({ text }) => startsSmall(text)),
    short: isMostly(trusted, ({ text }) => tokens(text).length < 3),
    marked: isMostly(entries, ({ marked }) => Boolean(marked)),
    paired: isMostly(entries, ({ phrase }) => Boolean(phrase)),
    doubts: entries.length - trusted.length,
    compounds: entries.filter(({ text }) => tokens(text).length > 1).length,
    size: entries.length,
    capitals: entries.filter(({ text }) => startsCapital(text) && !/^I\b/.test(text) && !isCalendarWord(text))
      .length,
    punctuated: isMostly(entries, ({ text }) => endsLikeSpeech(text)),
    starred: entries.some(({ text }) => text.endsWith('*')),
  };
}

/** The first line is a title if it names the list, is set apart from it, or is capitalised unlike it. */
function opensWithTitle([first, second, third]: WordRow[], habits: Habits, isTop: boolean): boolean {
  if (!first?.lone || !second) return false;
  const { text, doubt } = first.lone;
  if (doubt && habits.doubts === 1 && plainWords(text).some((word) => LIST_NAMES.has(word))) return true;
  if (startsSmall(text)) return false;
  const setApart = second.row.afterBlank && third?.row.afterBlank === false && !WEEKDAYS.has(plain(text));
  const words = tokens(text);
  const shouted = text.length > 5 && text === text.toUpperCase() && startsCapital(text);
  // "Ocean Life" could be "North Sea", unless it is the only entry of its kind in a list of some length.
  const unique =
    isTop &&
    !second.row.afterBlank &&
    habits.capitals === 1 &&
    habits.compounds === 1 &&
    startsCapital(text) &&
    habits.size > 4;
  const wordy = words.length > 1 && (unique || (words.length > 2 && isMostly(words, startsSmall)));
  return setApart || (habits.small && (shouted || (habits.short && wordy)));
}

/** Nothing tells "Animals" above lower-case words from "Egypt", or from a keyboard's own first capital. */
function possibleTitle([first, , third]: WordRow[], habits: Habits): Row | undefined {
  const text = first?.lone?.text ?? '';
  const standsOut =
    habits.small && habits.capitals === 1 && startsCapital(text) && text.length > 3 && !isCalendarWord(text);
  return standsOut && third ? first?.row : undefined;
}

/** "Monday | Tuesday" or "English | Spanish" above columns of lower-case words. */
function isColumnHeadings({ row, entries }: WordRow, next: WordRow | undefined, habits: Habits): boolean {
  const onlyCapitals = entries.length > 1 && entries.length === habits.capitals && habits.small;
  const named =
    onlyCapitals ||
    entries.some(({ text }) => plainWords(text).some((word) => WEEKDAYS.has(word) || isTitleWord(word)));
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
  if (isColumnHeadings(wordRow, next, habits)) return REASONS.header;
  // "-tion" above "nation" is the pattern, not a word with a bullet.
  if (/^-\p{L}/u.test(row.text) && next?.lone?.text.endsWith(row.text.slice(1).trim())) return REASONS.title;
  const isFootnote = habits.starred && !next && /^\*+ ?\S+ \S/.test(row.text);
  if (isFootnote && (row.afterBlank || tokens(row.text).length > 2 || row.text.includes('=')))
    return REASONS.note;
  // In "Room 14 | Oak School", one cell gives the others away.
  const beside = row.items
    .filter(isSkip)
    .find(({ reason }) => reason === REASONS.title || reason === REASONS.name);
  if (beside && habits.small && entries.every(({ text, marked }) => !marked && startsCapital(text)))
    return beside.reason;
  if (!lone) return entries[0]?.phrase && !habits.paired ? entries[0].doubt : undefined;
  const { text, doubt } = lone;
  if (startsSmall(text)) return row.afterBlank && next ? doubt : undefined;
  if (afterSignOff) return REASONS.signOff;
  if (habits.paired && roleNamed(text)) return REASONS.header;
  // Punctuation that the other lines lack shows a greeting in any language.
  const addresses =
    (habits.small || !startsCapital(text)) &&
    endsLikeSpeech(row.text) &&
    (text.length > 4 || tokens(text).length > 1);
  if (addresses && !habits.punctuated) return doubt ?? REASONS.greeting;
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
export function withoutHeadings(rows: Row[]): Row[] {
  const found = wordRows(rows);
  const reasons = new Map(strayDates(found).map(({ row }) => [row, REASONS.date]));
  const all = found.filter(({ row }) => !reasons.has(row));
  const habits = habitsOf(all.flatMap((row) => row.entries));
  const inMessage = rows.some(({ items }) =>
    items.filter(isSkip).some(({ reason }) => reason === REASONS.link || reason === REASONS.greeting),
  );
  const title = opensWithTitle(all, habits, all[0]?.row === rows[0]) ? all.slice(0, 1) : [];
  for (const { row, lone } of [
    ...title,
    ...leadingHeadings(all),
    ...weekdayHeadings(all),
    ...blockHeadings(all),
    ...margins(all, inMessage),
  ]) {
    reasons.set(row, lone?.doubt ?? REASONS.title);
  }
  all.forEach((wordRow, at) => {
    const reason = misfit(wordRow, all[at + 1], habits);
    if (reason) reasons.set(wordRow.row, reason);
  });
  const unsure = possibleTitle(all, habits);
  return rows.map((row) => {
    const reason = reasons.get(row);
    if (reason) return { ...row, items: [{ text: row.text, reason }] };
    return row === unsure ? { ...row, items: row.items.map((item) => ({ ...item, mayBeTitle: true })) } : row;
  });
}
