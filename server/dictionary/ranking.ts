import { americanSpelling } from './forms';
import { kindTest } from './kinds';
import { createScreen } from './screen';
import { PEOPLE_FILE, type Sense, type WordNet } from './wordnet';

const ARTEFACT_FILE = 6;
/** Lexicographer files of things that a child can point at: animals, artefacts, food, landscape, plants. */
const CONCRETE_FILES = [5, ARTEFACT_FILE, 13, 17, 20];
const CLASS_ORDER = ['noun', 'adjective', 'verb', 'adverb'];

export type Ranking = {
  /** A headword's lower-case senses that suit a child, commonest first. */
  ordinary: (lemma: string) => Sense[];
  /** Its senses that are written with a capital. */
  names: (lemma: string) => Sense[];
  /** Whether a capital letter points to this name, rather than to the ordinary word. */
  outranks: (name: Sense, ordinary: Sense[]) => boolean;
};

const isName = ({ spelling }: Sense): boolean => spelling !== spelling.toLowerCase();
const isConcrete = ({ synset }: Sense): boolean => CONCRETE_FILES.includes(synset.file);

/** A gloss such as "cause to be surprised" tells a reader nothing about "surprise". */
function isCircular({ spelling, synset }: Sense): boolean {
  const words = synset.gloss.split(/\W+/);
  const stem = spelling.replace(/e$/, '');
  return (
    stem.length > 3 &&
    words.length <= 5 &&
    !synset.gloss.includes(';') &&
    words.some((word) => word.startsWith(stem))
  );
}

/**
 * The tagged count, leaning towards a child's world: the texts were written for adults, so they say
 * little about animals and toys and a lot about law and computing.
 */
export function weightOf(sense: Sense): number {
  const { count, position, synset } = sense;
  if (position === 1 && isConcrete(sense)) return count * (synset.file === ARTEFACT_FILE ? 1 : 3) + 2.5;
  const isJargon = /^\((law|computer science|military)\)/.test(synset.gloss);
  return isJargon || isCircular(sense) ? count / 4 : count;
}

function byFrequency(a: Sense, b: Sense): number {
  const classOf = ({ synset }: Sense): number => CLASS_ORDER.indexOf(synset.wordClass);
  return weightOf(b) - weightOf(a) || a.position - b.position || classOf(a) - classOf(b);
}

/** Far down a word's list, the senses never met in the tagged texts are obscure or slangy. */
function isInUse(sense: Sense): boolean {
  return (
    sense.count > 0 || sense.position <= (isConcrete(sense) ? 5 : sense.synset.wordClass === 'verb' ? 1 : 2)
  );
}

export function createRanking(wordnet: WordNet): Ranking {
  const suitsChildren = createScreen(wordnet);
  const isWellKnown = kindTest(wordnet, [['country', 2], ['planet'], ['calendar month'], ['holiday', 2]]);

  /** The tagged texts are American, so "colour" takes the counts of "color". */
  function sensesOf(lemma: string): Sense[] {
    const american = americanSpelling(lemma);
    const twins = american === lemma ? [] : wordnet.senses(american);
    return wordnet.senses(lemma).map((sense) => {
      const twin = twins.find(({ synset }) => synset.gloss === sense.synset.gloss);
      return twin ? { ...sense, count: sense.count + twin.count, position: twin.position } : sense;
    });
  }

  function ranked(lemma: string, wanted: (sense: Sense) => boolean): Sense[] {
    const all = sensesOf(lemma);
    const suitable = all.filter((sense) => wanted(sense) && suitsChildren(sense, all));
    return preferring(suitable, isInUse).sort(byFrequency);
  }

  return {
    ordinary: (lemma) => ranked(lemma, (sense) => !isName(sense)),
    names: (lemma) =>
      preferring(
        ranked(lemma, isName),
        ({ synset, count }) =>
          count > 0 || synset.file !== PEOPLE_FILE || !synset.pointers.some(({ symbol }) => symbol === '@i'),
      ),
    outranks: (name, ordinary) =>
      isWellKnown(name.synset) ||
      (name.spelling !== name.spelling.toUpperCase() &&
        name.count > 0 &&
        ordinary.every(({ count }) => count <= name.count)),
  };
}

/** The senses that pass, or all of them if none does. */
function preferring(senses: Sense[], passes: (sense: Sense) => boolean): Sense[] {
  return senses.some(passes) ? senses.filter(passes) : senses;
}
