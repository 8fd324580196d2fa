import { createAccount } from '../../dev/logins';
import { linkParent } from '../../dev/sample-data';
import { addStudent, invoke, pull, saveSession, stored } from './records';

const GATEWAY = process.env.TEST_PUSH_GATEWAY_URL;

let teacher, student;

beforeAll(async () => {
  teacher = await createAccount({ role: 'teacher' });
});

beforeEach(async () => {
  student = await addStudent(teacher, { name: 'مريم <b>"%s"' });
});

const register = ({ client }, token) => client.rpc('register_push_token', { token }).throwOnError();

async function newParent({ language = 'en', childId = student.id } = {}) {
  const account = await createAccount({ role: 'parent', language });
  const token = `token-${account.id}`;
  await register(account, token);
  return { ...account, token, linkId: await linkParent(account.id, childId) };
}

const notify = (session, caller = teacher) => invoke(caller, 'notify-session', { session_id: session.id });
const saveAndNotify = async () => notify(await saveSession(teacher, student.id));
const pushesTo = async ({ token }) => (await fetch(`${GATEWAY}?token=${token}`)).json();
const gatewayAnswers = ({ token }, status) =>
  fetch(`${GATEWAY}?token=${token}&status=${status}`, { method: 'PUT' });
const sent = (count) => ({ status: 200, body: { sent: count } });

test('a session sent twice notifies each parent once, in their language', async () => {
  const [father, mother] = await Promise.all([newParent({ language: 'ar' }), newParent()]);
  const session = await saveSession(teacher, student.id);
  expect(await notify(session)).toEqual(sent(2));
  await saveSession(teacher, student.id, session);
  expect(await notify(session)).toEqual(sent(0));

  const data = { sessionId: session.id, studentId: student.id };
  expect(await pushesTo(father)).toEqual([
    { token: father.token, title: `تقييم مراجعة جديد: ${student.name}`, data },
  ]);
  expect(await pushesTo(mother)).toEqual([
    { token: mother.token, title: `New review evaluation: ${student.name}`, data },
  ]);
});

test('racing calls send one push', async () => {
  const parent = await newParent();
  const session = await saveSession(teacher, student.id);
  await Promise.all(Array.from({ length: 6 }, () => notify(session)));
  expect(await notify(session)).toEqual(sent(0));
  expect(await pushesTo(parent)).toHaveLength(1);
});

test('a failed push asks for a retry, which reaches only the parent who was missed', async () => {
  const [reached, missed] = await Promise.all([newParent(), newParent()]);
  const session = await saveSession(teacher, student.id);
  await gatewayAnswers(missed, 500);
  expect(await notify(session)).toMatchObject({ status: 503, body: { error: 'send_failed' } });

  await gatewayAnswers(missed, 200);
  expect(await notify(session)).toEqual(sent(1));
  for (const parent of [reached, missed]) expect(await pushesTo(parent)).toHaveLength(1);
});

test('a token that the gateway calls gone is forgotten and not retried', async () => {
  const parent = await newParent();
  await gatewayAnswers(parent, 410);
  expect(await saveAndNotify()).toEqual(sent(0));
  expect(await stored('profiles', { id: parent.id })).toMatchObject([{ push_token: null }]);
});

test('nothing goes to a parent who switched off, signed out, was revoked or has another child', async () => {
  const childId = (await addStudent(teacher)).id;
  const parents = await Promise.all([newParent(), newParent(), newParent(), newParent({ childId })]);
  const [switchedOff, signedOut, revoked] = parents;
  await switchedOff.client.from('profiles').update({ notifications_enabled: false }).eq('id', switchedOff.id);
  await signedOut.client.rpc('withdraw_push_token', { token: signedOut.token });
  await teacher.client.from('parent_links').update({ status: 'revoked' }).eq('id', revoked.linkId);

  expect(await saveAndNotify()).toEqual(sent(0));
  expect(await Promise.all(parents.map(pushesTo))).toEqual([[], [], [], []]);
});

test('a newly linked parent gets the whole history, and a push only for what comes after', async () => {
  const history = await Promise.all([1, 2, 3].map(() => saveSession(teacher, student.id)));
  const parent = await newParent();
  for (const session of history) expect(await notify(session)).toEqual(sent(0));
  expect((await pull(parent, student.id)).sessions).toHaveLength(3);

  await saveAndNotify();
  expect(await pushesTo(parent)).toHaveLength(1);
});

test("a phone that changes hands stops getting its first owner's pushes", async () => {
  const first = await newParent();
  const second = await createAccount({ role: 'parent' });
  await register(second, first.token);
  expect(await saveAndNotify()).toEqual(sent(0));
  expect(await stored('profiles', { push_token: first.token })).toMatchObject([{ id: second.id }]);
});

test('signing out on an old phone leaves the new one registered', async () => {
  const parent = await newParent();
  const newPhone = { token: `${parent.token}-new` };
  await register(parent, newPhone.token);
  await parent.client.rpc('withdraw_push_token', { token: parent.token }).throwOnError();
  await saveAndNotify();
  expect(await pushesTo(newPhone)).toHaveLength(1);
});

test("only the session's teacher can notify, and a deleted session needs no push", async () => {
  const [parent, otherTeacher] = await Promise.all([newParent(), createAccount({ role: 'teacher' })]);
  const session = await saveSession(teacher, student.id);
  for (const caller of [parent, otherTeacher]) expect((await notify(session, caller)).status).toBe(403);

  await teacher.client.from('sessions').delete().eq('id', session.id);
  expect(await notify(session)).toEqual(sent(0));
  expect(await pushesTo(parent)).toEqual([]);
});

test('a parent can ask which sessions were really pushed to them', async () => {
  const parents = await Promise.all([newParent(), newParent(), newParent()]);
  await Promise.all([gatewayAnswers(parents[1], 500), gatewayAnswers(parents[2], 410)]);
  const [notified, waiting] = await Promise.all([1, 2].map(() => saveSession(teacher, student.id)));
  await notify(notified);

  const ask = ({ client }) => client.rpc('pushed_sessions', { session_ids: [notified.id, waiting.id] });
  expect((await Promise.all(parents.map(ask))).map(({ data }) => data)).toEqual([[notified.id], [], []]);
});
