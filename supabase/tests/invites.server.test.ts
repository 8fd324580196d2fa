import { randomUUID } from 'node:crypto';

import { createAccount } from '../../dev/logins';
import { addStudent, invoke, poll, service, stored } from './records';

const INVALID = { status: 410, body: { error: 'code_invalid', message: 'Code invalid or expired' } };

let teacher, parent, student;

const newParent = () => createAccount({ role: 'parent' });
const invite = async () => (await invoke(teacher, 'create-invite', { student_id: student.id })).body;
const redeem = (caller, code) => invoke(caller, 'redeem-invite', { code });
const childrenOf = async (caller) => (await poll(caller)).students.map(({ id }) => id);

beforeAll(async () => {
  teacher = await createAccount({ role: 'teacher' });
});

beforeEach(async () => {
  [parent, student] = await Promise.all([newParent(), addStudent(teacher)]);
});

test('codes are six unmistakable characters, all different, and last seven days', async () => {
  const links = await Promise.all(Array.from({ length: 20 }, invite));
  expect(new Set(links.map(({ code }) => code)).size).toBe(20);
  for (const link of links) {
    expect(link.code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect((Date.parse(link.expires_at) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  }
});

test('a code links one parent, however it was typed, and works once', async () => {
  const { code } = await invite();
  const typed = ` ${code.slice(0, 3)}–${code.slice(3)} `.toLowerCase();
  expect(await redeem(parent, typed)).toEqual({ status: 200, body: { student_id: student.id } });
  expect(await childrenOf(parent)).toEqual([student.id]);

  expect(await redeem(parent, code)).toEqual(INVALID);
  expect(await redeem(await newParent(), code)).toEqual(INVALID);
});

test('of parents racing for one code, one wins', async () => {
  const { code } = await invite();
  const rivals = [parent, ...(await Promise.all([newParent(), newParent(), newParent()]))];
  const replies = await Promise.all(rivals.map((rival) => redeem(rival, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
  expect(await Promise.all(rivals.map(childrenOf))).toEqual(
    replies.map(({ status }) => (status === 200 ? [student.id] : [])),
  );
});

test("a linked parent cannot use up the other parent's code", async () => {
  await redeem(parent, (await invite()).code);
  const { code } = await invite();
  expect(await redeem(parent, code)).toMatchObject({ status: 409, body: { error: 'already_linked' } });
  expect((await redeem(await newParent(), code)).status).toBe(200);
});

test('an expired code fails, and the next invite clears it away', async () => {
  const { id, code } = await invite();
  await service
    .from('parent_links')
    .update({ expires_at: new Date(Date.now() - 60_000) })
    .eq('id', id)
    .throwOnError();
  expect(await redeem(parent, code)).toEqual(INVALID);
  const next = await invite();
  expect(await stored('parent_links', { student_id: student.id })).toMatchObject([{ id: next.id }]);
});

test('a revoked code fails, and a revoked parent can be invited again', async () => {
  const revoke = ({ id }) =>
    teacher.client.from('parent_links').update({ status: 'revoked' }).eq('id', id).throwOnError();
  const [unused, used] = [await invite(), await invite()];
  await redeem(parent, used.code);
  await Promise.all([revoke(unused), revoke(used)]);
  expect(await redeem(parent, unused.code)).toEqual(INVALID);
  expect(await childrenOf(parent)).toEqual([]);

  await redeem(parent, (await invite()).code);
  await revoke(used);
  expect(await childrenOf(parent)).toEqual([student.id]);
});

test('five wrong codes, even sent at once, stop that account and no other', async () => {
  const { code } = await invite();
  const replies = await Promise.all(Array.from({ length: 7 }, () => redeem(parent, 'OOOOOO')));
  expect(replies.map(({ status }) => status).sort()).toEqual([410, 410, 410, 410, 410, 429, 429]);
  expect(await redeem(parent, code)).toMatchObject({ status: 429, body: { error: 'too_many_attempts' } });
  expect((await redeem(await newParent(), code)).status).toBe(200);
});

test("only the student's teacher invites, and only a parent redeems", async () => {
  const otherTeacher = await createAccount({ role: 'teacher' });
  const { code } = await invite();
  expect(await redeem(otherTeacher, code)).toMatchObject({ status: 403, body: { error: 'parents_only' } });
  await redeem(parent, code);

  for (const [caller, id] of [
    [otherTeacher, student.id],
    [parent, student.id],
    [teacher, randomUUID()],
  ]) {
    expect(await invoke(caller, 'create-invite', { student_id: id })).toMatchObject({
      status: 403,
      body: { error: 'not_your_student' },
    });
  }
  expect(await stored('parent_links', { student_id: student.id })).toMatchObject([{ parent_id: parent.id }]);
});
