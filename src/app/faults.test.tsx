import { network, renderApp } from '../../dev/jest/render-app';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { showToast } from '@/components/Toast';
import { wholeSurah } from '@/domain/range';
import { writeDraft } from '@/features/assessment/services/drafts';
import { newDraft } from '@/features/assessment/store/assessment';
import { outbox, parentLinks } from '@/lib/database/schema';
import { addStudent, saveSession } from '@/sync/writes';
import { everyRow, fillDisk } from '../../dev/sync/disk';
import { assessmentOf } from '../../dev/sync/fixtures';

const NAME = 'Sample Student A';

const press = async (name, role = 'button', scope = screen) =>
  fireEvent.press(await scope.findByRole(role, { name }));
const tap = async (testId) => fireEvent.press(await screen.findByTestId(testId));
const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

async function pressAndAnswer(name, answer = name) {
  // fireEvent would wait for the handler, which waits for the answer.
  await userEvent.press(await screen.findByRole('button', { name }));
  await press(answer, 'button', within(await screen.findByTestId('dialog')));
}

let store;
let t;

async function launch(fill) {
  ({ store, t } = await renderApp({ fill }));
}

const stored = () => act(() => everyRow(store));

/** On a full disk the action says so and stores nothing. With room again, the same taps store `rows`. */
async function failsThenWorks(action, rows, message = t('writeFailed')) {
  const before = await stored();
  expect(before).not.toMatchObject(rows);
  const freeDisk = await act(() => fillDisk(store));
  // Replaces the last failure's toast, which would pass for this one's.
  await act(() => showToast('Earlier news'));
  await action();
  await screen.findByText(message);
  expect(await stored()).toEqual(before);

  await act(freeDisk);
  await action();
  await waitFor(async () => expect(await everyRow(store)).toMatchObject(rows));
}

async function resumeDraft() {
  await launch(async (prepared) => {
    const student = { id: await addStudent(prepared, NAME), name: NAME };
    const draft = newDraft({ student, type: 'memorization', range: wholeSurah(93) });
    await prepared.write((db) => writeDraft(db, draft));
  });
  await press(t('assessment:draft.resume'));
}

async function markForgotten() {
  await tap('word-93-3-1');
  await tap('type-forgetting');
}

describe('a full disk is reported, loses nothing, and can be retried', () => {
  test('while marking and saving', async () => {
    await resumeDraft();
    const freeDisk = await act(() => fillDisk(store));
    await markForgotten();
    await screen.findByText(t('assessment:draft.failed'));
    await pressAndAnswer(t('close'), t('assessment:leave.keep'));
    await screen.findByText(t('writeFailed'));
    await act(freeDisk);
    await press(t('retry'));
    await waitFor(() => expect(screen.queryByTestId('draft-failed')).toBeNull());
    expect(await stored()).toMatchObject({ drafts: [{ body: { marks: [{ type: 'forgetting' }] } }] });

    await press('Finish');
    await type(t('assessment:feedback.title'), 'Well read');
    await failsThenWorks(
      () => press(t('save')),
      { drafts: [], sessions: [{ score: 88, feedback: 'Well read' }], marks: [{ type: 'forgetting' }] },
      t('assessment:result.notSaved'),
    );
    await screen.findByTestId('roster');
  });

  test('on a student and a session', async () => {
    await launch(async (prepared) => {
      const studentId = await addStudent(prepared, NAME);
      await saveSession(prepared, assessmentOf(studentId, { feedback: 'Well read' }));
      const link = { id: 'link', studentId, parentId: 'parent', status: 'active', expiresAt: 1 };
      await prepared.write((db) => db.insert(parentLinks).values(link));
    });
    await fireEvent.press(await screen.findByText(NAME));
    await tap('session-row');
    await press(t('sessions:feedback.edit'));
    await type(t('assessment:feedback.title'), 'Go over ayah 18');
    await failsThenWorks(() => press(t('save')), { sessions: [{ feedback: 'Go over ayah 18' }] });

    await press(t('sessions:tabs.comments'), 'tab');
    await type(t('comments:write'), 'Thank you');
    await failsThenWorks(() => press(t('comments:send')), { comments: [{ body: 'Thank you' }] });
    await failsThenWorks(() => pressAndAnswer(t('comments:remove.label'), t('delete')), { comments: [] });
    await press(t('sessions:tabs.summary'), 'tab');
    await failsThenWorks(() => pressAndAnswer(t('sessions:remove.action')), { sessions: [] });

    await press(t('students:tabs.profile'), 'tab');
    await type(t('students:profile.birthYear'), '2015');
    await failsThenWorks(() => press(t('save')), { students: [{ birthYear: 2015 }] });
    await failsThenWorks(() => pressAndAnswer(/^Revoke access/), { parent_links: [{ status: 'revoked' }] });
    await failsThenWorks(
      async () => {
        await press(t('students:more'));
        await pressAndAnswer(t('students:remove.action'));
      },
      { students: [] },
    );
    await screen.findByText(t('students:empty.title'));
  });

  test('on refused work and in Settings', async () => {
    const refuse = (held) =>
      held.write((db) => db.update(outbox).set({ failure: 'invalid' }).where(eq(outbox.studentName, NAME)));
    await launch((prepared) => addStudent(prepared, NAME).then(() => refuse(prepared)));
    await failsThenWorks(() => press(t('retry')), { outbox: [{ failure: null }] });
    await act(() => refuse(store));
    await failsThenWorks(() => pressAndAnswer(t('discard')), { outbox: [], students: [] });

    await fireEvent.press(await screen.findByLabelText(t('tabs.settings')));
    await press(t('settings:editName'));
    await type(t('auth:profile.name'), 'Sample Teacher B');
    await failsThenWorks(() => press(t('save')), { profile: [{ displayName: 'Sample Teacher B' }] });
    await failsThenWorks(() => press(t('notifications:title'), 'switch'), {
      profile: [{ notificationsEnabled: false }],
    });
  });
});

test('Save does not wait for a stalled server, and the session shows as pending', async () => {
  const stall = Promise.withResolvers();
  network.mockImplementation(() => stall.promise);
  await resumeDraft();
  await markForgotten();
  await press('Finish');
  await press(t('save'));
  await fireEvent.press(await within(await screen.findByTestId('roster')).findByText(NAME));
  expect(await screen.findByTestId('session-row')).toHaveTextContent(/Pending/);
  expect(network).toHaveBeenCalled();

  await act(async () => stall.reject(new TypeError('Network request failed')));
  await screen.findByText('Saved on device, will sync');
});
