// Faults reported on similar apps and on our libraries. Each test names its report on GitHub.
import { renderApp } from '../../dev/jest/render-app';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { wordsOfAyah } from '@/quran/words';
import { addStudent, saveSession } from '@/sync/writes';
import { assessmentOf } from '../../dev/sync/fixtures';

const NAME = 'Sample Student A';

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

test('2:6 has idgham on both sides of its last pause sign (kodepandai/colorful-quran#66)', () => {
  const words = wordsOfAyah({ surah: 2, ayah: 6 });
  const paused = words.slice(0, -1).findLast(({ text }) => text.endsWith('\u06D6'));
  expect(paused.tajweedSpans.at(-1)).toMatchObject({ rule: 'idgham', end: paused.text.length - 1 });
  expect(words[paused.wordIndex + 1].tajweedSpans[0]).toMatchObject({ rule: 'idgham', start: 0 });
});

test('Settings names the edition, and Setup shows how each chosen ayah opens (quran/quran_android#1619)', async () => {
  const { t } = await renderApp({ fill: (store) => addStudent(store, NAME) });
  await userEvent.press(await screen.findByLabelText(t('tabs.settings')));
  expect(await screen.findByText(/Uthmanic Qaloun edition, version 2\.1/)).toBeOnTheScreen();

  await userEvent.press(await screen.findByLabelText(t('tabs.students')));
  await press(t('students:assess', { name: NAME }));
  for (const [end, ayah] of Object.entries({ start: 2, end: 5 })) {
    await fireEvent.changeText(await screen.findByTestId(`${end}-ayah`), String(ayah));
    for (const { text } of wordsOfAyah({ surah: 1, ayah }))
      expect(await within(screen.getByTestId(end)).findByText(text)).toBeOnTheScreen();
  }
});

test('chart labels are ordinary text, outside the SVG (software-mansion/react-native-svg#2109)', async () => {
  const { t } = await renderApp({
    language: 'ar',
    fill: async (store) => saveSession(store, assessmentOf(await addStudent(store, NAME))),
  });
  await fireEvent.press(await screen.findByText(NAME, { exact: false }));
  await press(t('students:tabs.progress'), 'tab');

  for (const [testId, label] of Object.entries({
    'score-chart': '100',
    'error-bars': t('errorType.tajweed'),
  })) {
    const chart = await screen.findByTestId(testId);
    // A chart is drawn only once it has a width.
    for (const box of chart.queryAll(({ props }) => props.onLayout))
      await fireEvent(box, 'layout', { nativeEvent: { layout: { width: 300, height: 100 } } });
    const drawings = chart.queryAll(({ type }) => type.startsWith('RNSVGSvgView'));
    expect(drawings).not.toHaveLength(0);
    expect(
      drawings.flatMap((drawing) => drawing.queryAll(({ type }) => /Text|TSpan/.test(type))),
    ).toHaveLength(0);
    expect(within(chart).getByText(label, { includeHiddenElements: true })).toBeOnTheScreen();
  }
});
