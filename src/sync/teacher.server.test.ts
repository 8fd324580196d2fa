import { sql } from 'drizzle-orm';
import { drafts, marks, outbox, profile, sessions, students } from '@/lib/database/schema';
import { serviceClient } from '../../dev/logins';
import { assessmentOf, endingAt } from '../../dev/sync/fixtures';
import { answering, DAY_MS, noNetwork, Phone, syncInTurn, workingNetwork } from '../../dev/sync/phone';
import { discardFailed, failureOf, listFailedWork, retryFailed, syncStateOf } from './unsentWork';
import {
  addComment,
  addStudent,
  deleteSession,
  deleteStudent,
  editFeedback,
  saveSession,
  updateProfile,
  updateStudent,
} from './writes';

async function twoPhones(firstClockError = 0) {
  const first = await Phone.signedIn('teacher', { clockError: firstClockError });
  const studentId = await first.does(addStudent, 'أحمد');
  await first.sync();
  return { first, second: await first.another(), studentId };
}

const sessionStates = (phone) =>
  phone.store.read((db) =>
    db
      .select({ id: sessions.id, state: syncStateOf(sessions.id), failure: failureOf(sessions.id) })
      .from(sessions)
      .orderBy(sql`rowid`),
  );

const positionOn = async (phone) => (await phone.rows(students))[0].position;

test('work done offline reaches the server and a second phone whole, and then a poll is one silent request', async () => {
  const first = await Phone.signedIn('teacher');
  first.network = noNetwork;
  const studentId = await first.does(addStudent, 'أحمد');
  const assessment = assessmentOf(studentId, { feedback: 'أحسنت', sessionNote: '{"a": 1}' });
  await first.does(saveSession, assessment);
  await first.does(updateStudent, studentId, { birthYear: 2015 });
  await first.does(updateProfile, { displayName: 'الشيخ علي', notificationsEnabled: false });
  const saved = { sessions: await first.rows(sessions), marks: await first.rows(marks) };
  expect(await first.sync()).toEqual({ ok: false, reason: 'offline' });
  expect(await sessionStates(first)).toMatchObject([{ state: 'pending' }]);

  first.network = workingNetwork;
  await syncInTurn(first);
  expect(await sessionStates(first)).toMatchObject([{ state: 'synced' }]);
  const second = await first.another();
  expect({ sessions: await second.rows(sessions), marks: await second.rows(marks) }).toEqual(saved);
  expect(await second.rows(students)).toMatchObject([
    { name: 'أحمد', birthYear: 2015, position: { surah: 2, ayah: 20, setBy: assessment.id } },
  ]);
  expect(await second.rows(profile)).toMatchObject([
    { displayName: 'الشيخ علي', notificationsEnabled: false },
  ]);

  const stirred = jest.fn();
  second.store.onChange(stirred);
  second.engine.status.subscribe(stirred);
  second.requests.length = 0;
  await syncInTurn(second);
  expect(second.requests).toEqual(['/rest/v1/rpc/poll']);
  expect(stirred).not.toHaveBeenCalled();
});

test('the later edit of a field wins though it comes from the slower clock and is sent first', async () => {
  const { first: ahead, second, studentId } = await twoPhones(DAY_MS);
  ahead.clockError -= 60_000;
  await ahead.does(updateStudent, studentId, { name: 'a minute ago', halaqa: 'kept' });
  ahead.clockError += 60_000;
  await second.does(updateStudent, studentId, { name: 'now' });
  await syncInTurn(second, ahead, second);
  for (const phone of [ahead, second]) {
    expect(await phone.rows(students)).toMatchObject([{ name: 'now', halaqa: 'kept' }]);
  }
});

test('an edit made after the clock jumped ahead does not beat a later one when it is sent again', async () => {
  const { first, second, studentId } = await twoPhones();
  first.clockError = DAY_MS;
  await first.does(updateStudent, studentId, { name: 'earlier' });
  first.network = answering('/students', (deliver) => deliver().then(noNetwork));
  await first.sync();
  await syncInTurn(second);
  await second.does(updateStudent, studentId, { name: 'later' });
  first.network = workingNetwork;
  await syncInTurn(second, first);
  expect(await first.rows(students)).toMatchObject([{ name: 'later' }]);
});

