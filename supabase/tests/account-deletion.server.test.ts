import { createAccount, newClient, signIn } from '../../dev/logins';
import { linkParent } from '../../dev/sample-data';
import { addComment, addStudent, invoke, poll, pull, saveSession, stored } from './records';

let teacher, parent, student, session, parentComment;

const deleteAccount = (caller) => invoke(caller, 'notify-session', { action: 'delete-account' });
const isDeleted = async ({ id }) =>
  (await newClient().rpc('account_is_deleted', { account_id: id }).throwOnError()).data;

async function rowsOfTheClass() {
  const tables = await Promise.all([
    ...['students', 'tombstones'].map((table) => stored(table, { teacher_id: teacher.id })),
    ...['parent_links', 'sessions', 'error_marks', 'comments', 'tombstones'].map((table) =>
      stored(table, { student_id: student.id }),
    ),
  ]);
  return tables.flat();
}

beforeEach(async () => {
  [teacher, parent] = await Promise.all([
    createAccount({ role: 'teacher' }),
    createAccount({ role: 'parent' }),
  ]);
  student = await addStudent(teacher);
  await linkParent(parent.id, student.id);
  await parent.client.rpc('register_push_token', { token: `token-${parent.id}` }).throwOnError();
  await invoke(parent, 'redeem-invite', { code: 'OOOOOO' });
  await invoke(teacher, 'create-invite', { student_id: student.id });

  session = await saveSession(teacher, student.id, { type: 'memorization' });
  await invoke(teacher, 'notify-session', { session_id: session.id });
  parentComment = await addComment(parent, session);
  const reply = await addComment(teacher, session);
  await parent.client.rpc('mark_read', { session_id: session.id, comment_ids: [reply.id] }).throwOnError();

  await teacher.client
    .from('sessions')
    .delete()
    .eq('id', (await saveSession(teacher, student.id)).id)
    .throwOnError();
  await teacher.client
    .from('students')
    .delete()
    .eq('id', (await addStudent(teacher)).id)
    .throwOnError();
});

test("a teacher's class goes with the account, and the parent keeps their other children", async () => {
  const otherTeacher = await createAccount({ role: 'teacher' });
  const sibling = await addStudent(otherTeacher);
  await linkParent(parent.id, sibling.id);
  expect(await rowsOfTheClass()).toHaveLength(9);

  expect(await deleteAccount(teacher)).toEqual({ status: 200, body: { deleted: true } });
  expect(await rowsOfTheClass()).toEqual([]);
  expect(await stored('profiles', { id: teacher.id })).toEqual([]);
  expect((await poll(parent)).students).toMatchObject([{ id: sibling.id }]);
  expect(await Promise.all([teacher, otherTeacher, parent].map(isDeleted))).toEqual([true, false, false]);
});

test("a parent's links, comments and read marks go, and the teacher's devices learn of it", async () => {
  const [{ revision }] = (await poll(teacher)).students;
  expect(JSON.stringify(await rowsOfTheClass())).toContain(parent.id);

  expect((await deleteAccount(parent)).status).toBe(200);
  expect(JSON.stringify([await rowsOfTheClass(), await poll(teacher)])).not.toContain(parent.id);
  expect(await stored('profiles', { id: parent.id })).toEqual([]);
  expect(await pull(teacher, student.id, revision)).toMatchObject({
    students: [{ links: [{ status: 'pending' }] }],
    sessions: [{ id: session.id, read_by: [] }],
    comments: [{ author_id: teacher.id }],
    tombstones: [{ kind: 'comment', id: parentComment.id }],
  });
});

test('another device of a deleted account can put nothing back, and the address starts afresh', async () => {
  const otherDevice = { ...teacher, client: await signIn(teacher.email) };
  await deleteAccount(teacher);

  expect(await poll(otherDevice)).toMatchObject({ profile: null, students: [] });
  const profile = { id: teacher.id, role: 'teacher', display_name: 'Back', language: 'ar' };
  expect((await otherDevice.client.from('profiles').insert(profile)).error.code).toBe('23503');
  await expect(addStudent(otherDevice, student)).rejects.toMatchObject({ code: '42501' });
  expect((await deleteAccount(otherDevice)).status).toBe(401);

  const again = await createAccount({ role: 'parent', email: teacher.email });
  expect(again.id).not.toBe(teacher.id);
  expect(await poll(again)).toMatchObject({ profile: { role: 'parent' }, students: [] });
});

test('a request that also names a session deletes nothing', async () => {
  const reply = await invoke(teacher, 'notify-session', { action: 'delete-account', session_id: session.id });
  expect([reply.status, await isDeleted(teacher)]).toEqual([400, false]);
});
