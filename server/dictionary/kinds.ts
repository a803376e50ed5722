import type { Synset, WordClass, WordNet } from './wordnet';

/** A branch of WordNet's tree, named by a headword and its sense number. */
export type Kind = [lemma: string, position?: number, wordClass?: WordClass];

/** Makes a test for whether a meaning is one of the kinds, or descends from one. */
export function kindTest(wordnet: WordNet, kinds: Kind[]): (synset: Synset) => boolean {
  const idOf = ({ wordClass, offset }: Synset): string => `${wordClass} ${offset}`;
  const roots = new Set(
    kinds.map(([lemma, position = 1, wordClass = 'noun']) => {
      const sense = wordnet
        .senses(lemma)
        .find((each) => each.position === position && each.synset.wordClass === wordClass);
      if (!sense) throw new Error(`WordNet has no ${wordClass} sense ${position} of "${lemma}".`);
      return idOf(sense.synset);
    }),
  );
  return (synset) => {
    // A map visits what is added while looping, once each; WordNet's tree has a cycle.
    const line = new Map([[idOf(synset), synset]]);
    for (const [id, member] of line) {
      if (roots.has(id)) return true;
      for (const parent of wordnet.parents(member)) line.set(idOf(parent), parent);
    }
    return false;
  };
}
