import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { changeSettings, useSettings } from './settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

const defaults = useSettings.getInitialState();
const account = { id: 'someone', role: 'teacher' };

async function launchWith(stored) {
  changeSettings(defaults);
  await AsyncStorage.setItem(
    'settings',
    typeof stored === 'string' ? stored : JSON.stringify({ version: 1, state: stored }),
  );
  await useSettings.persist.rehydrate();
  return useSettings.getState();
}

test('what was changed is there after a restart', async () => {
  const changed = { language: 'ar', textSize: 5, tajweedColors: false, account, keptAccounts: ['another'] };
  changeSettings(changed);
  expect(await launchWith(await AsyncStorage.getItem('settings'))).toEqual({ ...defaults, ...changed });
});

test.each([
  { language: 'fr' },
  { textSize: 9 },
  { textSize: 2.5 },
  { scrollSpeed: null },
  { tajweedColors: 'perhaps' },
  { signingIn: { sentAt: 1 } },
  { accountsToErase: 'someone' },
  { accountsToErase: [null] },
  { fromAnotherVersion: true },
])('a bad value, %j, takes its default and signs nobody out', async (bad) => {
  expect(await launchWith({ account, ...bad })).toEqual({ ...defaults, account });
});

test.each([[{ account: { id: 'someone', role: 'pupil' } }], [{}], [null], [7], ['{"state":{"langu']])(
  'the stored settings %j give a new install’s',
  async (stored) => {
    expect(await launchWith(stored)).toMatchObject({
      language: 'en',
      textSize: 3,
      tajweedColors: true,
      account: null,
    });
  },
);

test.each([
  [['fr', 'ar', 'en'], 'ar'],
  [['tr'], 'en'],
])('a phone that speaks %j starts in %s', async (spoken, language) => {
  getLocales.mockReturnValue(spoken.map((languageCode) => ({ languageCode })));
  expect(await launchWith({})).toMatchObject({ language });
});
