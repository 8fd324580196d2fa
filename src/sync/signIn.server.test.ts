import { sessions, students } from '@/lib/database/schema';
import { SIGN_IN_STORAGE_KEY } from '@/lib/supabase/signInKeeper';
import { newEmail } from '../../dev/logins';
import { assessmentOf } from '../../dev/sync/fixtures';
import {
  answering,
  DAY_MS,
  noNetwork,
  ONLY_TIMERS,
  Phone,
  syncInTurn,
  workingNetwork,
} from '../../dev/sync/phone';
import { deleteAccount } from './account';
import { countUnsentWork, listFailedWork } from './unsentWork';
import { addStudent, saveSession } from './writes';

async function phoneWithUnsentSession() {
  const phone = await Phone.signedIn('teacher');
  await phone.does(saveSession, assessmentOf(await phone.does(addStudent, 'أحمد')));
  return phone;
}

async function reopenWith(phone, alteration) {
  const stored = JSON.parse(phone.storage.get(SIGN_IN_STORAGE_KEY));
  phone.storage.set(SIGN_IN_STORAGE_KEY, JSON.stringify({ ...stored, ...alteration }));
  await phone.restart();
}

async function expectSessionToArrive(phone) {
  await syncInTurn(phone);
  expect(phone.engine.status.getState()).toMatchObject({ online: true, signIn: 'valid' });
  expect(await (await phone.another()).rows(sessions)).toHaveLength(1);
}

const signInOf = (phone) => phone.engine.status.getState().signIn;

afterEach(() => jest.useRealTimers());

test.each([
  ['no network', noNetwork],
  ['a rate limit', answering('/token', async () => Response.json({}, { status: 429 }))],
])('an expired token that meets %s is refreshed as soon as that ends', async (_name, network) => {
  const phone = await phoneWithUnsentSession();
  phone.network = network;
  await reopenWith(phone, { expires_at: 1 });
  expect(await phone.sync()).toMatchObject({ reason: expect.stringMatching(/offline|refused/) });
  expect(signInOf(phone)).toBe('valid');
  phone.network = workingNetwork;
  await expectSessionToArrive(phone);
});

test('a token that the phone thinks good and the server rejects is refreshed', async () => {
  const phone = await phoneWithUnsentSession();
  await reopenWith(phone, { access_token: 'no.longer.good' });
  await expectSessionToArrive(phone);
});

test('a clock a day ahead does not refresh before every request', async () => {
  const phone = await Phone.signedIn('teacher', { clockError: DAY_MS });
  await syncInTurn(phone);
  phone.requests.length = 0;
  await syncInTurn(phone, phone, phone, phone, phone);
  expect(phone.requests.filter((path) => path.endsWith('/token')).length).toBeLessThan(2);
});

test('a refused refresh is a lapsed sign-in, which keeps the work for the next one', async () => {
  const phone = await phoneWithUnsentSession();
  await reopenWith(phone, { expires_at: 1, refresh_token: 'revokedtoken' });
  expect(await phone.sync()).toEqual({ ok: false, reason: 'signed_out' });
  expect(signInOf(phone)).toBe('lapsed');
  await phone.signIn();
  await expectSessionToArrive(phone);
});

test("nothing is sent or pulled under another account's token, even when it signs in mid-round", async () => {
  const phone = await phoneWithUnsentSession();
  phone.network = answering('/poll', async (deliver) => {
    await phone.signIn(newEmail());
    phone.requests.length = 0;
    return deliver();
  });
  expect(await phone.sync()).toEqual({ ok: false, reason: 'signed_out' });
  expect(phone.requests).toEqual(['/rest/v1/rpc/account_is_deleted']);
  expect(await phone.store.read(countUnsentWork)).toMatchObject({ records: 2 });
  expect(await phone.store.read(listFailedWork)).toEqual([]);
});

test('an account deleted elsewhere is reported as such, and sync itself erases nothing', async () => {
  const phone = await phoneWithUnsentSession();
  await syncInTurn(phone);
  const other = await phone.another();
  other.network = (_path, deliver) => deliver().then(noNetwork);
  expect(await deleteAccount(other.server, other.accountId)).toMatchObject({ reason: 'offline' });
  other.network = workingNetwork;
  expect(await deleteAccount(other.server, other.accountId)).toMatchObject({ ok: true });
  await phone.sync();
  expect(signInOf(phone)).toBe('deleted');
  expect(await phone.rows(students)).toHaveLength(1);
});

test('signing out works with an expired token and no network, and leaves the next sign-in alone', async () => {
  const phone = await Phone.signedIn('teacher');
  jest.useFakeTimers(ONLY_TIMERS);
  phone.network = noNetwork;
  await reopenWith(phone, { expires_at: 1 });
  await phone.server.signOut();
  phone.network = workingNetwork;
  expect(phone.storage.size).toBe(0);
  expect(await phone.sync()).toEqual({ ok: false, reason: 'signed_out' });

  await phone.signIn();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(phone.storage.has(SIGN_IN_STORAGE_KEY)).toBe(true);
});
