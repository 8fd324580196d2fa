import { randomUUID } from 'node:crypto';

import { createAccount, newClient, newEmail, signIn } from '../../dev/logins';
import { linkParent } from '../../dev/sample-data';
import {
  addComment,
  addStudent,
  commentRow,
  invoke,
  markRow,
  poll,
  pull,
  saveSession,
  sessionRow,
  stored,
  studentRow,
} from './records';

const UNDER_A_STUDENT = ['parent_links', 'sessions', 'error_marks', 'comments', 'tombstones'];
const REFUSED = '42501';

let people;
let newcomerId;

beforeAll(async () => {
  const roles = {
    owner: 'teacher',
    otherTeacher: 'teacher',
    linked: 'parent',
    unlinked: 'parent',
    revoked: 'parent',
  };
  people = { signedOut: { id: randomUUID(), client: newClient() } };
  for (const [name, role] of Object.entries(roles)) {
    people[name] = await createAccount({ role, displayName: name });
    await people[name].client
      .rpc('register_push_token', { token: `token-${people[name].id}` })
      .throwOnError();
  }
  newcomerId = (await (await signIn(newEmail())).auth.getUser()).data.user.id;
});

/** A child with a row in every table. */
async function newChild() {
  const { owner, linked, revoked } = people;
  const student = await addStudent(owner);
  const session = await saveSession(owner, student.id);
  const activeLinkId = await linkParent(linked.id, student.id);
  const revokedLinkId = await linkParent(revoked.id, student.id);
  const teacherComment = await addComment(owner, session);
  const parentComment = await addComment(linked, session);
  const revokedComment = await addComment(revoked, session);
  const deleted = await addComment(owner, session);
  await owner.client.from('comments').delete().eq('id', deleted.id).throwOnError();
  await owner.client
    .from('parent_links')
    .update({ status: 'revoked' })
    .eq('id', revokedLinkId)
    .throwOnError();
  const invite = (await invoke(owner, 'create-invite', { student_id: student.id })).body;
  return {
    student,
    session,
    activeLinkId,
    revokedLinkId,
    teacherComment,
    parentComment,
    revokedComment,
    invite,
  };
}

const everythingAbout = ({ student }) =>
  Promise.all([
    stored('profiles', { id: people.owner.id }),
    stored('profiles', { id: newcomerId }),
    stored('students', { teacher_id: people.owner.id }),
    ...UNDER_A_STUDENT.map((table) => stored(table, { student_id: student.id })),
  ]);

describe('reading', () => {
  let child;
  beforeAll(async () => {
    child = await newChild();
  });

  test.each([
    ['profiles', { owner: 1 }],
    ['students', { owner: 1, linked: 1 }],
    ['parent_links', { owner: 3, linked: 1 }],
    ['sessions', { owner: 1, linked: 1 }],
    ['error_marks', { owner: 1, linked: 1 }],
    ['comments', { owner: 3, linked: 3 }],
    ['tombstones', { owner: 1, linked: 1 }],
  ])('%s shows rows only as %j', async (table, expected) => {
    const match = { profiles: { id: people.owner.id }, students: { id: child.student.id } }[table];
    const seen = {};
    for (const [name, { client }] of Object.entries(people)) {
      const { data, error } = await client
        .from(table)
        .select()
        .match(match ?? { student_id: child.student.id });
      seen[name] = error?.code ?? data.length;
    }
    expect(seen).toEqual({
      signedOut: REFUSED,
      otherTeacher: 0,
      linked: 0,
      unlinked: 0,
      revoked: 0,
      ...expected,
    });
  });

  test('a pull brings the child to the teacher and the linked parent alone', async () => {
    for (const name of ['owner', 'linked']) {
      expect((await poll(people[name])).students.map(({ id }) => id)).toContain(child.student.id);
      expect((await pull(people[name], child.student.id)).sessions).toHaveLength(1);
    }
    const asked = { cursors: [{ id: child.student.id, revision: 0 }], with_roster: true };
    for (const name of ['otherTeacher', 'unlinked', 'revoked']) {
      expect(await poll(people[name])).toMatchObject({ students: [], people: [] });
      const { data } = await people[name].client.rpc('pull_changes', asked);
      expect(Object.values(data).flat()).toEqual([]);
    }
  });

  test("a parent learns others' names, and never a code, an email address or a push token", async () => {
    const { owner, linked } = people;
    const secondParent = await createAccount({ role: 'parent', displayName: 'second' });
    await linkParent(secondParent.id, child.student.id);
    await linkParent(people.unlinked.id, (await addStudent(owner)).id);

    const state = await poll(secondParent);
    expect(state.people.map((person) => person.display_name).sort()).toEqual([
      'linked',
      'owner',
      'revoked',
      'second',
    ]);

    const tables = ['profiles', 'students', ...UNDER_A_STUDENT];
    const rows = await Promise.all(
      tables.map((table) => secondParent.client.from(table).select().throwOnError()),
    );
    const readable = JSON.stringify([state, await pull(secondParent, child.student.id), rows]);
    expect(readable).toContain(child.session.id);
    for (const secret of [`"${child.invite.code}"`, owner.email, linked.email, 'token-']) {
      expect(readable).not.toContain(secret);
    }
  });
});

