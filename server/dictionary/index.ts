import { openWordNet, type WordNet } from './wordnet';

export type Definition = { text: string; partOfSpeech: string };

let opening: Promise<WordNet> | undefined;

/** Up to three definitions, commonest first; none for an unknown word. */
export async function lookUpDefinitions(word: string): Promise<Definition[]> {
  const wordnet = await (opening ??= openWordNet());
  return wordnet
    .senses(word.trim().toLowerCase())
    .sort((a, b) => b.count - a.count || a.position - b.position)
    .slice(0, 3)
    .map(({ synset: { gloss, wordClass } }) => ({
      text: gloss.charAt(0).toUpperCase() + gloss.slice(1),
      partOfSpeech: wordClass,
    }));
}