test('deleting a session puts the position back only if no later session has moved it', async () => {
  const { first, second, studentId } = await twoPhones();
  const [earlier, later] = [20, 25].map((ayah) => assessmentOf(studentId, endingAt(ayah)));
  await first.does(updateStudent, studentId, { position: { surah: 2, ayah: 5 } });
  await first.does(saveSession, earlier);
  await syncInTurn(first, second);
  await second.does(saveSession, later);
  await first.does(deleteSession, earlier.id);
  await syncInTurn(second, first);
  expect(await positionOn(first)).toEqual({ surah: 2, ayah: 25, setBy: later.id });

  await second.does(deleteSession, later.id);
  await syncInTurn(second, first);
  for (const phone of [first, second]) {
    expect(await positionOn(phone)).toEqual({ surah: 2, ayah: 5, setBy: 'teacher' });
  }
});

test('a refused session is marked failed, blocks nothing, and leaves no trace once discarded', async () => {
  const { first, studentId } = await twoPhones();
  const refused = jest.fn();
  first.engine.on('refused', refused);
  const tooLong = assessmentOf(studentId, { feedback: 'x'.repeat(2001) });
  const review = assessmentOf(studentId, { type: 'review' });
  await first.does(saveSession, tooLong);
  await first.does(saveSession, review);
  await syncInTurn(first, first);
  expect(await sessionStates(first)).toEqual([
    { id: tooLong.id, state: 'failed', failure: 'invalid' },
    { id: review.id, state: 'synced', failure: null },
  ]);
  expect(refused).toHaveBeenCalledTimes(1);

  await first.does(discardFailed, tooLong.id);
  await syncInTurn(first);
  await first.engine.halt();
  const fresh = await first.another();
  for (const table of [students, sessions, marks, outbox]) {
    expect(await first.rows(table)).toEqual(await fresh.rows(table));
  }
});

test('discarding a failed session does not silently take the comment written under it', async () => {
  const phone = await Phone.signedIn('teacher');
  const tooLong = assessmentOf(await phone.does(addStudent, 'أحمد'), { feedback: 'x'.repeat(2001) });
  await phone.does(saveSession, tooLong);
  const commentId = await phone.does(addComment, tooLong.id, 'أحسنت');
  await syncInTurn(phone);
  await phone.does(discardFailed, tooLong.id);
  expect(await phone.store.read(listFailedWork)).toMatchObject([{ recordId: commentId }]);
});

test('retrying a session that the row rules refused also sends the feedback written since', async () => {
  const { first, second, studentId } = await twoPhones();
  const assessment = assessmentOf(studentId);
  await first.does(saveSession, assessment);
  await first.does(editFeedback, assessment.id, 'راجع المدود');
  first.network = answering('/save_session', async () => Response.json({ code: '42501' }, { status: 403 }));
  await syncInTurn(first);
  expect(await first.store.read(listFailedWork)).toMatchObject([
    { recordId: assessment.id, reason: 'not_allowed' },
  ]);

  first.network = workingNetwork;
  await first.does(retryFailed, assessment.id);
  await syncInTurn(first, second);
  expect(await second.rows(sessions)).toMatchObject([{ id: assessment.id, feedback: 'راجع المدود' }]);
});

test.each([
  ['a server error', () => new Response('Bad gateway', { status: 502 })],
  ['a rate limit', () => Response.json({}, { status: 429 })],
  ["a proxy's empty 404", () => new Response('', { status: 404 })],
  ["a hotspot's login page", () => new Response('<html>', { status: 200 })],
])('a session that meets %s stays pending', async (_name, response) => {
  const phone = await Phone.signedIn('teacher');
  await phone.does(saveSession, assessmentOf(await phone.does(addStudent, 'أحمد')));
  phone.network = answering('/save_session', async () => response());
  expect(await phone.sync()).toMatchObject({ ok: false });
  expect(await sessionStates(phone)).toMatchObject([{ state: 'pending' }]);
});

test("a change that keeps failing holds back no other student's, and stays on top of what is pulled", async () => {
  const { first, second, studentId } = await twoPhones();
  await second.does(updateStudent, studentId, { halaqa: 'الفجر' });
  await syncInTurn(second);
  await first.does(updateStudent, studentId, { name: 'stuck' });
  await first.does(saveSession, assessmentOf(await first.does(addStudent, 'مريم')));
  first.network = async (_path, deliver, body) =>
    body.includes('stuck') ? Response.json({}, { status: 500 }) : deliver();
  expect(await first.sync()).toMatchObject({ reason: 'refused', status: 500 });
  expect(await sessionStates(first)).toMatchObject([{ state: 'synced' }]);
  expect((await first.rows(students))[0]).toMatchObject({ name: 'stuck', halaqa: 'الفجر' });
});

