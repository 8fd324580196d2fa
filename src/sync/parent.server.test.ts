import { comments, marks, outbox, parentLinks, people, sessions, students } from '@/lib/database/schema';
import { assessmentOf } from '../../dev/sync/fixtures';
import {
  dataOf,
  noNetwork,
  answering,
  Phone,
  pushesTo,
  syncInTurn,
  workingNetwork,
} from '../../dev/sync/phone';
import { waitFor } from '../../dev/wait-for';
import { countUnsentWork, listFailedWork } from './unsentWork';
import {
  addComment,
  addStudent,
  deleteComment,
  deleteSession,
  editFeedback,
  markSessionRead,
  revokeLink,
  saveSession,
  setPushToken,
} from './writes';

async function linkedFamily() {
  const [teacher, parent] = await Promise.all([Phone.signedIn('teacher'), Phone.signedIn('parent')]);
  const studentId = await teacher.does(addStudent, 'مريم');
  const earlier = assessmentOf(studentId);
  await teacher.does(saveSession, earlier);
  const announced = jest.fn();
  parent.engine.on('newSessions', announced);
  const linkId = await teacher.link(parent, studentId);
  return { teacher, parent, studentId, sessionId: earlier.id, linkId, announced };
}

test('a link brings the whole history quietly, and each later session is announced once', async () => {
  const { teacher, parent, studentId, sessionId, announced } = await linkedFamily();
  expect(await parent.rows(sessions)).toMatchObject([{ id: sessionId, unread: true }]);
  expect(await parent.rows(marks)).toEqual(await teacher.rows(marks));
  expect(await parent.rows(people)).toEqual([{ id: teacher.accountId, displayName: 'A teacher' }]);

  const today = assessmentOf(studentId);
  await teacher.does(saveSession, today);
  await syncInTurn(teacher, parent);
  await teacher.does(editFeedback, today.id, 'أحسنت');
  await syncInTurn(teacher, parent);
  expect(announced.mock.calls).toEqual([[[{ sessionId: today.id, studentId }]]]);
});

test('an invite needs the network, and its code works once', async () => {
  const [teacher, parent] = await Promise.all([Phone.signedIn('teacher'), Phone.signedIn('parent')]);
  const studentId = await teacher.does(addStudent, 'مريم');
  teacher.network = noNetwork;
  expect(await teacher.invites.createInvite(studentId)).toEqual({ ok: false, reason: 'offline' });
  teacher.network = workingNetwork;
  const link = dataOf(await teacher.invites.createInvite(studentId));
  expect(await teacher.rows(parentLinks)).toEqual([link]);
  expect(await parent.invites.redeemInvite(link.code)).toEqual({ ok: true, data: { studentId } });
  expect(await parent.invites.redeemInvite(link.code)).toMatchObject({ reason: 'refused', status: 410 });
  await syncInTurn(teacher, parent);
});

test('comments arrive unread, read state follows the account, and a deletion reaches the other side', async () => {
  const { teacher, parent, studentId, sessionId } = await linkedFamily();
  const announced = [];
  teacher.engine.on('newComments', (arrivals) => announced.push(...arrivals));
  await parent.does(markSessionRead, sessionId, []);
  const seen = await parent.does(addComment, sessionId, 'جزاكم الله خيرًا');
  await syncInTurn(parent, teacher);
  expect(await teacher.rows(comments)).toMatchObject([
    { id: seen, authorId: parent.accountId, unread: true },
  ]);

  const unseen = await parent.does(addComment, sessionId, 'ومتى المراجعة؟');
  await syncInTurn(parent, teacher);
  await teacher.does(markSessionRead, sessionId, [seen]);
  await syncInTurn(teacher);
  expect(announced).toEqual(Array(2).fill({ sessionId, studentId, authorId: parent.accountId }));
  const unreadOn = async (phone) =>
    (await phone.rows(comments)).filter(({ unread }) => unread).map(({ id }) => id);
  expect(await unreadOn(await teacher.another())).toEqual([unseen]);
  const parentsTablet = await parent.another();
  expect(await unreadOn(parentsTablet)).toEqual([]);
  expect(await parentsTablet.rows(sessions)).toMatchObject([{ unread: false }]);

  await parent.does(deleteComment, unseen);
  await syncInTurn(parent, teacher);
  expect(await teacher.rows(comments)).toMatchObject([{ id: seen }]);
});

test.each([
  ['the link is revoked', ({ teacher, linkId }) => teacher.does(revokeLink, linkId), [students, parentLinks]],
  ['the session is deleted', ({ teacher, sessionId }) => teacher.does(deleteSession, sessionId), []],
])(
  'when %s its rows leave the phone, and an unsent comment becomes failed work',
  async (_name, act, alsoEmpty) => {
    const family = await linkedFamily();
    const { teacher, parent, sessionId } = family;
    await parent.does(addComment, sessionId, 'كتبته دون اتصال');
    await act(family);
    await syncInTurn(teacher, parent);
    for (const table of [sessions, marks, comments, ...alsoEmpty])
      expect(await parent.rows(table)).toEqual([]);
    expect(await parent.store.read(listFailedWork)).toMatchObject([
      { reason: 'gone', change: { comment: { body: 'كتبته دون اتصال' } } },
    ]);
  },
);

test('a deletion that the row rules silently refuse is undone', async () => {
  const { parent, sessionId } = await linkedFamily();
  await parent.does(deleteSession, sessionId);
  await syncInTurn(parent);
  expect(await parent.rows(sessions)).toMatchObject([{ id: sessionId }]);
});

test('a notification that hangs and then fails holds nothing back, and is sent once later', async () => {
  const { teacher, parent, studentId } = await linkedFamily();
  const token = `token-${parent.accountId}`;
  await parent.does(setPushToken, token);
  await syncInTurn(parent, teacher);

  const hanging = Promise.withResolvers();
  teacher.network = answering('/notify-session', () =>
    hanging.promise.then(() => Response.json({}, { status: 503 })),
  );
  const saved = [assessmentOf(studentId), assessmentOf(studentId)];
  for (const assessment of saved) {
    await teacher.does(saveSession, assessment);
    await syncInTurn(teacher);
  }
  expect(await teacher.store.read(countUnsentWork)).toMatchObject({ records: 0 });
  hanging.resolve();
  await teacher.engine.halt();
  expect(await pushesTo(token)).toEqual([]);

  teacher.network = workingNetwork;
  teacher.clockError = 60_000;
  teacher.engine.resume();
  await syncInTurn(teacher);
  await waitFor('the outbox to empty', 30_000, async () => (await teacher.rows(outbox)).length === 0);
  expect(await pushesTo(token)).toEqual(saved.map(({ id }) => id));
});
