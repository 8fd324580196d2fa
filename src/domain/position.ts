import type { AyahRange, AyahRef } from '@/quran/types';
import type { SessionType } from './kinds';
import { PASS_SCORE } from './score';

/** How far a student has memorized. */
export interface Position extends AyahRef {
  /** The id of the session that earned it, "teacher" when typed in, or null for a new student. */
  setBy: string | null;
}

export const STARTING_POSITION: Position = { surah: 1, ayah: 1, setBy: null };

export const typedPosition = ({ surah, ayah }: AyahRef): Position => ({ surah, ayah, setBy: 'teacher' });

export const movesPosition = (type: SessionType, score: number) =>
  type === 'memorization' && score >= PASS_SCORE;

/** Where a session leaves the student, or null when it does not move them. An earlier passage counts too. */
export function positionEarnedBy(session: {
  id: string;
  type: SessionType;
  score: number;
  range: AyahRange;
}): Position | null {
  const { surah, ayah } = session.range.end;
  return movesPosition(session.type, session.score) ? { surah, ayah, setBy: session.id } : null;
}
