import { toLowerCaseWord } from './paste/capitals';
import { restoreSkipped, type ParsedList, type PastedWord } from './paste/parseWordList';
import { tidyWord } from './text';
import { wordFault } from './wordEntry';

/** A line of the paste preview: a word to add or, with `skippedBecause`, text that is left out. */
export type DraftLine = PastedWord & { key: string; skippedBecause?: string };

export const REMOVED = 'Removed';
const ALREADY_LISTED = 'Already in this list';

/** Sets skipped text among the words, where it stood, and skips words that the list already has. */
export function draftLines({ words, skipped }: ParsedList, listed: ReadonlySet<string>): DraftLine[] {
  const placed = [
    ...skipped.map(({ text, reason, index }) => ({ index, line: { text, skippedBecause: reason } })),
    ...words.map((word, index) => ({
      index,
      line: listed.has(word.text) ? { ...word, skippedBecause: ALREADY_LISTED } : word,
    })),
  ];
  return placed.sort((a, b) => a.index - b.index).map(({ line }, key) => ({ ...line, key: String(key) }));
}

export function keptLines(lines: readonly DraftLine[]): DraftLine[] {
  return lines.filter((line) => line.skippedBecause === undefined);
}

export function changeLine(
  lines: readonly DraftLine[],
  key: string,
  change: Partial<DraftLine>,
): DraftLine[] {
  return lines.map((line) => (line.key === key ? { ...line, ...change } : line));
}

export function restoreLine(lines: readonly DraftLine[], key: string, languageTag: string): DraftLine[] {
  return lines.flatMap((line) => {
    if (line.key !== key) return line;
    const { skippedBecause, ...word } = line;
    if (skippedBecause === REMOVED || skippedBecause === ALREADY_LISTED) return word;
    return restoreSkipped(line.text, languageTag).map((entry, part) => ({ ...entry, key: `${key}.${part}` }));
  });
}

export function inLowerCase(lines: readonly DraftLine[], languageTag: string): DraftLine[] {
  return lines.map((line) =>
    line.skippedBecause === undefined ? { ...line, text: toLowerCaseWord(line.text, languageTag) } : line,
  );
}

/** What stops each kept line from being added, by its key. */
export function lineFaults(lines: readonly DraftLine[], listed: ReadonlySet<string>): Map<string, string> {
  const taken = new Set(listed);
  const faults = new Map<string, string>();
  for (const { key, text } of keptLines(lines)) {
    const fault = wordFault(text, (word) => taken.has(word));
    if (fault) faults.set(key, fault);
    else taken.add(tidyWord(text));
  }
  return faults;
}
