import {
  readActivityScores,
  readAnswers,
  readBestResults,
  readLastQuizzed,
  readQuizResult,
  readQuizResults,
  readTrend,
} from '../../data/results';
import { defineRead, type ReadTag } from '../../store/readCache';

const QUIZZES: ReadTag[] = ['attempts', 'lists', 'profiles'];

export const useLastQuizzed = defineRead('lastQuizzed', QUIZZES, readLastQuizzed);
export const useTrend = defineRead('trend', QUIZZES, readTrend);
export const useQuizResults = defineRead('quizResults', QUIZZES, readQuizResults);
export const useBestResults = defineRead('bestResults', QUIZZES, readBestResults);
export const useQuizResult = defineRead('quizResult', QUIZZES, readQuizResult);
export const useAnswers = defineRead('resultAnswers', ['answers'], readAnswers);
export const useActivityScores = defineRead(
  'activityScores',
  ['activityResults', 'lists', 'profiles'],
  readActivityScores,
);
