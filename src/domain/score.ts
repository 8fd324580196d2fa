import { ERROR_TYPES, type ErrorCounts } from './marks';

export const GRADES = ['excellent', 'very_good', 'good', 'weak', 'repeat'] as const;
export type Grade = (typeof GRADES)[number];

export const PASS_SCORE = 65;

// Weights in quarters keep the arithmetic in whole numbers, so an exact half always rounds up.
const QUARTERS: ErrorCounts = { forgetting: 4, wrong_word: 3, tajweed: 2, hesitation: 1 };
const POINTS_PER_QUARTER = (100 * 5) / 4;

export function scoreOf(counts: ErrorCounts, wordCount: number): number {
  const words = Math.max(wordCount, 1);
  const quarters = ERROR_TYPES.reduce((sum, type) => sum + QUARTERS[type] * counts[type], 0);
  const scoreTimesWords = 100 * words - POINTS_PER_QUARTER * quarters;
  return Math.max(0, Math.floor((2 * scoreTimesWords + words) / (2 * words)));
}

export function gradeOf(score: number): Grade {
  if (score >= 90) return 'excellent';
  if (score >= 80) return 'very_good';
  if (score >= PASS_SCORE) return 'good';
  return score >= 50 ? 'weak' : 'repeat';
}
