import Papa from 'papaparse';

const withoutQuoted = (line: string): string => line.replace(/"[^"]*"/g, '');

/** What would separate the cells of this line, if it is a row of a table. */
export function delimiterOf(line: string): string | undefined {
  const bare = withoutQuoted(line);
  return ['\t', '|'].find((delimiter) => bare.includes(delimiter)) ?? /[;,]/.exec(bare)?.[0];
}

/** A row's cells as they were written. Quotes that are not CSV's own stay in the text. */
export function splitCells(line: string, delimiter: string): string[] {
  if (delimiter === '|')
    return line
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|');
  if (!line.includes('"')) return line.split(delimiter);
  // People type a space before an opening quote, which CSV does not allow.
  const strict = line.replace(/"[^"]*"| (?=")/g, (match, at: number) =>
    match === ' ' && line[at - 1] === delimiter ? '' : match,
  );
  const { data, errors } = Papa.parse<string[]>(strict, { delimiter });
  return (errors.length === 0 && data[0]) || line.split(delimiter);
}

/** Splits a line at tabs, bars and runs of spaces, except where punctuation ties the two sides together. */
export function splitAtGaps(line: string): string[] {
  const spaced = line.replace(/ {2,}/g, (gap, at: number) => {
    const before = line.slice(Math.max(0, at - 40), at);
    const endsLabel = /[,;:=–—-]$/.test(before);
    const insideProse = /\S \S+ \S*[.!?]$/.test(before);
    return endsLabel || insideProse || /[:=–—(-]/.test(line.charAt(at + gap.length)) ? ' ' : '\t';
  });
  return spaced
    .replace(/_{2,}/g, '\t')
    .split('|')
    .flatMap((part) => splitCells(part, '\t'));
}

/** Splits at the commas and semicolons of any script, except inside brackets: "equip (-ped, -ment)". */
export function splitAtCommas(text: string): string[] {
  return text
    .replace(/\([^()]{0,80}\)|[,;、，；،؛・→]|->/g, (match) => (match.startsWith('(') ? match : '\n'))
    .split('\n')
    .map((part) => part.trim());
}
