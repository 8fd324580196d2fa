import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import fc from 'fast-check';
import { wordKey } from '@/domain/marks';
import { countAyahs, countWords, rangeContains, wholeSurah } from '@/domain/range';
import { openLocalStore } from '@/lib/database/localStore';
import { ayahFromOrdinal, ayahOrdinal } from '@/quran/ayahs';
import { keepProfile } from '@/sync/account';
import { findStudent } from '@/sync/applyChange';
import { addStudent, saveSession, updateStudent } from '@/sync/writes';
import { assessmentOf } from '../../../../dev/sync/fixtures';
import { readEarlierMistakes } from './earlierMistakes';
import { NO_HISTORY, readHistory } from './history';

let store;
let now;

beforeAll(async () => {
  store = await openLocalStore('history.db');
  await keepProfile(store, { id: randomUUID(), role: 'teacher', displayName: 'Teacher', language: 'en' });
});
beforeEach(() => {
  now = new Date(2027, 0, 7, 9).getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => store.close());

const forgot = (ayah, wordIndex = 0) => ({ ...ayah, wordIndex, type: 'forgetting', note: null });

const hear = (studentId, type, range, marks = []) =>
  saveSession(
    store,
    assessmentOf(studentId, {
      type,
      range,
      marks,
      ayahCount: countAyahs(range),
      wordCount: countWords(range),
    }),
  );

const historyOf = (id) => store.read(async (db) => readHistory(db, await findStudent(db, id)));

test("a history holds what the student's own sessions say", async () => {
  const id = await addStudent(store, 'Maryam');
  await hear(await addStudent(store, 'Yusuf'), 'memorization', wholeSurah(93));
  expect(await historyOf(id)).toEqual(NO_HISTORY);

  const lastTwo = { start: { surah: 113, ayah: 1 }, end: { surah: 114, ayah: 6 } };
  await hear(id, 'memorization', lastTwo);
  await hear(id, 'memorization', wholeSurah(113));
  await hear(id, 'review', wholeSurah(114));
  await hear(id, 'review', wholeSurah(1));
  const failed = wholeSurah(112);
  await hear(id, 'memorization', failed, [forgot(failed.start), forgot(failed.end)]);
  expect(await historyOf(id)).toMatchObject({
    position: { surah: 113, ayah: 5 },
    toRepeat: failed,
    recentPasses: [wholeSurah(113), lastTwo],
    recentReviews: [wholeSurah(1), wholeSurah(114)],
    furthestPassed: [lastTwo],
    memorizedToday: true,
  });

  now = new Date(2027, 0, 8, 0, 1).getTime();
  await updateStudent(store, id, { position: { surah: 78, ayah: 5 } });
  expect(await historyOf(id)).toMatchObject({ toRepeat: null, memorizedToday: false });
});

test('every query behind the suggestions seeks an index and sorts nothing', async () => {
  const id = await addStudent(store, 'Maryam');
  const prepare = jest.spyOn(DatabaseSync.prototype, 'prepare');
  await historyOf(id);
  const [file] = prepare.mock.contexts;
  const queries = prepare.mock.calls.map(([query]) => query);
  const steps = queries
    .flatMap((query) => file.prepare(`explain query plan ${query}`).all())
    .map(({ detail }) => detail);
  expect(steps.filter((step) => /SCAN sessions|TEMP B-TREE/.test(step))).toEqual([]);
  expect(steps).toContainEqual(expect.stringContaining('start_surah=?'));
});

test('earlier mistakes are those of the last session that covered each ayah', async () => {
  const first = ayahOrdinal({ surah: 110, ayah: 1 });
  const ayah = (offset) => ayahFromOrdinal(first + Math.min(offset, 22));
  const anyRange = (longest) =>
    fc
      .tuple(fc.nat(22), fc.nat(longest))
      .map(([from, more]) => ({ start: ayah(from), end: ayah(from + more) }));
  const anySession = fc
    .tuple(anyRange(3), fc.uniqueArray(fc.nat(45), { maxLength: 25, size: 'max' }))
    .map(([range, words]) => ({
      range,
      marks: words
        .map((word) => forgot(ayah(word >> 1), word & 1))
        .filter((mark) => rangeContains(range, mark)),
    }));
  let found = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(anySession, { maxLength: 40, size: 'max' }),
      anyRange(22),
      async (sessions, range) => {
        const id = await addStudent(store, 'Maryam');
        for (const session of sessions) await hear(id, 'review', session.range, session.marks);
        const expected = sessions.flatMap(({ marks }, index) =>
          marks.filter(
            (mark) =>
              rangeContains(range, mark) &&
              !sessions.slice(index + 1).some((later) => rangeContains(later.range, mark)),
          ),
        );
        const words = await store.read((db) => readEarlierMistakes(db, id, range));
        expect(words.map(wordKey).sort()).toEqual(expected.map(wordKey).sort());
        found += words.length;
      },
    ),
    { seed: 1, numRuns: 15 },
  );
  expect(found).toBeGreaterThan(10);
});
