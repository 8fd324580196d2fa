import { students } from '@/lib/database/schema';
import { noNetwork, ONLY_TIMERS, Phone, syncInTurn, workingNetwork } from '../../dev/sync/phone';
import { waitFor } from '../../dev/wait-for';
import { createScheduler } from './scheduler';
import { countUnsentWork, listFailedWork, retryFailed } from './unsentWork';
import { addStudent } from './writes';

let phone;
let scheduler;
let savedOffline;

const until = (condition) => waitFor(String(condition), 30_000, async () => condition());
const isAllSent = async () => (await phone.store.read(countUnsentWork)).records === 0;

/** Resolves once a request is waiting on the server. */
const stallServer = () =>
  new Promise((resolve) => {
    phone.network = () => new Promise(() => resolve());
  });

beforeEach(async () => {
  phone = await Phone.signedIn('teacher');
  jest.useFakeTimers(ONLY_TIMERS);
  savedOffline = jest.fn();
  phone.engine.on('savedOffline', savedOffline);
  scheduler = createScheduler(phone.engine, phone.store);
  scheduler.start();
  await scheduler.syncNow();
});

afterEach(async () => {
  await scheduler.stop();
  jest.useRealTimers();
});

test('a write is sent at once, with no word of being offline', async () => {
  await phone.does(addStudent, 'أحمد');
  await until(isAllSent);
  await scheduler.syncNow();
  expect(savedOffline).not.toHaveBeenCalled();
});

test("another phone's work arrives with the poll after 30 seconds", async () => {
  const other = await phone.another();
  await other.does(addStudent, 'مريم');
  await syncInTurn(other);
  phone.requests.length = 0;
  await jest.advanceTimersByTimeAsync(29_999);
  expect(phone.requests).toEqual([]);
  jest.advanceTimersByTime(1);
  await until(async () => (await phone.rows(students)).length === 1);
});

test('a write made offline says so without a request, and is sent on reconnection', async () => {
  scheduler.setConnected(false);
  phone.requests.length = 0;
  await phone.does(addStudent, 'أحمد');
  await until(() => savedOffline.mock.calls.length === 1);
  expect(phone.requests).toEqual([]);
  scheduler.setConnected(true);
  await until(isAllSent);
  expect(phone.engine.status.getState().online).toBe(true);
});

test('a reply that lands just after the connection drops does not count as being online', async () => {
  phone.network = (_path, deliver) => deliver().finally(() => scheduler.setConnected(false));
  await scheduler.syncNow();
  expect(phone.engine.status.getState().online).toBe(false);
});

test('a write that meets a dead connection says so, and is retried within two seconds', async () => {
  phone.network = noNetwork;
  await phone.does(addStudent, 'أحمد');
  await until(() => savedOffline.mock.calls.length === 1);
  expect(phone.engine.status.getState().online).toBe(false);
  phone.network = workingNetwork;
  jest.advanceTimersByTime(2_000);
  await until(isAllSent);
});

test('failed work is sent again as soon as it is retried', async () => {
  const refused = jest.fn();
  phone.engine.on('refused', refused);
  const studentId = await phone.does(addStudent, 'x'.repeat(61));
  await until(() => refused.mock.calls.length === 1);
  await scheduler.syncNow();
  await phone.does(retryFailed, studentId);
  await until(() => refused.mock.calls.length === 2);
  expect(await phone.store.read(listFailedWork)).toMatchObject([{ reason: 'invalid' }]);
});

test('a stalled server times out after 15 seconds, and the work is sent once it answers', async () => {
  const stalled = stallServer();
  const round = scheduler.syncNow();
  await stalled;
  await phone.does(addStudent, 'أحمد');
  phone.network = workingNetwork;
  jest.advanceTimersByTime(15_000);
  expect(await round).toEqual({ ok: false, reason: 'timeout' });
  await until(isAllSent);
});

test('stopping does not wait for a stalled server, and nothing runs afterwards', async () => {
  const stalled = stallServer();
  await phone.does(addStudent, 'أحمد');
  await stalled;
  await scheduler.stop();
  phone.requests.length = 0;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.requests).toEqual([]);
  expect(await isAllSent()).toBe(false);
});
