import { movesPosition } from '@/domain/position';
import { isValidRange, rangeContains } from '@/domain/range';
import { isWord } from '@/quran/ayahs';

import { sampleHistory } from './sample-history';
import { seededRandom } from './sample-random';
import { SAMPLE_TEXT, sampleName } from './sample-text';

const history = (seed, length) =>
  sampleHistory(Array(length).fill(new Date(0)), seededRandom(seed), SAMPLE_TEXT.ar);

test.each([1, 2, 3])('4,000 sessions of seed %i mark real words inside valid ranges', (seed) => {
  const { assessments, position } = history(seed, 4000);
  const faulty = assessments.filter(({ session, marks }) => {
    const range = {
      start: { surah: session.start_surah, ayah: session.start_ayah },
      end: { surah: session.end_surah, ayah: session.end_ayah },
    };
    const inRange = (mark) => rangeContains(range, mark) && isWord({ ...mark, wordIndex: mark.word_index });
    return !isValidRange(range) || !marks.every(inRange);
  });
  expect(faulty).toEqual([]);

  const { session } = assessments.findLast(({ session }) => movesPosition(session.type, session.score));
  expect(position).toEqual({ surah: session.end_surah, ayah: session.end_ayah, setBy: session.id });
});

test('the seed decides the marks', () => {
  const marksOf = (seed) => history(seed, 20).assessments.map(({ marks }) => marks);
  expect(marksOf(7)).toEqual(marksOf(7));
  expect(marksOf(7)).not.toEqual(marksOf(8));
});

test.each(Object.keys(SAMPLE_TEXT))('600 students have 600 names in %s', (language) => {
  const names = Array.from({ length: 600 }, (_, index) => sampleName(SAMPLE_TEXT[language], index));
  expect(new Set(names).size).toBe(600);
});
