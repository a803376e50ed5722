import { ownEntries, type Definition } from './entries';
import { basesOf, plainSpelling, spellingsToTry, type Base } from './forms';
import { createRanking, weightOf } from './ranking';
import { readable } from './wording';
import { openWordNet, type Sense } from './wordnet';

const MOST_DEFINITIONS = 3;
/** A headword's counts cover all of its forms, so one inflection gets only a share of them. */
const INFLECTION_SHARE = 0.1;

export type Dictionary = (word: string) => Definition[];

type Candidate = Definition & { lemma: string; weight: number };

function candidateOf(sense: Sense): Candidate {
  const { gloss, wordClass } = sense.synset;
  return { text: readable(gloss), partOfSpeech: wordClass, lemma: sense.spelling, weight: weightOf(sense) };
}

/** Each headword's best sense comes before anyone's second, so "leaves" gets both "leave" and "leaf". */
function shortlist(candidates: Candidate[]): Definition[] {
  const firstOfEach = (list: Candidate[], key: 'lemma' | 'text'): Candidate[] =>
    list.filter((candidate, index) => list.findIndex((other) => other[key] === candidate[key]) === index);
  return firstOfEach([...firstOfEach(candidates, 'lemma'), ...candidates], 'text')
    .slice(0, MOST_DEFINITIONS)
    .map(({ text, partOfSpeech }) => ({ text, partOfSpeech }));
}

export async function openDictionary(): Promise<Dictionary> {
  // The lemmatiser's word tables are large, so they too wait for the first look-up.
  const [wordnet, { default: lemmatizer }] = await Promise.all([openWordNet(), import('wink-lemmatizer')]);
  const ranking = createRanking(wordnet);

  function throughBase({ lemma, wordClass }: Base): Candidate[] {
    const found = ranking.ordinary(lemma, wordClass).map(candidateOf);
    const own = ownEntries
      .get(lemma)
      // An entry about a form doesn't carry over: "sawing" has nothing to do with "see".
      ?.filter(({ text, partOfSpeech }) => partOfSpeech === wordClass && !text.includes('form of "'))
      .map((definition, index) => ({ ...definition, lemma, weight: found[index]?.weight ?? 0 }));
    return (own?.length ? own : found).map((each) => ({
      ...each,
      weight: (each.weight + 1) * INFLECTION_SHARE,
    }));
  }

  function define(word: string): Definition[] {
    const lower = word.toLowerCase();
    const own = ownEntries.get(word) ?? ownEntries.get(lower);
    if (own) return own;

    const bases = basesOf(lower, lemmatizer, wordnet);
    const senses = ranking.ordinary(lower);
    const ordinary = [...senses.map(candidateOf), ...bases.flatMap(throughBase)].sort(
      (a, b) => b.weight - a.weight,
    );
    if (word === lower && ordinary.length > 0) return shortlist(ordinary);

    const names = ranking.names(lower);
    if (ordinary.length > 0) {
      return shortlist([
        ...names.filter((name) => ranking.outranks(name, senses)).map(candidateOf),
        ...ordinary,
      ]);
    }
    // A word whose senses were all screened out doesn't fall back to some town of the same spelling.
    if (word === lower && wordnet.senses(lower).some(({ spelling }) => spelling === lower)) return [];
    const plurals = bases.flatMap(({ lemma, wordClass }) =>
      wordClass === 'noun' && !names.length ? ranking.names(lemma) : [],
    );
    return shortlist([...names, ...plurals].map(candidateOf));
  }

  return (word) => {
    for (const spelling of spellingsToTry(plainSpelling(word))) {
      const definitions = define(spelling);
      // A known but unsuitable word stops here, or a respelling could find a different word.
      if (definitions.length > 0 || wordnet.senses(spelling.toLowerCase()).length > 0) return definitions;
    }
    return [];
  };
}
