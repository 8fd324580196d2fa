import { marks, outbox, sessions, students } from '@/lib/database/schema';
import { assessmentOf, endingAt } from '../../dev/sync/fixtures';
import { answering, ONLY_TIMERS, Phone, pushesTo, syncInTurn, workingNetwork } from '../../dev/sync/phone';
import { waitFor } from '../../dev/wait-for';
import { createScheduler } from './scheduler';
import { countUnsentWork, listFailedWork } from './unsentWork';
import { addStudent, saveSession, setPushToken } from './writes';

let teacher;
let parent;
let studentId;
let saved;

beforeEach(async () => {
  [teacher, parent] = await Promise.all([Phone.signedIn('teacher'), Phone.signedIn('parent')]);
  studentId = await teacher.does(addStudent, 'Sample Student A');
  await parent.does(setPushToken, parent.accountId);
  await teacher.link(parent, studentId);
  await syncInTurn(teacher);
  saved = [];
});

afterEach(() => jest.useRealTimers());

async function save() {
  saved.push(assessmentOf(studentId, endingAt(20 + saved.length)));
  await teacher.does(saveSession, saved.at(-1));
}

const untilAllSent = () =>
  waitFor('the outbox to empty', 30_000, async () => (await teacher.rows(outbox)).length === 0);

async function expectEachSavedOnce() {
  const ids = saved.map(({ id }) => id);
  const { id, range } = saved.at(-1);
  await syncInTurn(teacher, parent);
  for (const phone of [teacher, parent]) {
    expect((await phone.rows(sessions)).map((session) => session.id).sort()).toEqual(ids.toSorted());
    expect(await phone.rows(marks)).toHaveLength(saved.flatMap((session) => session.marks).length);
    expect(await phone.rows(students)).toMatchObject([{ position: { ...range.end, setBy: id } }]);
  }
  expect(await pushesTo(parent.accountId)).toEqual(ids);
}

test('a kill at each step of syncing a session neither loses nor doubles it, or its notification', async () => {
  for (let wasKilled = true; wasKilled;) {
    await teacher.restart();
    teacher.stepsToLive = saved.length;
    await save();
    await teacher.sync();
    await teacher.engine.halt();
    wasKilled = teacher.isDead;

    await teacher.restart();
    expect(await teacher.rows(sessions)).toHaveLength(saved.length);
    await syncInTurn(teacher);
    await untilAllSent();
  }
  expect(saved.length).toBeGreaterThan(10);
  await expectEachSavedOnce();
});

test.each([
  ['before it has', async () => {}],
  ['after it has', (deliver) => deliver()],
])('a server that stalls %s the session leaves it pending, says so, and gets it once', async (_, reach) => {
  jest.useFakeTimers(ONLY_TIMERS);
  const scheduler = createScheduler(teacher.engine, teacher.store);
  scheduler.start();
  await scheduler.syncNow();
  const saidSavedOnDevice = new Promise((resolve) => teacher.engine.on('savedOffline', resolve));
  const stalled = Promise.withResolvers();
  teacher.network = answering('/save_session', (deliver) =>
    reach(deliver).then(() => new Promise(() => stalled.resolve())),
  );

  await save();
  await stalled.promise;
  jest.advanceTimersByTime(15_000);
  await saidSavedOnDevice;
  expect(await teacher.store.read(countUnsentWork)).toEqual({ records: 1, drafts: 0 });
  expect(await teacher.store.read(listFailedWork)).toEqual([]);

  teacher.network = workingNetwork;
  jest.advanceTimersByTime(2_000);
  await untilAllSent();
  await expectEachSavedOnce();
  await scheduler.stop();
});
