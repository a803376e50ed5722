import { openDictionary, type Dictionary } from './dictionary';
import type { Definition } from './entries';

export type { Definition };

let opening: Promise<Dictionary> | undefined;

/** Up to three definitions fit for a child, commonest first; none for an unknown or unsuitable word. */
export async function lookUpDefinitions(word: string): Promise<Definition[]> {
  opening ??= openDictionary().catch((error: unknown) => {
    // A failed read, such as too many open files, must not outlast its cause.
    opening = undefined;
    throw error;
  });
  return (await opening)(word);
}
