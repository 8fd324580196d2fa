import { randomUUID } from 'node:crypto';
import { openLocalStore } from '@/lib/database/localStore';
import { comments, drafts } from '@/lib/database/schema';
import { keepProfile } from '@/sync/account';
import { addStudent, saveSession } from '@/sync/writes';
import { assessmentOf } from '../../../../dev/sync/fixtures';
import { readHistoryPage } from './history';
import { listRoster, searchRoster } from './roster';
import { readStudent } from './student';

let store;
beforeEach(async () => {
  store = await openLocalStore(`${randomUUID()}.db`);
  await keepProfile(store, {
    id: 'me',
    role: 'teacher',
    displayName: 'Me',
    language: 'en',
    notificationsEnabled: true,
    stamps: {},
  });
});
afterEach(() => store.close());

async function hear(studentId, time, details) {
  const session = assessmentOf(studentId, details);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
  await saveSession(store, session);
  clock.mockRestore();
  return session.id;
}

const reply = (studentId, sessionId, unread = true) =>
  store.write((db) =>
    db.insert(comments).values({
      id: randomUUID(),
      studentId,
      sessionId,
      authorId: 'parent',
      body: '…',
      createdAt: 1,
      unread,
    }),
  );

test("each roster row has its own student's latest session, draft and unread replies", async () => {
  const [tenth, second] = [await addStudent(store, 'student 10'), await addStudent(store, 'Student 2')];
  await hear(tenth, 2000, { marks: [] });
  const earlier = await hear(tenth, 1000);
  await reply(tenth, earlier);
  await reply(tenth, earlier, false);
  await store.write((db) => db.insert(drafts).values({ studentId: second, body: {}, updatedAt: 1 }));

  expect(await store.read(listRoster)).toMatchObject([
    { id: second, lastHeardAt: null, lastScore: null, hasDraft: true, unread: 0 },
    { id: tenth, lastHeardAt: 2000, lastScore: 100, hasDraft: false, unread: 1 },
  ]);
  expect(await store.read((db) => readStudent(db, tenth))).toMatchObject({
    unread: 1,
    unreadSessionId: earlier,
  });
});

test('search forgives spelling and word order, and has no wildcards', async () => {
  for (const name of ['أَحْمَد علي', 'فاطمة', 'عبد الله', 'Zoë 100%']) await addStudent(store, name);
  const roster = await store.read(listRoster);
  const find = (typed) => searchRoster(roster, typed).map(({ name }) => name);

  expect([' على  احمد ', 'فاطمه', 'عبدالله', 'ZOE ١٠٠', '%', '_'].map(find)).toEqual([
    ['أَحْمَد علي'],
    ['فاطمة'],
    ['عبد الله'],
    ['Zoë 100%'],
    ['Zoë 100%'],
    [],
  ]);
  expect(find('  ')).toHaveLength(4);
});

test('the pages of a history hold every session once, newest first, also when times are equal', async () => {
  const studentId = await addStudent(store, 'Maryam');
  await hear(await addStudent(store, 'Another'), 5);
  const saved = [];
  for (let index = 0; index < 80; index += 1) saved.push(await hear(studentId, Math.floor(index / 7)));
  await reply(studentId, saved[3]);

  const read = [];
  let next = null;
  do {
    const page = await store.read((db) => readHistoryPage(db, studentId, next));
    read.push(...page.entries);
    next = page.next;
  } while (next);

  const times = read.map(({ createdAt }) => createdAt);
  expect(read.map(({ id }) => id).sort()).toEqual(saved.toSorted());
  expect(times).toEqual(times.toSorted((a, b) => b - a));
  expect(read.filter(({ unreadComments }) => unreadComments > 0)).toMatchObject([
    { id: saved[3], state: 'pending' },
  ]);
});