test('sessions saved for a student who was deleted elsewhere are kept as failed work, marks and all', async () => {
  const { first, second, studentId } = await twoPhones();
  const [offline, onScreen] = [assessmentOf(studentId), assessmentOf(studentId, { studentName: 'أحمد' })];
  await first.does(saveSession, offline);
  await first.store.write((db) => db.insert(drafts).values({ studentId, body: {}, updatedAt: 1 }));
  await second.does(deleteStudent, studentId);
  await syncInTurn(second, first);
  expect(await first.rows(drafts)).toHaveLength(1);
  await first.does(saveSession, onScreen);
  await syncInTurn(first, second);

  for (const phone of [first, second]) expect(await phone.rows(students)).toEqual([]);
  expect(await first.store.read(listFailedWork)).toMatchObject([
    { recordId: offline.id, reason: 'gone', studentName: 'أحمد', change: { marks: offline.marks } },
    { recordId: onScreen.id, reason: 'gone', studentName: 'أحمد', change: { session: { score: 75 } } },
  ]);
});

test('a student whose reply was lost, and who was then deleted elsewhere, is not brought back', async () => {
  const first = await Phone.signedIn('teacher');
  const studentId = await first.does(addStudent, 'أحمد');
  first.network = answering('/students', (deliver) => deliver().then(noNetwork));
  await first.sync();
  const second = await first.another();
  await second.does(deleteStudent, studentId);
  first.network = workingNetwork;
  await syncInTurn(second, first, second);
  for (const phone of [first, second]) expect(await phone.rows(students)).toEqual([]);
  expect(await first.rows(outbox)).toEqual([]);
});

describe('a first pull of 1,200 sessions', () => {
  let phones;
  let studentIds;

  // The phones sign in first, so that the sessions are all still to be pulled.
  beforeAll(async () => {
    const first = await Phone.signedIn('teacher');
    phones = [await first.another(), await first.another()];
    studentIds = await Promise.all(['a', 'b', 'c'].map((name) => first.does(addStudent, name)));
    await first.sync();
    const rows = Array.from({ length: 1200 }, (_, index) => ({
      id: crypto.randomUUID(),
      student_id: studentIds[index % 3],
      teacher_id: first.accountId,
      type: 'review',
      start_surah: 1,
      start_ayah: 1,
      end_surah: 1,
      end_ayah: 7,
      ayah_count: 7,
      word_count: 25,
      score: 90,
      grade: 'excellent',
      created_at: new Date(Date.now() - index * DAY_MS).toISOString(),
    }));
    const mark = { surah: 1, ayah: 1, word_index: 0, type: 'tajweed' };
    await serviceClient().from('sessions').insert(rows).throwOnError();
    await serviceClient()
      .from('error_marks')
      .insert(rows.map(({ id, student_id }) => ({ ...mark, session_id: id, student_id })))
      .throwOnError();
  });

  test('shows the roster after one page, sends a session saved meanwhile at once, and ends whole', async () => {
    const [phone] = phones;
    const beforeEachPage = [];
    phone.network = answering('/pull_changes', async (deliver) => {
      const heard = new Set((await phone.rows(sessions)).map(({ studentId }) => studentId));
      beforeEachPage.push({ heard: heard.size, progress: phone.engine.status.getState().firstPull });
      if (beforeEachPage.length === 2) await phone.does(saveSession, assessmentOf(studentIds[0]));
      return deliver();
    });
    await syncInTurn(phone);

    expect(beforeEachPage[1]).toEqual({ heard: 3, progress: expect.closeTo(500 / 1203) });
    expect(phone.requests.slice(0, phone.requests.lastIndexOf('/rest/v1/rpc/pull_changes'))).toContain(
      '/rest/v1/rpc/save_session',
    );
    expect(await phone.rows(sessions)).toHaveLength(1201);
    expect(await phone.rows(marks)).toHaveLength(1203);
    expect(phone.engine.status.getState().firstPull).toBeNull();
  });

  test('goes on from the last stored page after SQLite fails halfway through one', async () => {
    const [, phone] = phones;
    await phone.store.write((db) =>
      db.run(sql`create trigger disk_full after insert on marks when new.rowid > 700
        begin select raise(fail, 'disk full'); end`),
    );
    expect(await phone.sync()).toMatchObject({ reason: 'interrupted' });
    const stored = await phone.rows(sessions);
    expect(stored.length).toBeGreaterThan(0);
    expect(new Set((await phone.rows(marks)).map(({ sessionId }) => sessionId)).size).toBe(stored.length);

    await phone.store.write((db) => db.run(sql`drop trigger disk_full`));
    await syncInTurn(phone);
    const onServer = await serviceClient()
      .from('error_marks')
      .select('id', { count: 'exact', head: true })
      .in('student_id', studentIds);
    expect(onServer.count).toBeGreaterThanOrEqual(1200);
    expect(await phone.rows(marks)).toHaveLength(onServer.count);
  });
});
