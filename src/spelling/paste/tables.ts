import { delimiterOf, splitAtCommas, splitCells } from './cells';
import { type Role, rolesFromCells, rolesFromHeader } from './columns';
import { namesYear, numberIn, readGrade } from './grades';
import { type Entry, type Item, type Line, REASONS, type Row } from './items';
import { splitAtMarkers } from './markers';
import { noticeFor } from './notices';
import {
  endsSentence,
  hasLetters,
  isSentence,
  isWordPart,
  runsOf,
  startsSmall,
  tokens,
  usesWord,
} from './shape';

type CutLine = Line & { delimiter?: string; cells: string[] };

/** "harbour (3)", "harbour - Grade 3" and "harbour 3" are rows of two cells with nothing between them. */
const TRAILING_GRADE =
  /^(\D{1,60}?|\d{1,3}[.)]\D{1,60}?)(?: ?[:–—=] ?| - | ?\(| )((?:(?:grade|year|level) )?(?:\d{1,2}|K))\)?$/i;
const BEFORE_GRADE = 'before a grade';
const SPACES = '  ';

function cut(line: Line): CutLine {
  const delimiter = delimiterOf(line.text);
  if (delimiter) return { ...line, delimiter, cells: splitCells(line.text, delimiter) };
  if (line.text.trim().includes(SPACES) && !/[.):–—-] {2}| {2}[:–—-]/.test(line.text)) {
    return { ...line, delimiter: SPACES, cells: line.text.trim().split(/ {2,}/) };
  }
  const [, word, grade] = TRAILING_GRADE.exec(line.text.trimEnd()) ?? [];
  const graded =
    word && grade && !noticeFor(word) && !/^(?:grade|year|level|class|room|day|set|page)\b/i.test(word);
  return graded
    ? { ...line, delimiter: BEFORE_GRADE, cells: [word, grade] }
    : { ...line, cells: [line.text] };
}

/** Cells past the last heading are the rest of an unquoted sentence that had a comma in it. */
function fitted({ cells, delimiter }: CutLine, roles: Role[]): string[] {
  const at = roles.lastIndexOf('phrase');
  let extra = cells.length - roles.length;
  if (extra <= 0 || at < 0 || (delimiter !== ',' && delimiter !== ';')) return cells;
  while (extra > 0 && cells[at + extra]?.trim() === '') extra -= 1;
  return [
    ...cells.slice(0, at),
    cells.slice(at, at + extra + 1).join(delimiter),
    ...cells.slice(at + extra + 1),
  ];
}

/** One word with the cells that belong to it. */
function readRecord(cells: { role: Role; text: string }[], isLast: boolean, gradeHeading: string): Item[] {
  const cell = (wanted: Role): string => cells.find(({ role }) => role === wanted)?.text ?? '';
  const [word, phrase, grade] = [cell('word'), cell('phrase'), cell('grade')];
  if (!hasLetters(word)) return hasLetters(phrase) ? [{ text: phrase, reason: REASONS.noWord }] : [];
  const alone = !hasLetters(phrase) && !isWordPart(grade);
  const notice = noticeFor(word, !alone || cell('number') !== '');
  // A template explains its columns in brackets: "(required)".
  const reason = /^\([^()]*\)$/.test(word) ? REASONS.note : notice?.sure && notice.reason;
  if (reason) return [{ text: [word, phrase, hasLetters(grade) ? grade : ''].join(' ').trim(), reason }];

  const isSum = isLast && phrase === '' && /^(?:Total|TOTAL)$/.test(word);
  if (isSum) return [{ text: word, reason: REASONS.label }];

  const [segment, ...more] = splitAtMarkers(word);
  const text = segment && more.length === 0 ? segment.text : word;
  const entries: Entry[] = hasLetters(phrase)
    ? [{ text, phrase, marked: true }]
    : splitAtCommas(text).map((part) => ({ text: part, marked: true }));
  if (!isWordPart(grade)) return entries;
  const gradeLevel = readGrade(grade);
  if (gradeLevel === undefined) return [...entries, { text: `${word}: ${grade}`, reason: REASONS.grade }];
  return entries.map((entry) => ({ ...entry, gradeLevel, fromYear: namesYear(`${gradeHeading} ${grade}`) }));
}

function readTable(lines: CutLine[], roles: Role[], headings: string[] = []): Row[] {
  const gradeHeading = headings[roles.indexOf('grade')]?.slice(0, 40) ?? '';
  const unused = new Map<number, string[]>();
  const rows = lines.map((line): Row => {
    const records: { role: Role; text: string }[][] = [[]];
    fitted(line, roles).forEach((cell, at) => {
      const [role, text] = [roles[at] ?? 'other', cell.trim()];
      const held = (wanted: Role): boolean => records.at(-1)?.some((other) => other.role === wanted) ?? false;
      // A second word column starts a second table beside the first.
      if (role === 'word' && held('word')) records.push([]);
      const used = role === 'number' ? !hasLetters(text) : role !== 'other' && !held(role);
      if (used) records.at(-1)?.push({ role, text });
      else if (hasLetters(text)) {
        const column = Math.min(at, roles.length);
        if (!unused.has(column)) unused.set(column, []);
        unused.get(column)?.push(text);
      }
    });
    return {
      ...line,
      items: records.flatMap((record) => readRecord(record, line === lines.at(-1), gradeHeading)),
    };
  });
  for (const cells of unused.values())
    rows.at(-1)?.items.push({ text: cells.join(', '), reason: REASONS.column });
  return rows;
}

