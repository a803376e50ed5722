const SYLLABLES = ['ba', 'ke', 'li', 'mo', 'nu', 'pra', 'ste', 'tri', 'vo', 'zu', 'dle'];

/** Distinct, pronounceable words. Another `from` gives other words. */
export function madeUpWords(count: number, from = 0): string[] {
  return Array.from({ length: count }, (_, index) =>
    [...(from + index + 121).toString(11)].map((digit) => SYLLABLES[parseInt(digit, 11)]).join(''),
  );
}
