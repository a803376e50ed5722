import * as fc from 'fast-check';

export const SEEDED = { seed: 20270106, numRuns: 500 };

const AWKWARD = [
  ..."aeisIİıßΣσςéşș -'’´`ʼ–ﬁｶﾞ\t\n\0",
  ...'\u00a0\u00ad\u200b\u200c\u200d\u200f\ufe0f\u0301\u0307\u0323\u0344\u1fef\ufe70\u0640\u064e',
  ...'میريकष्ിന്ําเ้😀',
];

/** Short texts crowded with the characters that tidying and marking treat specially. */
export const awkwardText = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 12 }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 12 }) },
);
