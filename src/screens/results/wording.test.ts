import { describeTrend } from './wording';

test.each([
  [[2], 'One quiz so far: 67%.'],
  [[3, 3], '100% in each of the last 2 quizzes.'],
  [[1, 0, 3, 2], 'From 33% to 67% over the last 4 quizzes. Lowest 0%, highest 100%.'],
])('%j right out of 3 reads "%s"', (scores, text) => {
  expect(describeTrend(scores.map((correct) => ({ correct, total: 3, finishedAt: 0 })))).toBe(text);
});
