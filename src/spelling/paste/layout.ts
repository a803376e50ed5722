import { roleNamed } from './columns';
import { withoutHeadings } from './headings';
import { isEntry, isSkip, type Item, REASONS, type Row } from './items';
import { endsSentence, plain, runsOf, startsSmall, tokens, usesWord } from './shape';
import { STOCK_PHRASE } from './vocabulary';

/** The label and the word of a row that was read as a word and its meaning. */
function asLabelled({ text: line, items: [first, second, third] }: Row): Item[] | undefined {
  if (!first || isSkip(first) || first.marked || third) return undefined;
  const note = second && isSkip(second) && second.reason === REASONS.note && !line.includes('(');
  const word = (second ? note && second.text : first.doubt && first.phrase) || '';
  const fits = startsSmall(word) && !endsSentence(word) && tokens(word).length <= 3;
  return fits && !usesWord(word, first.text)
    ? [{ text: first.text, reason: REASONS.label }, { text: word }]
    : undefined;
}

/** Among labelled rows, "New: bus stop" is one more. */
function withLabelsAlike(rows: Row[]): Row[] {
  const labelled = rows.filter(
    ({ items: [first, second] }) => first && isSkip(first) && first.reason === REASONS.label && second,
  );
  if (labelled.length === 0 || rows.filter(asLabelled).length > labelled.length) return rows;
  return rows.map((row) => ({ ...row, items: asLabelled(row) ?? row.items }));
}

/** A sentence beside or under a word, that uses the word, is its phrase. */
function withSentencesAttached(rows: Row[]): Row[] {
  let previous: Item | undefined;
  return rows.map((row) => {
    const items = row.items.filter((item, at) => {
      const word = previous;
      previous = item;
      if (!word || isSkip(word) || word.phrase) return true;
      const example = isEntry(item) && roleNamed(item.text) === 'phrase' ? item.phrase : undefined;
      if (isEntry(item) && !example && item.doubt !== REASONS.sentence) return true;
      const sentence = example ?? item.text;
      if (isSkip(item) && item.reason !== REASONS.sentence) return true;
      const beside = at > 0 && /\t| {2}|\||__/.test(row.text);
      const under = at === 0 && !row.afterBlank && !STOCK_PHRASE.test(plain(item.text));
      if (!(beside || under) || !usesWord(sentence, word.text)) return true;
      word.phrase = sentence.replace(/^(?:[^:]{1,20}:|e\.g\.,?) /, '');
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
  return inNumberOrder(
    withoutHeadings(withSentencesAttached(withLabelsAlike(rows))).flatMap((row) => row.items),
  );
}
