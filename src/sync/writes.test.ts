import { sql } from 'drizzle-orm';
import { openLocalStore } from '@/lib/database/localStore';
import { comments, drafts, marks, outbox, sessions, students } from '@/lib/database/schema';
import { assessmentOf, endingAt } from '../../dev/sync/fixtures';
import { keepProfile } from './account';
import { countUnsentWork, syncStateOf } from './unsentWork';
import {
  addComment,
  addStudent,
  deleteSession,
  deleteStudent,
  editFeedback,
  markSessionRead,
  saveSession,
  setPushToken,
  updateProfile,
  updateStudent,
} from './writes';

let store;
let studentId;

const rows = (table) => store.read((db) => db.select().from(table));
const queued = async () => (await rows(outbox)).map(({ change }) => change.kind);
const position = async () => (await rows(students))[0].position;
const keepDraft = (id) =>
  store.write((db) => db.insert(drafts).values({ studentId: id, body: {}, updatedAt: 1 }));

beforeEach(async () => {
  store = await openLocalStore(`${crypto.randomUUID()}.db`);
  await keepProfile(store, { id: 'me', role: 'teacher', displayName: 'علي', language: 'ar' });
  studentId = await addStudent(store, 'أحمد');
});

afterEach(() => store.close());

test('a double Save stores one session with its marks and move, and takes only its own draft', async () => {
  await Promise.all([keepDraft(studentId), keepDraft('')]);
  const assessment = assessmentOf(studentId);
  await Promise.all([saveSession(store, assessment), saveSession(store, assessment)]);

  expect(await rows(sessions)).toMatchObject([
    { id: assessment.id, teacherId: 'me', score: 75, grade: 'good', positionBefore: { surah: 1, ayah: 1 } },
  ]);
  expect(await rows(marks)).toMatchObject(assessment.marks);
  expect(await position()).toEqual({ surah: 2, ayah: 20, setBy: assessment.id });
  expect(await rows(drafts)).toMatchObject([{ studentId: '' }]);
  expect(await queued()).toEqual(['addStudent', 'saveSession', 'notifyParents']);
});

test('a Save that fails at its last step changes nothing, and can be made again', async () => {
  await keepDraft(studentId);
  const everything = () => Promise.all([students, sessions, marks, drafts, outbox].map(rows));
  const before = await everything();
  const assessment = assessmentOf(studentId);
  await store.write((db) =>
    db.run(sql`create trigger fault before delete on drafts begin select raise(fail, 'disk full'); end`),
  );
  await expect(saveSession(store, assessment)).rejects.toThrow();
  expect(await everything()).toEqual(before);

  await store.write((db) => db.run(sql`drop trigger fault`));
  await saveSession(store, assessment);
  expect(await rows(sessions)).toHaveLength(1);
});

test('a session with more marks than SQLite has parameters is stored whole, and does not pass', async () => {
  const many = Array.from({ length: 6000 }, (_, wordIndex) => ({
    surah: 2,
    ayah: 1,
    wordIndex,
    type: 'tajweed',
    note: null,
  }));
  await saveSession(store, assessmentOf(studentId, { marks: many, wordCount: 6000 }));
  expect(await rows(marks)).toHaveLength(6000);
  expect(await position()).toEqual({ surah: 1, ayah: 1, setBy: null });
});

test.each([
  [[2], 20],
  [[1], 30],
  [[1, 2], 10],
  [[0, 2, 1], 5],
])('deleting sessions %j of three passed leaves the student at 2:%i', async (deletions, ayah) => {
  await updateStudent(store, studentId, { position: { surah: 2, ayah: 5 } });
  const passed = [10, 20, 30].map((end) => assessmentOf(studentId, endingAt(end)));
  for (const assessment of passed) await saveSession(store, assessment);
  for (const index of deletions) await deleteSession(store, passed[index].id);
  expect(await position()).toMatchObject({ surah: 2, ayah });
});

test('deleting a session leaves a position that was typed in since', async () => {
  const assessment = assessmentOf(studentId);
  await saveSession(store, assessment);
  await updateStudent(store, studentId, { position: { surah: 78, ayah: 1 } });
  await deleteSession(store, assessment.id);
  expect(await position()).toEqual({ surah: 78, ayah: 1, setBy: 'teacher' });
  expect(await queued()).not.toContain('notifyParents');
});

test("deleting a student takes their rows, draft and queued work, and nobody else's", async () => {
  const otherId = await addStudent(store, 'مريم');
  for (const id of [studentId, otherId]) {
    const assessment = assessmentOf(id);
    await saveSession(store, assessment);
    await addComment(store, assessment.id, 'أحسنت');
    await keepDraft(id);
  }
  await deleteStudent(store, studentId);
  for (const table of [sessions, marks, comments, drafts]) {
    expect(new Set((await rows(table)).map((row) => row.studentId))).toEqual(new Set([otherId]));
  }
  expect(await queued()).toEqual([
    'addStudent',
    'addStudent',
    'saveSession',
    'notifyParents',
    'addComment',
    'deleteStudent',
  ]);
});

test('a write that changes nothing queues nothing and gives no change signal', async () => {
  const assessment = assessmentOf(studentId);
  await saveSession(store, assessment);
  const changed = jest.fn();
  store.onChange(changed);
  await updateStudent(store, studentId, { name: 'أحمد', halaqa: null });
  await updateProfile(store, { language: 'ar' });
  await editFeedback(store, assessment.id, null);
  await markSessionRead(store, assessment.id, []);
  await setPushToken(store, null);
  expect(changed).not.toHaveBeenCalled();
});

test('unsent work counts each record once, and no errand', async () => {
  await saveSession(store, assessmentOf(studentId));
  await updateStudent(store, studentId, { name: 'أحمد سالم' });
  await setPushToken(store, 'token');
  await keepDraft(studentId);
  expect(await store.read(countUnsentWork)).toEqual({ records: 2, drafts: 1 });
  expect(await store.read((db) => db.select({ state: syncStateOf(students.id) }).from(students))).toEqual([
    { state: 'pending' },
  ]);
});
