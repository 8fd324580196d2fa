import { renderApp } from '../../../../dev/jest/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { impactAsync } from 'expo-haptics';
import { BackHandler } from 'react-native';
import { wholeSurah } from '@/domain/range';
import { drafts, marks, sessions, students } from '@/lib/database/schema';
import { useSettings } from '@/lib/settings';
import { addStudent, updateStudent } from '@/sync/writes';
import { readDraft, writeDraft } from '../services/drafts';
import { newDraft } from '../store/assessment';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const tap = async (testId) => fireEvent.press(await screen.findByTestId(testId));

async function mark(word, type) {
  await tap(`word-${word}`);
  await tap(`type-${type}`);
}

/** Returns a press of Android's back button, which asks the newest listener first. */
function backButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => [...listeners].reverse().some((listener) => listener()));
}

test('a student is assessed and saved, and a failing SQLite write loses nothing', async () => {
  const { store, t } = await renderApp({
    fill: async (store) =>
      updateStudent(store, await addStudent(store, 'Maryam'), { position: { surah: 92, ayah: 21 } }),
  });
  const failWrites = (failing) =>
    act(() => store.read((db) => db.run(sql.raw(`pragma query_only = ${failing}`))));
  const rows = (table) => act(() => store.read((db) => db.select().from(table)));

  await press(t('students:assess', { name: 'Maryam' }));
  await fireEvent.changeText(await screen.findByTestId('end-ayah'), '12');
  await screen.findByText('Aḍ-Ḍuḥā has ayahs 1 to 11 in the Qaloon count');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await fireEvent.changeText(screen.getByTestId('end-ayah'), '١١');
  await press('Start');

  await mark('93-3-1', 'forgetting');
  await mark('93-3-2', 'tajweed');
  await failWrites(true);
  await mark('93-4-0', 'tajweed');
  expect(screen.getByTestId('live-score')).toHaveAccessibleName('Score 75, Good');
  expect(impactAsync).toHaveBeenCalledTimes(3);
  await screen.findByTestId('draft-failed');

  await press('Finish');
  await fireEvent.changeText(await screen.findByLabelText('Feedback'), ' Well done ');
  await press('Save');
  await screen.findByText(t('assessment:result.notSaved'));
  expect(await rows(sessions)).toEqual([]);

  await failWrites(false);
  await press('Save');
  await screen.findByTestId('roster');
  expect(await rows(sessions)).toMatchObject([{ score: 75, wordCount: 40, feedback: 'Well done' }]);
  expect(await rows(marks)).toHaveLength(3);
  expect(await rows(students)).toMatchObject([{ position: { surah: 93, ayah: 11 } }]);
  expect(await rows(drafts)).toEqual([]);
});

test('a draft is resumed in Arabic, and the back button closes what is on top before it asks to leave', async () => {
  const goBack = backButton();
  const draft = newDraft({ student: null, type: 'review', range: wholeSurah(67) });
  const { store, t } = await renderApp({
    role: null,
    language: 'ar',
    fill: (store) => store.write((db) => writeDraft(db, draft)),
  });
  await press(t('assessment:draft.resume'));
  await mark('67-1-0', 'hesitation');

  await tap('word-67-1-1');
  await goBack();
  expect(screen.queryByTestId('type-tajweed')).toBeNull();

  await press(t('assessment:surahs.title'));
  // The drawer shows itself to screen readers through an animated prop, which Jest does not apply.
  const surahRow = () => screen.queryByTestId('surah-67', { includeHiddenElements: true });
  await waitFor(() => expect(surahRow()).not.toBeNull());
  await goBack();
  await waitFor(() => expect(surahRow()).toBeNull());

  await press(t('assessment:tools.startScroll'));
  await press(t('assessment:tools.stopScroll'));
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(useSettings.getState().scrollSpeed).toBe(3);

  expect(screen.queryByTestId('dialog')).toBeNull();
  await goBack();
  await press(t('assessment:leave.keep'));
  await waitFor(() => expect(screen.queryByTestId('assessment')).toBeNull());
  expect(await store.read(readDraft)).toMatchObject({ id: draft.id, marks: [{ type: 'hesitation' }] });
});
