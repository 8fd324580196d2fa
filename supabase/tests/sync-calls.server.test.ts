import { createAccount } from '../../dev/logins';
import { linkParent, loadSampleClass } from '../../dev/sample-data';
import { addComment, addStudent, markRow, poll, pull, saveSession, sessionRow, stored } from './records';

const DELETED = { code: 'PT410' };

let teacher, parent, student, linkId;

beforeEach(async () => {
  [teacher, parent] = await Promise.all([
    createAccount({ role: 'teacher' }),
    createAccount({ role: 'parent' }),
  ]);
  student = await addStudent(teacher);
  linkId = await linkParent(parent.id, student.id);
});

const update = ({ client }, table, id, fields) =>
  client.from(table).update(fields).eq('id', id).throwOnError();
const remove = ({ client }, table, id) => client.from(table).delete().eq('id', id).throwOnError();

test('a poll is tiny while nothing changes, and its digest moves with all that the caller can see', async () => {
  let session, comment;
  const changes = [
    async () => (session = await saveSession(teacher, student.id)),
    async () => (comment = await addComment(teacher, session)),
    () => parent.client.rpc('mark_read', { session_id: session.id, comment_ids: [] }),
    () => update(teacher, 'sessions', session.id, { feedback: 'Edited' }),
    () => update(teacher, 'students', student.id, { name: 'Renamed' }),
    () => update(teacher, 'profiles', teacher.id, { display_name: 'Renamed' }),
    () => update(parent, 'profiles', parent.id, { notifications_enabled: false }),
    () => remove(teacher, 'comments', comment.id),
    () => remove(teacher, 'sessions', session.id),
    () => update(teacher, 'parent_links', linkId, { status: 'revoked' }),
  ];
  for (const change of changes) {
    const { digest } = await poll(parent);
    expect(await poll(parent, digest)).toEqual({ digest, server_time: expect.any(Number) });
    await change();
    expect(await poll(parent, digest)).toHaveProperty('students');
  }
});

test('each field keeps its latest write, and surah and ayah are one field', async () => {
  const write = (fields) => addStudent(teacher, { ...student, ...fields });
  await write({ name: 'Later', current_surah: 2, current_ayah: 200, stamps: { name: 20, position: 20 } });
  await write({
    name: 'Earlier',
    halaqa: 'Kept',
    current_ayah: 3,
    stamps: { name: 10, halaqa: 10, position: 10 },
  });
  expect(await stored('students', { id: student.id })).toMatchObject([
    { name: 'Later', halaqa: 'Kept', current_surah: 2, current_ayah: 200 },
  ]);
});

test('a clock a day ahead cannot hold a field against later edits', async () => {
  await update(teacher, 'students', student.id, { name: 'Ahead', stamps: { name: Date.now() + 86_400_000 } });
  const { server_time: now } = await poll(teacher);
  await update(teacher, 'students', student.id, { name: 'Later', stamps: { name: now } });
  expect(await stored('students', { id: student.id })).toMatchObject([{ name: 'Later' }]);
});

test('a session sent many times is stored once, and a late repeat undoes no edit', async () => {
  const session = sessionRow(student.id, { feedback: 'First' });
  const send = () => saveSession(teacher, student.id, session, [markRow(), markRow({ ayah: 2 })]);
  await Promise.all([send(), send(), send()]);
  await update(teacher, 'sessions', session.id, { feedback: 'Edited', stamps: { feedback: Date.now() } });
  await send();
  expect((await pull(teacher, student.id)).sessions).toMatchObject([
    { feedback: 'Edited', marks: [{ ayah: 1 }, { ayah: 2 }] },
  ]);
});

test('deletions reach other devices, and a late repeat brings nothing back', async () => {
  const session = await saveSession(teacher, student.id);
  const comment = await addComment(parent, session);
  const [{ revision }] = (await pull(parent, student.id)).cursors;

  await remove(parent, 'comments', comment.id);
  await expect(addComment(parent, session, comment)).rejects.toMatchObject(DELETED);
  await remove(teacher, 'sessions', session.id);
  await expect(saveSession(teacher, student.id, session)).rejects.toMatchObject(DELETED);
  expect(await pull(parent, student.id, revision)).toMatchObject({
    sessions: [],
    tombstones: [
      { kind: 'comment', id: comment.id },
      { kind: 'session', id: session.id },
    ],
  });

  await Promise.allSettled([
    addStudent(teacher, student),
    remove(teacher, 'students', student.id),
    addStudent(teacher, student),
  ]);
  await expect(addStudent(teacher, student)).rejects.toMatchObject(DELETED);
  expect((await poll(parent)).students).toEqual([]);
});

test('readers who mark a comment at once are each recorded once', async () => {
  const session = await saveSession(teacher, student.id);
  const comment = await addComment(teacher, session);
  const read = ({ client }) =>
    client.rpc('mark_read', { session_id: session.id, comment_ids: [comment.id] }).throwOnError();
  await Promise.all([teacher, parent, teacher, parent].map(read));
  const [{ read_by: readers }] = await stored('comments', { id: comment.id });
  expect(readers.sort()).toEqual([teacher.id, parent.id].sort());
});

test('pages bring the whole roster first, and then more than 1,000 sessions with none missing', async () => {
  const sample = await loadSampleClass(teacher.id, { students: 3, sessionsPerStudent: 400 });
  const cursors = new Map(sample.students.map(({ id }) => [id, { id, revision: 0 }]));
  const pages = [];
  do {
    const asked = { cursors: [...cursors.values()], with_roster: pages.length === 0, page_size: 250 };
    pages.push((await teacher.client.rpc('pull_changes', asked).throwOnError()).data);
    for (const cursor of pages.at(-1).cursors) cursors.set(cursor.id, cursor);
  } while (pages.at(-1).cursors.length > 0);

  const ids = (rows) => rows.map(({ id }) => id).sort();
  const latest = sample.students.map(({ id }) =>
    sample.sessions.findLast((session) => session.student_id === id),
  );
  expect(ids(pages[0].students)).toEqual(ids(sample.students));
  expect(ids(pages[0].sessions)).toEqual(expect.arrayContaining(ids(latest)));
  expect(Math.max(...pages.map((page) => page.sessions.length))).toBeLessThanOrEqual(250 + latest.length);

  const sessions = [
    ...new Map(pages.flatMap((page) => page.sessions).map((session) => [session.id, session])).values(),
  ];
  expect(ids(sessions)).toEqual(ids(sample.sessions));
  expect(sessions.flatMap((session) => session.marks)).toHaveLength(sample.marks.length);
});
