import { contractions } from './contractions';
import { doubleMeanings } from './doubleMeanings';
import { everydayNouns } from './everydayNouns';
import { everydayWords } from './everydayWords';
import { firstWords } from './firstWords';
import { functionWords } from './functionWords';
import { names } from './names';
import { schoolWords } from './schoolWords';

export type Definition = { text: string; partOfSpeech: string };

const partsOfSpeech: Record<string, string> = {
  n: 'noun',
  v: 'verb',
  modal: 'modal verb',
  adj: 'adjective',
  adv: 'adverb',
  pron: 'pronoun',
  det: 'determiner',
  prep: 'preposition',
  conj: 'conjunction',
  interj: 'interjection',
  contr: 'contraction',
};

/** Reads a line such as `grey, gray | adj The colour of ash | n …`. */
function parseEntry(line: string): [string, Definition[]][] {
  const [spellings = '', ...senses] = line.split(' | ');
  const definitions = senses.map((sense) => {
    const [label = '', ...words] = sense.split(' ');
    const partOfSpeech = partsOfSpeech[label];
    if (!partOfSpeech) throw new Error(`Unknown part of speech in: ${line}`);
    return { text: words.join(' '), partOfSpeech };
  });
  return spellings.split(', ').map((spelling) => [spelling, definitions]);
}

/** Our own definitions, which replace WordNet's for the same word. */
export const ownEntries: ReadonlyMap<string, Definition[]> = new Map(
  [
    functionWords,
    contractions,
    firstWords,
    schoolWords,
    everydayNouns,
    everydayWords,
    names,
    doubleMeanings,
  ].flatMap((table) => table.split('\n').filter(Boolean).flatMap(parseEntry)),
);
