import { numberIn } from './grades';
import { isTitleWord } from './notices';
import {
  hasDigits,
  hasLetters,
  isMostly,
  isSentence,
  plain,
  plainWords,
  startsSmall,
  tokens,
  usesWord,
} from './shape';
import { COLUMN_NAMES, LIST_NAMES, WEEKDAYS } from './vocabulary';

export type Role = 'word' | 'phrase' | 'grade' | 'number' | 'other';

/** Enough rows and columns to tell what a table holds. */
const SAMPLE = 50;

export function roleNamed(cell: string): Role | undefined {
  const words = plainWords(cell);
  if (words.length === 0) return /[#№]/.test(cell) ? 'number' : undefined;
  if (words.length > 4) return undefined;
  const named = (names: Set<string>): boolean =>
    names.has(words.join(' ')) || words.some((word) => names.has(word));
  if (named(COLUMN_NAMES.phrase)) return 'phrase';
  if (named(COLUMN_NAMES.other) || named(WEEKDAYS)) return 'other';
  if (hasDigits(cell)) return undefined;
  if (named(COLUMN_NAMES.grade)) return 'grade';
  if (named(COLUMN_NAMES.number)) return 'number';
  return named(LIST_NAMES) || /^(?:term|text)$/.test(words.join(' ')) ? 'word' : undefined;
}

/** "Words | Bonus" heads two lists. */
const SECOND_LIST = /\b(?:challenge|bonus|tricky|extension)\b/i;

const isNumber = (cell = ''): boolean => numberIn(cell) !== undefined;

/** The roles that a row of headings gives its columns. "word, test, week" is a list, not headings. */
export function rolesFromHeader(cells: string[], next: string[], delimiter: string): Role[] | undefined {
  const isData = (cell: string, at: number): boolean =>
    isSentence(cell) || (isNumber(cell) && isNumber(next[at]));
  if (cells.length > SAMPLE) return undefined;
  const roles = cells.map(roleNamed);
  const below = (role: Role): string => next[roles.indexOf(role)] ?? '';
  if (!roles.includes('word') || tokens(below('word')).length > 4 || cells.some(isData)) return undefined;

  const filled = cells.filter((cell) => cell.trim() !== '');
  const namesOthers = roles.some((role) => role && role !== 'word');
  const allNamed = namesOthers && roles.filter(Boolean).length === filled.length;
  const holdsData = tokens(below('phrase')).length > 2 || isNumber(below('grade'));
  const overSmall = delimiter !== ',' && filled.length > 1 && startsSmall(below('word'));
  const standsOut = !filled.some(startsSmall) && (namesOthers || overSmall);
  if (!allNamed && !holdsData && !standsOut) return undefined;
  return roles.map((role, at) => role ?? (SECOND_LIST.test(cells[at] ?? '') ? 'word' : 'other'));
}

function countsUp(numbers: (number | undefined)[]): boolean {
  return numbers.every((number, at) => at === 0 || number === 1 || number === (numbers[at - 1] ?? NaN) + 1);
}

function roleOfColumn(rows: string[][], at: number, wordAt: number | undefined): Role {
  const filled = rows.filter((row) => hasLetters(row[at] ?? '') || hasDigits(row[at] ?? ''));
  const cells = filled.map((row) => (row[at] ?? '').trim());
  if (cells.length === 0) return 'other';
  if (isMostly(cells, (cell) => numberIn(cell) !== undefined)) {
    const numbers = cells.map(numberIn).filter((number) => number !== undefined);
    const plainNumbers = !isMostly(cells, hasLetters) && !numbers.includes(0);
    // Before the word, numbers that count up are row numbers. After it, it takes more rows to be sure.
    const rising = new Set(numbers).size > 1 || numbers.length === 1;
    const counting = countsUp(numbers) && rising && (wordAt === undefined || numbers.length > 4);
    const unique = wordAt === undefined && new Set(numbers).size === numbers.length && numbers.includes(1);
    return plainNumbers && (counting || unique || isMostly(numbers, (number) => number > 12))
      ? 'number'
      : 'grade';
  }
  const isPhrase = (row: string[]): boolean => {
    const cell = (row[at] ?? '').trim();
    if (wordAt !== undefined && usesWord(cell, row[wordAt] ?? '') && tokens(cell).length !== 2) return true;
    return !startsSmall(cell) && (isSentence(cell) || tokens(cell).length >= 5);
  };
  if (isMostly(filled, isPhrase)) return 'phrase';
  return isMostly(cells, (cell) => tokens(cell).length <= 3 && !/:| [-–—] /.test(cell)) ? 'word' : 'other';
}

/** The roles that the cells themselves suggest. Rows that hold nothing but words and numbering are no table. */
export function rolesFromCells(allRows: string[][]): Role[] | undefined {
  const rows = allRows.slice(0, SAMPLE);
  const width = Math.max(...rows.map((row) => row.length));
  if (width > SAMPLE) return undefined;
  const roles: Role[] = [];
  for (let at = 0; at < width; at += 1) {
    const wordAt = roles.lastIndexOf('word');
    roles.push(roleOfColumn(rows, at, wordAt < 0 ? undefined : wordAt));
  }
  const count = (wanted: Role): number => roles.filter((role) => role === wanted).length;
  const first = roles.indexOf('word');
  if (first < 0 || count('phrase') + count('grade') === 0) return undefined;
  // In "1 | boat | 3 | road" every number belongs to the word after it.
  const numbered = roles.every((role, at) => role !== 'word' || /number|grade/.test(roles[at - 1] ?? ''));
  if (numbered && count('word') > 1 && count('phrase') === 0) return undefined;
  const isTitle = (cell = ''): boolean => /[:\d]/.test(cell) && plainWords(cell).some(isTitleWord);
  const isDate = rows.length === 1 && WEEKDAYS.has(plain(rows[0]?.[first] ?? ''));
  if (isDate || isMostly(rows, (row) => isTitle(row[first]))) return undefined;
  const sideBySide = count('word') <= Math.max(count('phrase'), count('grade'));
  return roles.map((role, at) => {
    if (sideBySide && count('word') > 1) return role;
    return role === 'number' || roles.indexOf(role) === at ? role : 'other';
  });
}
