import '@/lib/i18n/setup';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { wordKey } from '@/domain/marks';
import { wholeSurah } from '@/domain/range';
import { changeSettings, useSettings } from '@/lib/settings';
import { tajweedColors } from '@/lib/theme/tokens';
import { firstWordOrdinal, wordFromOrdinal } from '@/quran/ayahs';
import { wordAt } from '@/quran/words';
import { Mushaf } from './Mushaf';
import { TajweedLegend } from './TajweedLegend';
import { TextSizePicker } from './TextSizePicker';

const DUHA = wholeSurah(93);
const WORD = { surah: 93, ayah: 3, wordIndex: 1 };

const pictures = () =>
  screen.container.queryAll(({ props }) => !!props.picture).map(({ props }) => props.picture);

function paintedColours() {
  const surface = Skia.Surface.Make(780, 1320);
  surface.getCanvas().scale(2, 2);
  surface.getCanvas().drawPicture(pictures()[0]);
  const pixels = Buffer.from(surface.makeImageSnapshot().readPixels()).toString('hex').toUpperCase();
  return Object.keys(tajweedColors).filter((rule) => pixels.includes(`${tajweedColors[rule].slice(1)}FF`));
}

beforeEach(() => changeSettings({ ...useSettings.getInitialState(), language: 'en' }));

it('offers each word in reading order, announces its mark, and reports presses', async () => {
  const actions = { onWordPress: jest.fn(), onWordLongPress: jest.fn(), onAyahNumberPress: jest.fn() };
  const marks = [{ ...WORD, type: 'forgetting', note: 'twice' }];
  await render(<Mushaf range={DUHA} marks={marks} earlierMistakes={[WORD]} {...actions} />);

  const words = await screen.findAllByTestId(/^word-/);
  expect(words.map(({ props }) => props.testID)).toEqual(
    Array.from(
      { length: 40 },
      (_, n) => `word-${wordKey(wordFromOrdinal(firstWordOrdinal(DUHA.start) + n))}`,
    ),
  );

  const word = screen.getByRole('button', {
    name: `${wordAt(WORD).text}, Forgetting, twice, Earlier mistake`,
  });
  await userEvent.press(word);
  await userEvent.longPress(word);
  await userEvent.press(screen.getByRole('button', { name: 'End of ayah 4' }));

  await fireEvent(word, 'touchStart', { nativeEvent: { touches: [{ pageY: 300 }] } });
  await fireEvent(word, 'touchMove', { nativeEvent: { touches: [{ pageY: 275 }] } });
  await fireEvent.press(word);

  expect(actions.onWordPress.mock.calls).toEqual([[WORD]]);
  expect(actions.onWordLongPress.mock.calls).toEqual([[WORD]]);
  expect(actions.onAyahNumberPress.mock.calls).toEqual([[{ surah: 93, ayah: 4 }]]);
});

it('opens a long passage at a word and jumps through it, on a few canvases', async () => {
  const ref = createRef();
  const range = { start: wholeSurah(2).start, end: wholeSurah(11).end };
  await render(
    <Mushaf ref={ref} range={range} marks={[]} initialWord={{ surah: 4, ayah: 50, wordIndex: 2 }} />,
  );
  await screen.findByTestId('word-4-50-2');
  const [opening] = pictures();

  for (const surah of [11, 3, 9, 6, 2]) {
    await act(() => ref.current.scrollToSurah(surah));
    await screen.findByTestId(`word-${surah}-1-0`);
  }
  expect(screen.getAllByTestId(/^word-/).length).toBeLessThan(150);
  expect(screen.queryAllByRole('button')).toEqual([]);
  expect(pictures().length).toBeLessThanOrEqual(4);
  expect(opening.ref.isDeleted()).toBe(true);
});

it('follows the tajweed switch and the text size', async () => {
  await render(
    <>
      <TajweedLegend />
      <TextSizePicker />
      <Mushaf range={{ start: { surah: 2, ayah: 2 }, end: { surah: 2, ayah: 7 } }} marks={[]} />
    </>,
  );
  const firstLine = async () => (await screen.findByTestId('word-2-2-0')).parent;
  expect(await firstLine()).toHaveStyle({ height: 60 });
  expect(paintedColours()).toEqual(['madd', 'idgham', 'ghunna', 'ikhfa']);

  await fireEvent.press(screen.getByRole('switch', { name: 'Tajweed colors' }));
  expect(paintedColours()).toEqual([]);

  await fireEvent.press(screen.getByRole('tab', { name: '5' }));
  expect(await firstLine()).toHaveStyle({ height: 82 });
  expect(screen.getByText(wordAt({ surah: 1, ayah: 2, wordIndex: 0 }).text)).toHaveStyle({
    fontFamily: 'Qaloon',
    fontSize: 38,
  });
});
