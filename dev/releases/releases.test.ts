import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readDraftsToOffer } from '@/features/assessment/services/drafts';
import { resumeAssessment } from '@/features/assessment/store/assessment';
import { saveAssessment } from '@/features/assessment/store/endings';
import { readSession } from '@/features/sessions/services/session';
import { openLocalStore } from '@/lib/database/localStore';
import { useSettings } from '@/lib/settings';
import { entriesWhere, reapplyQueued } from '@/sync/outbox';
import { version } from '../../package.json';
import { CAN_FAIL } from './change-kinds';
import { readContents } from './contents';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [] }));

const FOLDER = 'dev/releases';
const RELEASES = readdirSync(FOLDER).filter((name) => /^\d/.test(name));

const readJson = (release, name) => JSON.parse(readFileSync(path.join(FOLDER, release, name), 'utf8'));

function openCopy(release) {
  const copy = `${crypto.randomUUID()}.db`;
  copyFileSync(path.join(FOLDER, release, 'store.db'), path.join(defaultDatabaseDirectory, copy));
  return openLocalStore(copy);
}

test('this version has fixtures, with every kind of change pending, and failed if it can fail', async () => {
  expect(RELEASES).toContain(version);
  const entries = await (await openCopy(version)).read(entriesWhere);
  const kindsOf = (some) => new Set(some.map(({ change }) => change.kind));
  const kinds = Object.keys(CAN_FAIL);
  expect(kindsOf(entries.filter(({ failure }) => !failure))).toEqual(new Set(kinds));
  expect(kindsOf(entries.filter(({ failure }) => failure))).toEqual(
    new Set(kinds.filter((kind) => CAN_FAIL[kind])),
  );
});

describe.each(RELEASES)('after an update from %s', (release) => {
  const expected = readJson(release, 'expected.json');

  test('the store is whole, also once a pull has put its unsent changes back on top', async () => {
    const store = await openCopy(release);
    expect(await store.read((db) => db.all(sql`pragma integrity_check`))).toEqual([['ok']]);
    expect(await store.read((db) => db.all(sql`pragma foreign_key_check`))).toEqual([]);
    expect(await store.read(readContents)).toMatchObject(expected.store);

    await store.write((db) => reapplyQueued(db, sql`true`));
    expect(await store.read(readContents)).toMatchObject(expected.store);
  });

  test('the draft is offered, and is saved with all that it held', async () => {
    const { id, range, marks, feedback, sessionNote } = expected.store.students.find(
      ({ draft }) => draft,
    ).draft;
    const store = await openCopy(release);
    const [offered] = await store.read(readDraftsToOffer);
    resumeAssessment(offered);
    await saveAssessment(store);
    const session = await store.read((db) => readSession(db, id));
    expect(session).toMatchObject({ range, marks, feedback, sessionNote, state: 'pending' });
  });

  test('every setting is kept', async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(readJson(release, 'async-storage.json')));
    await useSettings.persist.rehydrate();
    expect(useSettings.getState()).toMatchObject(expected.settings);
  });
});
