import { randomUUID } from 'node:crypto';

import type { SessionType } from '@/domain/kinds';
import { countByType, ERROR_TYPES } from '@/domain/marks';
import { type Position, positionEarnedBy, STARTING_POSITION } from '@/domain/position';
import { countAyahs, countWords } from '@/domain/range';
import { gradeOf, PASS_SCORE, scoreOf } from '@/domain/score';
import { endOfSurah, firstWordOrdinal, lastWordOrdinal, wordFromOrdinal } from '@/quran/ayahs';
import { SURAHS } from '@/quran/surahs';
import type { AyahRange, AyahRef } from '@/quran/types';

import type { Random } from './sample-random';
import type { SampleText } from './sample-text';

/** Sample children memorize from the last surah backwards, and start over if they finish. */
function nextToMemorize(position: Position): AyahRef {
  const { surah, ayah, setBy } = position;
  if (setBy && ayah < endOfSurah(position).ayah) return { surah, ayah: ayah + 1 };
  return { surah: surah > 1 ? surah - 1 : SURAHS.length, ayah: 1 };
}

function passageFrom(start: AyahRef, words: number): AyahRange {
  const lastWord = Math.min(firstWordOrdinal(start) + words, lastWordOrdinal(endOfSurah(start)));
  const { surah, ayah } = wordFromOrdinal(lastWord);
  return { start, end: { surah, ayah } };
}

/** One child's sessions at the given times, memorization and review in turn, and the position they lead to. */
export function sampleHistory(times: Date[], random: Random, text: SampleText) {
  const dailyWords = random.between(20, 55);
  const errorsPerWord = 0.02 + 0.07 * random.fraction();
  const likelyErrors = [...ERROR_TYPES, random.pick(ERROR_TYPES), random.pick(ERROR_TYPES)];
  const memorized: AyahRange[] = [];
  let position = STARTING_POSITION;

  function marksIn(range: AyahRange) {
    const length = Math.round(countWords(range) * errorsPerWord * 2 * random.fraction());
    const words = Array.from({ length }, () =>
      random.between(firstWordOrdinal(range.start), lastWordOrdinal(range.end)),
    );
    return Array.from(new Set(words), (ordinal) => {
      const { surah, ayah, wordIndex } = wordFromOrdinal(ordinal);
      const type = random.pick(likelyErrors);
      const note = random.chance(0.15) ? random.pick(text.markNotes[type]) : null;
      return { surah, ayah, word_index: wordIndex, type, note };
    });
  }

  const assessments = times.map((time, index) => {
    const type: SessionType = index % 2 === 1 && memorized.length > 0 ? 'review' : 'memorization';
    const range =
      type === 'review'
        ? random.pick(memorized.slice(-20))
        : passageFrom(nextToMemorize(position), dailyWords);
    const id = randomUUID();
    const marks = marksIn(range);
    const score = scoreOf(countByType(marks), countWords(range));
    const earned = positionEarnedBy({ id, type, score, range });
    const session = {
      id,
      type,
      start_surah: range.start.surah,
      start_ayah: range.start.ayah,
      end_surah: range.end.surah,
      end_ayah: range.end.ayah,
      ayah_count: countAyahs(range),
      word_count: countWords(range),
      score,
      grade: gradeOf(score),
      feedback: random.chance(0.7) ? random.pick(score >= PASS_SCORE ? text.praise : text.advice) : null,
      session_note: random.chance(0.1) ? random.pick(text.sessionNotes) : null,
      previous_surah: earned && position.surah,
      previous_ayah: earned && position.ayah,
      previous_set_by: earned && position.setBy,
      created_at: time.toISOString(),
    };
    if (earned) {
      position = earned;
      memorized.push(range);
    }
    return { session, marks };
  });

  return { assessments, position };
}
