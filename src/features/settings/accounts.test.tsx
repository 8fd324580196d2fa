import { network, renderApp } from '../../../dev/jest/render-app';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { drafts, outbox, profile } from '@/lib/database/schema';
import { useSettings } from '@/lib/settings';
import { addStudent, saveSession } from '@/sync/writes';
import { newEmail } from '../../../dev/logins';
import { assessmentOf } from '../../../dev/sync/fixtures';

const CODE = '12345678';

const press = async (name, scope = screen) => fireEvent.press(await scope.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const hasFile = (accountId) =>
  readdirSync(defaultDatabaseDirectory).some((name) => name.startsWith(accountId));

/** Answers the requests whose path ends in one of `replies`' names. The rest find no signal. */
function answerWith(replies) {
  network.mockImplementation(async (url, { body }) => {
    const reply = replies[String(url).split('?')[0].split('/').at(-1)];
    if (!reply) throw new TypeError('Network request failed');
    const [status, json] = reply(body && JSON.parse(body));
    return new Response(JSON.stringify(json), { status, headers: { 'content-type': 'application/json' } });
  });
}

async function signOut(t, warning) {
  await fireEvent.press(await screen.findByLabelText(t('tabs.settings')));
  await press(t('settings:signOut.action'));
  const dialog = within(await screen.findByTestId('dialog'));
  expect(dialog.getByText(warning, { exact: false })).toBeOnTheScreen();
  await press(t('settings:signOut.action'), dialog);
  await screen.findByText(t('auth:continueWithEmail'));
}

test('a newcomer signs in with a long code, and later deletes the account', async () => {
  const user = { id: randomUUID(), email: newEmail() };
  const session = { user, access_token: 'access', refresh_token: 'refresh', expires_in: 3600 };
  const profiles = [];
  const { t } = await renderApp({ role: null });
  await press('Continue with email');
  await type('Email', ` ${user.email.toUpperCase()}\u200f `);
  await press('Send code');
  await screen.findByText('Connect to sign in');

  answerWith({
    otp: () => [200, {}],
    verify: ({ email, token }) =>
      email === user.email && token === CODE ? [200, session] : [403, { error_code: 'otp_expired' }],
    profiles(sent) {
      if (sent) profiles.push({ ...sent, notifications_enabled: true, stamps: {} });
      return [200, profiles];
    },
    'notify-session': () => [200, { deleted: true }],
  });
  await press('Send code');
  await type('Sign-in code', '000000');
  await screen.findByText('Code invalid or expired');
  network.mockClear();
  for (let length = 1; length <= CODE.length; length += 1)
    await type('Sign-in code', '۱۲۳۴۵۶۷۸'.slice(0, length));
  expect(network).not.toHaveBeenCalled();
  await press('Sign in');

  await type('Your name', 'Sample Teacher');
  await fireEvent.press(screen.getByRole('radio', { name: 'Teacher' }));
  await press('Get started');
  await fireEvent.press(await screen.findByLabelText(t('tabs.settings')));
  await screen.findByText('Sample Teacher');
  expect(hasFile(user.id)).toBe(true);

  await press('Delete account');
  await type('Type “delete” to confirm', 'delet');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await type('Type “delete” to confirm', 'Delete. ');
  await press('Delete');
  await screen.findByText('Continue with email');
  expect(hasFile(user.id)).toBe(false);
});

test('name and language are changed with no signal', async () => {
  const { store, t } = await renderApp({ role: 'parent' });
  await fireEvent.press(await screen.findByLabelText(t('tabs.settings')));
  await press('Edit your name');
  await type('Your name', '   ');
  await press('Save');
  await screen.findByText('Enter your name');
  await type('Your name', ' أم مريم ');
  await press('Save');
  await screen.findByText('أم مريم');
  await screen.findByText('Saved on device, will sync');
  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('tab', { name: 'العربية' }));
  await screen.findByText('حجم خط المصحف');
  await waitFor(async () =>
    expect(await store.read((db) => db.select().from(profile))).toMatchObject([
      { displayName: 'أم مريم', language: 'ar' },
    ]),
  );
});

test('signing out with nothing unsent erases the database', async () => {
  const { t, accountId } = await renderApp();
  await signOut(t, 'Your data is removed from this device');
  expect(hasFile(accountId)).toBe(false);
});

test('signing out keeps unsent work', async () => {
  const fill = async (store) => saveSession(store, assessmentOf(await addStudent(store, 'Sample Student A')));
  const { t, accountId } = await renderApp({ fill });
  await signOut(t, '2 changes have not synced yet');
  expect(hasFile(accountId)).toBe(true);
});

test('signing out keeps a draft, until the account turns out to have been deleted', async () => {
  const { t, store, accountId } = await renderApp();
  await screen.findByText('Add your first student');
  await act(() =>
    store.write((db) => db.insert(drafts).values({ studentId: randomUUID(), body: {}, updatedAt: 1 })),
  );
  await signOut(t, '1 assessment is still a draft');
  expect(hasFile(accountId)).toBe(true);

  const settings = useSettings.getState();
  await screen.unmount();
  answerWith({ account_is_deleted: () => [200, true] });
  await renderApp({ role: null, settings });
  await waitFor(() => expect(hasFile(accountId)).toBe(false));
});

test('an erasing that was cut short is finished at the next launch', async () => {
  const { accountId } = await renderApp();
  await screen.findByText('Add your first student');
  await screen.unmount();
  expect(hasFile(accountId)).toBe(true);

  const alreadyErased = randomUUID();
  await renderApp({ role: null, settings: { accountsToErase: [alreadyErased, accountId] } });
  await screen.findByText('Continue with email');
  expect([hasFile(accountId), hasFile(alreadyErased)]).toEqual([false, false]);
  expect(useSettings.getState().accountsToErase).toEqual([]);
});

test('a server that never knew the account does not get its work erased', async () => {
  const { accountId } = await renderApp({ fill: (store) => addStudent(store, 'Sample Student A') });
  await screen.findByText('Sample Student A');
  const settings = { ...useSettings.getState(), serverUrl: 'https://earlier.invalid' };
  await screen.unmount();

  answerWith({ account_is_deleted: () => [200, true] });
  await renderApp({ role: null, settings });
  await screen.findByText('Continue with email');
  expect(hasFile(accountId)).toBe(true);
});

test('a refused session is explained in its history, and Retry queues it again', async () => {
  await renderApp({
    async fill(store) {
      const assessment = assessmentOf(await addStudent(store, 'Sample Student A'));
      await saveSession(store, assessment);
      await store.write((db) =>
        db.update(outbox).set({ failure: 'not_allowed' }).where(eq(outbox.recordId, assessment.id)),
      );
    },
  });
  await screen.findByText('1 change not synced');
  await press(/Sync now$/);
  await screen.findByText(/^Cannot sync now/);

  await fireEvent.press(await screen.findByText('Sample Student A'));
  const history = within(await screen.findByTestId('student-detail'));
  await history.findByText('Failed');
  expect(history.getByText(/this account is not allowed/)).toBeOnTheScreen();
  await press('Retry', history);
  await history.findByText('Pending');
});