/** Headings in a language that we have no names for: short text over a column of grades or sentences. */
function isUnnamedHeader({ cells }: CutLine, roles: Role[]): boolean {
  const over = cells.filter((_, at) => /grade|phrase/.test(roles[at] ?? ''));
  const word = cells[roles.indexOf('word')] ?? '';
  const isHeading = (cell: string): boolean =>
    hasLetters(cell) &&
    numberIn(cell) === undefined &&
    tokens(cell).length <= 2 &&
    !/[.!?\d]/.test(cell) &&
    !usesWord(cell, word);
  const inOneStyle = over.every((cell) => startsSmall(cell) === startsSmall(word) && !cell.includes('/'));
  return over.length > 0 && over.every(isHeading) && inOneStyle;
}

function headerRow(line: CutLine): Row {
  const text = line.cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(', ');
  return { ...line, items: [{ text, reason: REASONS.header }] };
}

/** A lone row needs more proof: "Hello, here are the words." has the shape of a word and its sentence. */
function isBelievable(lines: CutLine[], roles: Role[]): boolean {
  const [{ cells, delimiter } = { cells: [] }, second] = lines;
  if (roles.filter((role) => role === 'other').length > 2 && delimiter === ',') return false;
  const [word = '', phrase] = [cells[roles.indexOf('word')], cells[roles.indexOf('phrase')]];
  if (second) return true;
  if (delimiter === BEFORE_GRADE) return startsSmall(word) && /[(:–—=-]/.test(lines[0]?.text ?? '');
  if (phrase !== undefined) return delimiter === '\t' || usesWord(phrase, word);
  return cells.length === 2 && (delimiter === '\t' || startsSmall(word));
}

/** Without headings, a comma inside a sentence cannot be told from one between cells, except by its space. */
function withSentencesWhole({ cells, delimiter }: CutLine): string[] {
  if (delimiter !== ',' && delimiter !== ';') return cells;
  const at = cells.findIndex(
    (cell, place) =>
      place > 0 && tokens(cell).length > 1 && !startsSmall(cell) && /^ \p{Ll}/u.test(cells[place + 1] ?? ''),
  );
  return at < 0 || at > 3 || !endsSentence(cells.at(-1) ?? '')
    ? cells
    : [...cells.slice(0, at), cells.slice(at).join(delimiter)];
}

function readUnheaded(lines: CutLine[]): (Row | Line)[] {
  // Rows with one cell above the first full one may be titles, which the layout decides.
  const start = lines.findIndex(({ cells }) => cells.filter(isWordPart).length > 1);
  if (start < 0) return lines;
  if (start > 0) return [...lines.slice(0, start), ...readUnheaded(lines.slice(start))];
  const [first, ...rest] = lines;
  if (!first) return [];
  const below = rest.length > 0 ? rolesFromCells(rest.map(withSentencesWhole)) : undefined;
  if (below && isUnnamedHeader(first, below)) return [headerRow(first), ...readTable(rest, below)];
  const roles = rolesFromCells(lines.map(withSentencesWhole));
  return roles && isBelievable(lines, roles) ? readTable(lines, roles) : lines;
}

/** A line with the headings that it stands under, which may be its own. */
type Placed = { line: CutLine; header?: Header };
type Header = { line: CutLine; delimiter: string; roles: Role[] };

function headerAt(line: CutLine, next: CutLine | undefined): Header | undefined {
  const { cells, delimiter } = line;
  if (!next || !delimiter || delimiter === BEFORE_GRADE) return undefined;
  const below =
    delimiter !== SPACES && next.text.includes(delimiter) ? splitCells(next.text, delimiter) : next.cells;
  const roles = rolesFromHeader(cells, below, delimiter);
  return roles && { line, delimiter, roles };
}

function underHeaders(lines: CutLine[]): Placed[] {
  let header: Header | undefined;
  return lines.map((line, at): Placed => {
    header = headerAt(line, lines[at + 1]) ?? header;
    if (!header) return { line };
    const { delimiter } = header;
    if (line.delimiter === delimiter) return { line, header };
    // Under headings, a sentence's own punctuation does not change the delimiter.
    if (delimiter !== SPACES && line.text.includes(delimiter)) {
      return { line: { ...line, delimiter, cells: splitCells(line.text, delimiter) }, header };
    }
    if (line.afterBlank) header = undefined;
    return { line };
  });
}

/** A sheet's first rows may name the class, or groups of its columns, before the row that names each. */
function isAboveHeader(lines: CutLine[], header: Header | undefined): boolean {
  if (!header || lines.length > 3 || lines[0]?.delimiter !== header.delimiter) return false;
  const inHeadingCase = ({ text }: CutLine): boolean => !startsSmall(text) || startsSmall(header.line.text);
  return lines.every((line) => inHeadingCase(line) && !line.cells.some(isSentence));
}

/** Reads the lines that are rows of a table, and leaves the others as they are. */
export function readTables(lines: Line[]): (Row | Line)[] {
  const placed = underHeaders(lines.map(cut));
  const runs = runsOf(placed, (a, b) => a.header === b.header && a.line.delimiter === b.line.delimiter);
  return runs.flatMap((run, at) => {
    const [header, body] = [run[0]?.header, run.map(({ line }) => line)];
    if (!header)
      return isAboveHeader(body, runs[at + 1]?.[0]?.header) ? body.map(headerRow) : readUnheaded(body);
    const rows = readTable(
      body.filter((line) => line !== header.line),
      header.roles,
      header.line.cells,
    );
    return body[0] === header.line ? [headerRow(header.line), ...rows] : rows;
  });
}
