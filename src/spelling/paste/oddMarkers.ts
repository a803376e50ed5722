import type { Line } from './items';
import { runsOf } from './shape';

/** "a)", "B.", "iv." and the letters that Word gives for its bullets. */
const LETTER_MARKER = /^ *(?:\(?(?:[a-z]|[ivx]{2,4})[.)]\s+|[ov](?:\t| {2})|[Øü]\s+)(?=\S)/i;
const LATER_LETTER = /\s\(?[a-z][.)]\s(?=\s*\S)/gi;

/** One such marker alone may be part of a word, such as "T. rex". */
function withLettersAsBullets(lines: Line[]): Line[] {
  const lettered = lines.filter(({ text }) => LETTER_MARKER.test(text));
  if (lettered.length < 2 && !/^ *\(?a[.)] .*\s\(?b[.)] /i.test(lettered[0]?.text ?? '')) return lines;
  return lines.map((line) => {
    if (!LETTER_MARKER.test(line.text)) return line;
    const text = line.text.replace(LETTER_MARKER, '• ');
    // In a word's sentence, a lone letter and a stop are its own: "so do I. We all do."
    return { ...line, text: /:| [-–—] /.test(text) ? text : text.replace(LATER_LETTER, ' • ') };
  });
}

/** "1st", "1º", "No. 1", "Q1", "2.1", and a number that a PDF has joined to its word. */
const ODD_NUMBER =
  /^ *(?:(?:no|nr|n°|№|q)\.? ?|\d{1,2}\.)?(\d{1,4})(?:(?:st|nd|rd|th|\.?[º°ª])?[.):]?\s+(?=\p{L})|(?=\p{L}{3}))/iu;

/** Such a number is a marker only if the lines count up: "3rd Grade" alone is a title. */
function withNumbersPlain(lines: Line[]): Line[] {
  const numberOf = ({ text }: Line): number => Number(ODD_NUMBER.exec(text)?.[1]);
  return runsOf(lines, (a, b) => numberOf(b) === numberOf(a) + 1).flatMap((run) =>
    run.map((line) =>
      run.length > 1 && !/^ *\d+[.):]?\s/.test(line.text)
        ? { ...line, text: line.text.replace(ODD_NUMBER, '$1. ') }
        : line,
    ),
  );
}

const CHINESE_NUMBER =
  /^ *(?:[一二三四五六七八九十]{1,3}[、.．]|[(（][一二三四五六七八九十]{1,3}[)）])(?=[^、，]+$)/;

/** "一、" numbers words when such lines follow one another, and otherwise sections. */
function withChineseNumbersPlain(lines: Line[]): Line[] {
  return runsOf(lines, (a, b) => CHINESE_NUMBER.test(a.text) && CHINESE_NUMBER.test(b.text)).flatMap((run) =>
    run.map((line) => {
      const heads = run.length === 1 && lines.length > 1 && !/[:：]\s*\S/.test(line.text);
      return { ...line, text: line.text.replace(CHINESE_NUMBER, heads ? '# ' : '• ') };
    }),
  );
}

/** Rewrites, as plain numbers and bullets, the markers that only other lines show to be markers. */
export function withPlainMarkers(lines: Line[]): Line[] {
  return withChineseNumbersPlain(withNumbersPlain(withLettersAsBullets(lines)));
}
