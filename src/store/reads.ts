import { readList, readLists } from '../data/lists';
import { readProfiles } from '../data/profiles';
import { readWords } from '../data/words';
import { defineRead } from './readCache';

export const WORDS_READ = 'words';

export const useLists = defineRead('lists', ['lists', 'words'], readLists);
export const useList = defineRead('list', ['lists'], readList);
export const useWords = defineRead(WORDS_READ, ['wordRows'], readWords);
export const useProfiles = defineRead('profiles', ['profiles'], readProfiles);
