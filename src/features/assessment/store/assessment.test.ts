import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { wholeSurah } from '@/domain/range';
import { openLocalStore } from '@/lib/database/localStore';
import { drafts, sessions } from '@/lib/database/schema';
import { keepProfile } from '@/sync/account';
import { dropEntries, entriesWhere } from '@/sync/outbox';
import { purgeUnlisted } from '@/sync/purge';
import { listFailedWork } from '@/sync/unsentWork';
import { addStudent } from '@/sync/writes';
import { readDraft, readDraftsToOffer } from '../services/drafts';
import {
  changeRange,
  editDraft,
  markWord,
  newDraft,
  noteLostByUndo,
  removeMark,
  resumeAssessment,
  scoreOfDraft,
  undo,
  useAssessment,
} from './assessment';
import { keepDraft } from './draftKeeper';
import { discardAssessment, saveAssessment, setAssessmentAside } from './endings';

const word = (ayah, wordIndex = 0) => ({ surah: 93, ayah, wordIndex });
const current = () => useAssessment.getState().draft;

let store;
let student;
let keeper;

const stored = () => store.read((db) => readDraft(db, student.id));
const failWrites = (failing) => store.read((db) => db.run(sql.raw(`pragma query_only = ${failing}`)));

async function storedAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  return stored();
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await openLocalStore(`${randomUUID()}.db`);
  await keepProfile(store, { id: randomUUID(), role: 'teacher', displayName: 'Teacher', language: 'en' });
  student = { id: await addStudent(store, 'Maryam'), name: 'Maryam' };
  resumeAssessment(newDraft({ student, type: 'memorization', range: wholeSurah(93) }));
  keeper = keepDraft(store);
});

afterEach(async () => {
  keeper.stop();
  await store.close();
});

test('a word keeps one mark and its note, and each change can be undone in turn', () => {
  editDraft({ typedNote: { word: word(3), text: ' the madd ' } });
  markWord(word(3), 'tajweed');
  expect(noteLostByUndo()).toBe('the madd');
  markWord(word(3), 'forgetting');
  markWord(word(3), 'forgetting');
  expect(noteLostByUndo()).toBeNull();
  expect(current().marks).toEqual([{ ...word(3), type: 'forgetting', note: 'the madd' }]);

  markWord(word(9), 'hesitation');
  editDraft({ place: word(8) });
  changeRange({ start: { surah: 93, ayah: 1 }, end: { surah: 93, ayah: 5 } });
  expect(current()).toMatchObject({ marks: [word(3)], place: null });
  removeMark(word(3));

  const scores = Array.from({ length: 7 }, () => {
    const score = scoreOfDraft(current());
    undo();
    return score;
  });
  expect(scores).toEqual([100, 72, 84, 88, 94, 100, 100]);
});

test('the draft is written at each change, once scrolling rests, and every ten seconds', async () => {
  markWord(word(3), 'tajweed');
  editDraft({ feedback: 'أحسنت "100%" 🌙', typedNote: { word: word(4), text: 'half a no' } });
  expect(await storedAfter(1)).toEqual(current());
  editDraft({ place: word(6) });
  expect(await storedAfter(500)).toMatchObject({ place: word(6) });
  await store.write((db) => db.delete(drafts));
  expect(await storedAfter(10_000)).toEqual(current());
});

test.each([
  ['saved', saveAssessment, 1],
  ['discarded', discardAssessment, 0],
])('a %s assessment ends once, and no late write brings its draft back', async (_, end, sessionCount) => {
  await keeper.write();
  markWord(word(3), 'tajweed');
  const outcomes = await Promise.all([keeper.write(), end(store), end(store), keeper.write()]);
  expect(outcomes.slice(1, 3)).toEqual([true, false]);
  editDraft({ feedback: 'a last keystroke' });
  expect(await storedAfter(20_000)).toBeNull();
  expect(await store.read((db) => db.$count(sessions))).toBe(sessionCount);
});

test('while SQLite fails the assessment goes on, says so, and catches up afterwards', async () => {
  await failWrites(true);
  markWord(word(3), 'tajweed');
  expect(await storedAfter(1)).toBeNull();
  for (const end of [saveAssessment, setAssessmentAside, discardAssessment])
    await expect(end(store)).rejects.toThrow();
  expect(useAssessment.getState()).toMatchObject({ stage: 'running', draftFailed: true });

  await failWrites(false);
  expect((await storedAfter(10_000)).marks).toHaveLength(1);
  expect(useAssessment.getState().draftFailed).toBe(false);
});

test('a draft outlives a student who was deleted on another device, and is saved as failed work', async () => {
  markWord(word(3), 'tajweed');
  await keeper.write();
  await store.write(async (db) => dropEntries(db, await entriesWhere(db)));
  await store.write((db) => purgeUnlisted(db, []));
  expect(await store.read(readDraftsToOffer)).toEqual([current()]);

  await saveAssessment(store);
  await store.write((db) => purgeUnlisted(db, []));
  expect(await store.read(listFailedWork)).toMatchObject([
    { reason: 'gone', studentName: 'Maryam', change: { marks: current().marks } },
  ]);
});

test.each([
  ['a later version', { version: 2 }],
  ['a word that does not exist', { marks: [{ ...word(1, 9), type: 'tajweed', note: null }] }],
  ['an ayah that does not exist', { range: { start: { surah: 2, ayah: 1 }, end: { surah: 2, ayah: 286 } } }],
  ['no range', { range: undefined }],
])('a draft with %s is reported and not opened', async (_, change) => {
  await keeper.write();
  const [{ body }] = await store.read((db) => db.select().from(drafts));
  await store.write((db) => db.update(drafts).set({ body: { ...body, ...change } }));
  expect(await stored()).toBe('unreadable');
  expect(await store.read(readDraftsToOffer)).toEqual([]);
});
