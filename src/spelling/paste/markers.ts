import { isDate, isTitleWord } from './notices';
import { hasLetters, plainWords, tokens, withPlainDigits } from './shape';

/** Part of a line, without the number or bullet that stood before it. */
export type Segment = { text: string; marked: boolean; number?: number };

/** "1.", "2)", "(3)", "#4", "5 -" or a bare "6", at the start or after a gap. Not "1.5", "10:30" or "3-D". */
const NUMBER =
  /(^|[\s,;|、，،\u3040-\u9fff])[(（[#]?(\p{Nd}{1,4})(?:( ?(?:\.\)|\.-|[.)）\]:、．]|[,;](?=\p{L})|\/(?=\s)|[-–](?=\s|\p{L}{2})))(?!\p{Nd})|(?=[\s|]|$))/gu;
const BULLETS = /[•·●○◦▪▫■□▢‣⁃►▶▸→⇒①-⑳\uf000-\uf0ff]/;
const OPENING_BULLET = /^(?:[-–—+] ?|\* |\[[ xX]?\] ?|\( ?\) ?){1,3}/;

function byBullets(text: string): Segment[] {
  const rest = text.replace(OPENING_BULLET, '');
  return rest.split(BULLETS).map((part, at) => ({ text: part, marked: at > 0 || rest !== text }));
}

type Marker = { start: number; end: number; number: number; bare: boolean };

const isShort = (text: string): boolean => tokens(text).length <= 3 && !/:| [-–—] /.test(text);

/** A number inside a word's sentence ("I am 5. He is 6.") does not start a new entry. */
function startsEntry(marker: Marker, previous: Marker, between: string): boolean {
  if (/(?:\t| {2}|\|) ?$/.test(between.slice(-3))) return true;
  if (marker.bare !== previous.bare) return false;
  return isShort(between) || (!marker.bare && marker.number === previous.number + 1);
}

/** "15 January 2027" and "10 words to learn" open with a number that numbers nothing. */
function isCount(text: string): boolean {
  const words = plainWords(text);
  const mayBeMonth = /^\d+ \S+$/.test(text);
  return (
    (isDate(text) && !mayBeMonth) ||
    (words.length > 1 && words.length <= 6 && /^[^\d]*$/.test(text.slice(4)) && words.some(isTitleWord))
  );
}

function findMarkers(text: string): Marker[] {
  const markers: Marker[] = [];
  let passed = 0;
  for (const { 0: whole, 1: gap = '', 2: digits = '', 3: punctuation, index } of text.matchAll(NUMBER)) {
    const start = index + gap.length;
    const marker = {
      start,
      end: index + whole.length,
      number: Number(withPlainDigits(digits)),
      bare: !punctuation,
    };
    const previous = markers.at(-1);
    if (!previous && (hasLetters(text.slice(0, start)) || (marker.bare && isCount(text)))) break;
    // After a false start, only the end of the text passed over is looked at, to keep the time linear.
    const from = passed > 0 ? Math.max(previous?.end ?? 0, start - 80) : (previous?.end ?? 0);
    if (!previous || startsEntry(marker, previous, text.slice(from, start))) {
      markers.push(marker);
      passed = 0;
    } else passed += 1;
  }
  return markers;
}

/** Cuts a line at its numbers or bullets. A line without any is one unmarked segment. */
export function splitAtMarkers(line: string): Segment[] {
  const text = line.trim();
  const markers = findMarkers(text);
  if (markers.length === 0) return byBullets(text).filter((segment) => hasLetters(segment.text));
  return markers
    .map(({ end, number }, at) => ({ text: text.slice(end, markers[at + 1]?.start), marked: true, number }))
    .filter((segment) => hasLetters(segment.text));
}
