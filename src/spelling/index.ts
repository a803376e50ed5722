export { alignLetters } from './alignment';
export { isCorrect } from './marking';
export { parseWordList } from './paste/parseWordList';
