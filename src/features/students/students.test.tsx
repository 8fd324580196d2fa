import { renderApp } from '../../../dev/jest/render-app';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { comments, outbox, sessions, students } from '@/lib/database/schema';
import { addStudent, saveSession, updateStudent } from '@/sync/writes';
import { assessmentOf } from '../../../dev/sync/fixtures';

const press = async (name, scope = screen) => fireEvent.press(await scope.findByRole('button', { name }));
const answer = async (name) => press(name, within(await screen.findByTestId('dialog')));
const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
const rows = (store, table) => act(() => store.read((db) => db.select().from(table)));

async function hearMaryam(store) {
  const studentId = await addStudent(store, 'Maryam');
  const session = assessmentOf(studentId, { feedback: 'Well read' });
  await updateStudent(store, studentId, { notes: 'Learns by ear' });
  await saveSession(store, session);
  const comment = {
    id: 'c',
    sessionId: session.id,
    studentId,
    authorId: 'other',
    body: 'Thank you',
    createdAt: 1,
  };
  await store.write((db) => db.insert(comments).values({ ...comment, unread: true }));
  return studentId;
}

test('a teacher adds students, edits a profile and deletes a student, and a failed write loses no text', async () => {
  const { store, t } = await renderApp();
  const run = (statement) => act(() => store.write((db) => db.run(statement)));
  await fireEvent.press(await screen.findByTestId('add-student'));
  await type(t('students:profile.name'), 'Yusuf');
  await run(sql`create trigger full before insert on students begin select raise(fail, 'disk full'); end`);
  await press(t('students:addAnother'));
  await screen.findByText(t('writeFailed'));
  await screen.findByDisplayValue('Yusuf');
  await run(sql`drop trigger full`);
  await press(t('students:addAnother'));
  await screen.findByText(/Added .Yusuf/);
  await type(t('students:profile.name'), 'Omar');
  await press(t('save'));

  await openTab(t('students:tabs.profile'));
  await type(t('students:profile.birthYear'), '٢٠١٥');
  await fireEvent.changeText(screen.getByTestId('position-ayah'), '8');
  await screen.findByText(/1 to 7/);
  await fireEvent.changeText(screen.getByTestId('position-ayah'), '1');
  await press(t('save'));
  await screen.findByDisplayValue('2015');
  expect(await rows(store, students)).toMatchObject([
    { name: 'Yusuf' },
    { name: 'Omar', birthYear: 2015, position: { surah: 1, ayah: 1, setBy: null } },
  ]);

  await press(t('students:remove.action'));
  await answer(t('students:remove.action'));
  await waitFor(() => expect(screen.getByTestId('student-row')).toHaveTextContent(/Yusuf/));
});

test('an unread reply leads a teacher to its comment, and the session can be edited and deleted', async () => {
  const { store, t } = await renderApp({ fill: hearMaryam });
  expect(await screen.findByTestId('unread-replies')).toHaveTextContent('1');
  expect(screen.getByTestId('heard-today')).toHaveTextContent('1 of 1');
  await press(/Maryam.*2:20.*Score 75/);
  await fireEvent.press(await screen.findByTestId('session-row'));
  await screen.findByText('Thank you');

  await openTab(t('sessions:tabs.summary'));
  await fireEvent.press(await screen.findByTestId('marked-2-18-2'));
  expect(await screen.findByTestId('selected-mark')).toHaveTextContent(/007.*Tajweed3 of 3/);
  await openTab(t('sessions:tabs.summary'));
  await press(t('sessions:feedback.edit'));
  await type(t('assessment:feedback.title'), '  ');
  await press(t('save'));
  await screen.findByText(t('sessions:feedback.add'));
  expect(await rows(store, sessions)).toMatchObject([{ feedback: null }]);

  await press(t('sessions:remove.action'));
  await screen.findByText(/goes back to .*1:1/);
  await answer(t('sessions:remove.action'));
  await screen.findByText(t('students:history.empty'));
  await screen.findByText(/1:1/);
});

test('a class narrows to those still to hear, or with a reply, until none is left', async () => {
  const others = ['Adam', 'Bilal', 'Hind', 'Yusuf'];
  const { store } = await renderApp({
    async fill(prepared) {
      await hearMaryam(prepared);
      for (const name of others) await addStudent(prepared, name);
    },
  });
  const show = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
  const listed = () => [...others, 'Maryam'].filter((name) => screen.queryByText(name));
  await show('Still to hear');
  expect(listed()).toEqual(others);
  await show('Unread replies');
  expect(listed()).toEqual(['Maryam']);
  await act(() => store.write((db) => db.update(comments).set({ unread: false })));
  await waitFor(() => expect(listed()).toHaveLength(5));
});

test('a parent clears a long unread history in one tap, and its comments stay unread', async () => {
  const { store, t } = await renderApp({
    role: 'parent',
    async fill(prepared) {
      const studentId = await hearMaryam(prepared);
      for (let more = 0; more < 3; more++) await saveSession(prepared, assessmentOf(studentId));
      await prepared.write((db) => db.update(sessions).set({ unread: true }));
    },
  });
  await fireEvent.press(await screen.findByText(/Maryam/));
  await press(t('students:history.markRead'));
  await waitFor(() => expect(screen.getByTestId('unread-badge')).toHaveTextContent('1 new'));
  const queued = (await rows(store, outbox)).filter(({ change }) => change.kind === 'markRead');
  expect(queued).toHaveLength(4);
});

test('a parent reads everything and can change nothing, until the child leaves the phone', async () => {
  const { store, t } = await renderApp({
    role: 'parent',
    language: 'ar',
    async fill(prepared) {
      await hearMaryam(prepared);
      await prepared.write((db) => db.update(sessions).set({ unread: true }));
    },
  });
  await fireEvent.press(await screen.findByText(/Maryam/));
  await fireEvent.press(await screen.findByTestId('session-row'));
  await screen.findByText(t('sessions:feedback.title'));
  expect(screen.queryByLabelText(t('sessions:feedback.edit'))).toBeNull();
  expect(screen.queryByLabelText(t('sessions:remove.action'))).toBeNull();
  expect(await rows(store, sessions)).toMatchObject([{ unread: false }]);
  expect(await rows(store, comments)).toMatchObject([{ unread: true }]);
  await press(t('back'));

  await openTab(t('students:tabs.profile'));
  await screen.findByText('Learns by ear');
  expect(screen.getByRole('button')).toHaveAccessibleName(t('back'));
  await act(() => store.write((db) => db.delete(students)));
  await screen.findByText(t('students:gone.parent'));
  expect(screen.queryByText(/Maryam|Learns by ear/)).toBeNull();
});
