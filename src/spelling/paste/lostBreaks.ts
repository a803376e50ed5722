import type { Line } from './items';
import { isTitleWord } from './notices';
import { plain } from './shape';

const BEFORE_NUMBERING = / (?=1[.)] ?\p{L}\D{0,40} 2[.)] ?\p{L}\D{0,40} 3[.)] ?\p{L})/u;
const LABEL = / (?=(\p{Lu}\p{Ll}{1,20})(?: \p{L}{1,20})?: )/gu;

/** "Week 12 words 1. badge 2. edge 3. age" is a title and a list. "Week 1. Unit 2." is all title. */
function brokenAtNumbering(text: string): string {
  return /^\P{L}*\d|[\t|]/u.test(text) ? text : text.replace(BEFORE_NUMBERING, '\n');
}

/** "Words: cat, dog Bonus: elephant" is two labelled rows. */
function brokenAtLabels(text: string): string {
  const listAt = text.indexOf(',', text.indexOf(':'));
  if (!text.includes(':') || listAt < 0 || /[\t|"]/.test(text)) return text;
  return text.replace(LABEL, (gap, label: string, at: number) =>
    at > listAt && isTitleWord(plain(label)) ? '\n' : gap,
  );
}

/** A notification or a one-line field runs a message's lines together. */
export function withBreaksRestored({ text, afterBlank }: Line): Line[] {
  return brokenAtNumbering(brokenAtLabels(text))
    .split('\n')
    .map((part, at) => ({ text: part, afterBlank: afterBlank && at === 0 }));
}
