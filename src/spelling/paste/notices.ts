import { REASONS } from './items';
import {
  endsSentence,
  hasDigits,
  hasLetters,
  isMostly,
  isSentence,
  plainWords,
  startsCapital,
  startsSmall,
  tokens,
  UNSPACED_SCRIPT,
} from './shape';
import * as known from './vocabulary';

/** Why some text is not a word. An unsure notice stands only if the rest of the list looks different. */
export type Notice = { reason: string; sure: boolean };

const sure = (reason: string): Notice => ({ reason, sure: true });
const unsure = (reason: string): Notice => ({ reason, sure: false });

const LONGEST_TITLE = 8;

export const isAddress = (text: string): boolean => /\w:\/\/|\bwww\.\w|\w@\w/.test(text);

export function isTitleWord(word: string): boolean {
  return known.LIST_NAMES.has(word) || known.TITLE_WORDS.has(word);
}

export function isDate(text: string): boolean {
  const words = plainWords(text).filter((word) => !/^(?:st|nd|rd|th|of|de|le|am|pm|at|w|c|b)$/.test(word));
  const calendar = words.every((word) => known.MONTHS.has(word) || known.WEEKDAYS.has(word));
  return calendar && words.length > 0 && words.length <= 2 && hasDigits(text);
}

function opensWith(words: string[], openings: Set<string>): boolean {
  return [1, 2, 3].some((length) => openings.has(words.slice(0, length).join(' ')));
}

/** Greetings, sign-offs and names. The same words in lower case are left to be spelt. */
export function courtesyNotice(text: string): Notice | undefined {
  if (startsSmall(text)) return undefined;
  const words = plainWords(text);
  const addressed = /[,!،]/.test(text) || (words.length > 3 && tokens(text).some(startsSmall));
  if (opensWith(words, known.GREETINGS)) {
    const whole = known.GREETINGS.has(words.join(' '));
    return { reason: REASONS.greeting, sure: addressed || !whole };
  }
  if (opensWith(words, known.SIGN_OFFS)) return sure(REASONS.signOff);
  if (opensWith(words, known.THANKS) && (addressed || known.THANKS.has(words.join(' ')))) {
    return { reason: REASONS.signOff, sure: addressed };
  }
  return known.HONORIFICS.has(words[0] ?? '') && words.length > 1 && !text.includes('/')
    ? sure(REASONS.name)
    : undefined;
}

function titleNotice(text: string, words: string[], size: number): Notice | undefined {
  const phrase = words.join(' ');
  if (known.PRACTICE_STEPS.test(phrase)) return sure(REASONS.header);
  if (known.UNSPACED_TITLE.test(text)) return sure(REASONS.title);
  // "Week 12" and "Class 3B" in any language. "3D" is a word.
  if (hasDigits(text) && (size > 1 || words.some(isTitleWord))) return sure(REASONS.title);
  if (known.STOCK_PHRASE.test(phrase)) return { reason: REASONS.title, sure: size > 2 || !startsSmall(text) };
  const namesList = words.some((word) => known.LIST_NAMES.has(word));
  if (startsSmall(text)) return size > 1 && words.includes('words') ? unsure(REASONS.title) : undefined;
  if (size > LONGEST_TITLE || !words.some(isTitleWord)) return undefined;
  return { reason: REASONS.title, sure: size > 2 || (size === 2 && (namesList || words.every(isTitleWord))) };
}

function sentenceNotice(text: string, words: string[], size: number): Notice | undefined {
  const linked = words.some((word) => known.LINKING_WORDS.has(word));
  if (isSentence(text) && (linked || !startsSmall(text))) return sure(REASONS.sentence);
  if (!startsCapital(text)) return undefined;
  if (size >= 4 && isMostly(tokens(text).slice(1), startsSmall)) {
    // The capital of "I" says nothing about a sentence.
    return { reason: REASONS.sentence, sure: linked && words[0] !== 'i' };
  }
  if (size === 3 && startsSmall(tokens(text)[1] ?? '') && words[1] !== 'of') return unsure(REASONS.note);
  return size === 2 && endsSentence(text) ? unsure(REASONS.sentence) : undefined;
}

/** A number or a bullet is strong evidence of a word, so only a whole sentence or an address outweighs it. */
function markedNotice(text: string, size: number): Notice | undefined {
  const long = UNSPACED_SCRIPT.test(text) || size >= 4;
  if (long && isSentence(text)) return sure(REASONS.sentence);
  const aboutList = size >= 3 && known.STOCK_PHRASE.test(plainWords(text).join(' '));
  return aboutList ? sure(REASONS.sentence) : undefined;
}

/** Judges one piece of text that has no list inside it. */
export function noticeFor(text: string, marked = false): Notice | undefined {
  if (!hasLetters(text)) return undefined;
  if (isAddress(text)) return sure(REASONS.link);
  const size = tokens(text).length;
  if (marked) return markedNotice(text, size);
  if (size === 1 && startsSmall(text) && !hasDigits(text)) return undefined;
  if (isDate(text)) return sure(REASONS.date);
  const words = plainWords(text);
  const sentence = sentenceNotice(text, words, size);
  const notices = [courtesyNotice(text), size > 5 || endsSentence(text) ? sentence : undefined];
  notices.push(titleNotice(text, words, size), sentence);
  return notices.find((notice) => notice?.sure) ?? notices.find(Boolean);
}