describe('writing', () => {
  const insert = (table, row) => (person, child) => person.client.from(table).insert(row(child, person));
  const update = (table, id, fields) => (person, child) =>
    person.client.from(table).update(fields(person)).eq('id', id(child));
  const remove = (table, id) => (person, child) => person.client.from(table).delete().eq('id', id(child));
  const call = (name, args) => (person, child) => person.client.rpc(name, args(child, person));

  const owner = () => people.owner.id;
  const student = (child) => child.student.id;
  const session = (child) => child.session.id;
  const activeLink = (child) => child.activeLinkId;
  const marks = ({ client }) => client.from('error_marks');

  // prettier-ignore
  test.each([
    ["create another's profile", [], insert('profiles', () => ({ id: newcomerId, role: 'parent', display_name: 'x', language: 'ar' }))],
    ["rename the teacher", ['owner'], update('profiles', owner, () => ({ display_name: 'Renamed' }))],
    ["change the teacher's role", [], update('profiles', owner, () => ({ role: 'parent' }))],
    ['write a push token directly', [], update('profiles', owner, () => ({ push_token: 'x' }))],
    ['delete a profile directly', [], remove('profiles', owner)],

    ["add to the teacher's roster", ['owner'], insert('students', () => studentRow(owner()))],
    ['edit the student', ['owner'], update('students', student, () => ({ name: 'Renamed', current_surah: 2 }))],
    ["set the student's revision", [], update('students', student, () => ({ revision: 1 }))],
    ['hand the student to another teacher', [], update('students', student, () => ({ teacher_id: people.otherTeacher.id }))],
    ["upsert the student as one's own", ['owner'], ({ client, id }, child) => client.from('students').upsert({ ...child.student, teacher_id: id })],
    ['delete the student', ['owner'], remove('students', student)],

    ['insert a link', [], insert('parent_links', (child, { id }) => ({ student_id: student(child), parent_id: id, status: 'active', linked_at: new Date() }))],
    ['revoke a link', ['owner'], update('parent_links', activeLink, () => ({ status: 'revoked' }))],
    ['revive a revoked link', [], update('parent_links', (child) => child.revokedLinkId, () => ({ status: 'active' }))],
    ['take over a link', [], update('parent_links', activeLink, ({ id }) => ({ parent_id: id }))],
    ['delete a link', [], remove('parent_links', activeLink)],

    ['save a session', ['owner'], call('save_session', (child) => ({ session: sessionRow(student(child)), marks: [] }))],
    ['insert a session directly', [], insert('sessions', (child) => sessionRow(student(child), { teacher_id: owner() }))],
    ['edit feedback', ['owner'], update('sessions', session, () => ({ feedback: 'Edited' }))],
    ['edit a score', [], update('sessions', session, () => ({ score: 100 }))],
    ['rewrite who read a session', [], update('sessions', session, ({ id }) => ({ read_by: [id] }))],
    ['delete a session', ['owner'], remove('sessions', session)],

    ['insert a mark', [], insert('error_marks', (child) => markRow({ ayah: 2, session_id: session(child), student_id: student(child) }))],
    ['edit a mark', [], (person, child) => marks(person).update({ type: 'hesitation' }).eq('session_id', session(child))],
    ['delete a mark', [], (person, child) => marks(person).delete().eq('session_id', session(child))],

    ['comment', ['owner', 'linked'], insert('comments', (child, { id }) => commentRow(id, child.session))],
    ["comment in the teacher's name", ['owner'], insert('comments', (child) => commentRow(owner(), child.session))],
    ["comment in the parent's name", ['linked'], insert('comments', (child) => commentRow(people.linked.id, child.session))],
    ['edit a comment', [], update('comments', (child) => child.parentComment.id, () => ({ body: 'Edited' }))],
    ["delete the teacher's comment", ['owner'], remove('comments', (child) => child.teacherComment.id)],
    ["delete the parent's comment", ['linked'], remove('comments', (child) => child.parentComment.id)],
    ["delete a revoked parent's comment", [], remove('comments', (child) => child.revokedComment.id)],
    ['mark as read', ['owner', 'linked'], call('mark_read', (child) => ({ session_id: session(child), comment_ids: [child.revokedComment.id] }))],

    ['insert a tombstone', [], insert('tombstones', (child) => ({ kind: 'session', id: session(child), student_id: student(child), revision: 1 }))],
    ['edit a tombstone', [], ({ client }, child) => client.from('tombstones').update({ revision: 1 }).eq('student_id', student(child))],
    ['delete a tombstone', [], ({ client }, child) => client.from('tombstones').delete().eq('student_id', student(child))],

    ["withdraw the teacher's push token", ['owner'], call('withdraw_push_token', () => ({ token: `token-${owner()}` }))],
  ])('to %s is open to %j', async (_, allowed, attempt) => {
    const child = await newChild();
    let before = await everythingAbout(child);

    for (const name of Object.keys(people).filter((name) => !allowed.includes(name))) {
      const { error } = await attempt(people[name], child);
      // An update or delete of rows that the rules hide succeeds, and touches nothing.
      expect([name, error?.code ?? REFUSED]).toEqual([name, REFUSED]);
    }
    expect(await everythingAbout(child)).toEqual(before);

    for (const name of allowed) {
      await attempt(people[name], child).throwOnError();
      const after = await everythingAbout(child);
      expect(after).not.toEqual(before);
      before = after;
    }
  });

  test('a parent cannot keep students', async () => {
    await expect(addStudent(people.linked)).rejects.toMatchObject({ code: REFUSED });
  });

  test("naming one's own student does not open another teacher's session", async () => {
    const { otherTeacher } = people;
    const child = await newChild();
    const before = await everythingAbout(child);
    const own = await saveSession(otherTeacher, (await addStudent(otherTeacher)).id);

    await expect(addComment(otherTeacher, { ...own, id: child.session.id })).rejects.toMatchObject({
      code: '23503',
    });
    await otherTeacher.client.rpc('save_session', {
      session: { ...own, id: child.session.id },
      marks: [markRow({ ayah: 2 })],
    });
    await otherTeacher.client
      .rpc('mark_read', { session_id: own.id, comment_ids: [child.parentComment.id] })
      .throwOnError();
    expect(await everythingAbout(child)).toEqual(before);
  });
});

describe('database functions', () => {
  const id = randomUUID();

  test.each([
    ['create_invite', { teacher_id: id, student_id: id, code: 'AB3K7Q' }],
    ['redeem_invite', { parent_id: id, code: 'AB3K7Q' }],
    ['claim_notifications', { teacher_id: id, session_id: id }],
    ['settle_notification', { session_id: id, parent_id: id, outcome: 'sent' }],
  ])('%s is for the Edge Functions alone', async (name, args) => {
    for (const { client } of Object.values(people)) {
      expect((await client.rpc(name, args)).error?.code).toBe(REFUSED);
    }
  });

  test.each([
    ['poll', { known_digest: null }],
    ['pull_changes', { cursors: [] }],
    ['register_push_token', { token: 'x' }],
    ['pushed_sessions', { session_ids: [id] }],
    ['delete_account', {}],
  ])('%s needs a sign-in', async (name, args) => {
    expect((await newClient().rpc(name, args)).error?.code).toBe(REFUSED);
  });
});
