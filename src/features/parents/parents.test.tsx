import { renderApp } from '../../../dev/jest/render-app';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { Linking, Share } from 'react-native';
import { comments, outbox, parentLinks, people, profile, sessions } from '@/lib/database/schema';
import { changeSettings } from '@/lib/settings';
import { addStudent, saveSession, setPushToken } from '@/sync/writes';
import { createFakePushGateway } from '../../../dev/fake-push-gateway';
import { assessmentOf } from '../../../dev/sync/fixtures';

const DAY_MS = 86_400_000;

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const rowsOf = (store, table) => store.read((db) => db.select().from(table));

/** A parent's phone that has pulled one child, with one unread session. */
async function renderParent(setUp) {
  const pushGateway = createFakePushGateway({ token: 'native-token', ...setUp });
  const subject = {};
  async function fill(store) {
    subject.studentId = await addStudent(store, 'Maryam');
    const assessment = assessmentOf(subject.studentId, { feedback: 'Go over ayah 18' });
    subject.sessionId = assessment.id;
    await saveSession(store, assessment);
    await setPushToken(store, 'earlier-token');
    await store.write((db) => db.update(sessions).set({ unread: true, teacherId: 'teacher' }));
    await store.write((db) => db.delete(outbox));
  }
  return { ...(await renderApp({ role: 'parent', fill, pushGateway })), phone: pushGateway.phone, subject };
}

test('a parent opens a push and comments once; a failed write keeps the text, and a refusal shows', async () => {
  const { store, t, phone, subject } = await renderParent();
  await screen.findByText('1 new');
  await waitFor(async () =>
    expect(await rowsOf(store, profile)).toMatchObject([{ pushToken: 'native-token' }]),
  );
  await act(async () => phone.open({ title: '', data: subject }));

  const field = await screen.findByLabelText('Write a comment');
  const longest = '🌙'.repeat(500);
  await fireEvent.changeText(field, ` ${longest} `);
  await waitFor(async () => expect(await rowsOf(store, sessions)).toMatchObject([{ unread: false }]));
  const fullDisk = jest.spyOn(store, 'write').mockRejectedValue(new Error('disk full'));
  await press('Send comment');
  await screen.findByText(t('writeFailed'));
  expect(field).toHaveDisplayValue(` ${longest} `);
  fullDisk.mockRestore();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send comment' })).toBeEnabled());
  await press('Send comment');
  await press('Send comment');
  const comment = within(await screen.findByTestId('comment'));
  expect(comment.getByText(/Sample parent/)).toBeOnTheScreen();
  expect(comment.getByTestId('sync-pending')).toBeOnTheScreen();
  const stored = await act(() => rowsOf(store, comments));
  expect(stored).toMatchObject([{ body: longest }]);

  await act(() =>
    store.write((db) =>
      db.update(outbox).set({ failure: 'not_allowed' }).where(eq(outbox.recordId, stored[0].id)),
    ),
  );
  expect(await comment.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('linking says what is wrong with a code, and asks before dropping it', async () => {
  await renderParent();
  await press('Link child');
  await screen.findByText('Connect to link a child');
  const field = screen.getByLabelText('Invite code');
  await fireEvent.changeText(field, 'ab3k7');
  await press('Link');
  await screen.findByText('A code has 6 letters and digits');

  await fireEvent.changeText(field, 'Dear parent, your code is AB3K7Q.');
  await waitFor(() => expect(screen.queryByText('A code has 6 letters and digits')).toBeNull());
  await press('Close');
  await press('Keep editing');
  expect(field).toHaveDisplayValue('AB3K7Q');
});

test('after one refusal only Settings asks again, and then leads to the phone’s settings', async () => {
  const { store, phone } = await renderParent({ answer: 'askable' });
  await waitFor(() => expect(phone.timesAsked).toBe(1));
  await fireEvent.press(screen.getByLabelText('Settings'));
  phone.answer = 'blocked';
  await press('Allow notifications');
  await press('Open phone settings');

  expect(phone.timesAsked).toBe(2);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(await act(() => rowsOf(store, profile))).toMatchObject([{ pushToken: null }]);
});

test('a launch that gets no token keeps the earlier one, and signing out clears the tray', async () => {
  const { store, phone, subject } = await renderParent({ token: null });
  await waitFor(() => expect(phone.permission).toBe('granted'));
  await act(() => phone.receive({ title: 'New review evaluation: Maryam', data: subject }));
  expect(phone.tray).toHaveLength(1);
  expect(await act(() => rowsOf(store, profile))).toMatchObject([{ pushToken: 'earlier-token' }]);

  await act(async () => changeSettings({ account: null }));
  await screen.findByText('Try an assessment');
  expect(phone.tray).toEqual([]);
});

test('a teacher shares a live code and revokes a parent offline, and is never asked for permission', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const pushGateway = createFakePushGateway();
  async function fill(store) {
    const studentId = await addStudent(store, 'Maryam');
    await store.write(async (db) => {
      await db.insert(people).values({ id: 'salma', displayName: 'Salma' });
      await db.insert(parentLinks).values([
        { id: 'live', studentId, status: 'pending', code: 'AB3K7Q', expiresAt: Date.now() + DAY_MS },
        { id: 'stale', studentId, status: 'pending', code: 'ZZ9Y8X', expiresAt: Date.now() - 1 },
        { id: 'used', studentId, status: 'active', parentId: 'salma', expiresAt: Date.now() - DAY_MS },
      ]);
    });
  }
  const { store } = await renderApp({ fill, pushGateway });
  await userEvent.press(await screen.findByText(/Maryam/));
  await press('Profile', 'tab');

  await press('Share');
  expect(share.mock.calls).toEqual([[{ message: expect.stringMatching(/Maryam.*\n\nAB3K7Q\n\n/) }]]);
  expect(screen.getByText('This code has expired')).toBeOnTheScreen();

  await press(/Revoke access for .Salma/);
  await press('Revoke access');
  await screen.findByText('Access ends once this is synced');
  expect((await act(() => rowsOf(store, outbox))).at(-1).change).toMatchObject({
    kind: 'revokeLink',
    linkId: 'used',
  });
  expect(pushGateway.phone.timesAsked).toBe(0);
});
