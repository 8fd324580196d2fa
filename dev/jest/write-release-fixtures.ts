// Writes dev/releases/<version>/ through the app's own code and a local Supabase. It is run by Jest, which
// stands in for the phone's SQLite and storage. docs/sync.md has the command.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { wholeSurah } from '@/domain/range';
import { editDraft, markWord, newDraft, resumeAssessment } from '@/features/assessment/store/assessment';
import { saveAssessment, setAssessmentAside } from '@/features/assessment/store/endings';
import { changeSettings, useSettings } from '@/lib/settings';
import * as writes from '@/sync/writes';
import { version } from '../../package.json';
import { readContents } from '../releases/contents';
import { outputOf } from '../script';
import { dataOf, Phone, syncInTurn } from '../sync/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [] }));

const folder = path.join('dev/releases', version);

const word = (ayah, wordIndex) => ({ surah: 93, ayah, wordIndex });

let teacher;
let parent;

async function addStudent(letter) {
  const name = `Sample Student ${letter}`;
  return { id: await teacher.does(writes.addStudent, name), name };
}

/** Resolves to the assessment's id. */
async function assess(student, type, ending = saveAssessment) {
  const draft = newDraft({ student, type, range: { ...wholeSurah(93), end: wholeSurah(94).end } });
  resumeAssessment(draft);
  editDraft({ typedNote: { word: word(3, 1), text: `"قف" 'here' 100% \\ 🌙` } });
  markWord(word(3, 1), 'forgetting');
  markWord(word(4, 0), 'wrong_word');
  markWord(word(5, 2), 'tajweed');
  markWord(word(6, 0), 'hesitation');
  editDraft({
    typedNote: { word: word(8, 1), text: 'Half a no' },
    sessionNote: 'Tired today',
    feedback: 'أحسنت\nGo over ayah 3',
    place: word(7, 0),
  });
  await teacher.does(ending);
  return draft.id;
}

/** A student with a linked parent, and a session on which both have commented. */
async function addSyncedStudent(letter) {
  const student = await addStudent(letter);
  await teacher.does(writes.updateStudent, student.id, {
    birthYear: 2015,
    halaqa: 'الفجر',
    notes: 'Learns by ear',
  });
  const sessionId = await assess(student, 'memorization');
  const linkId = await teacher.link(parent, student.id);
  const unreadId = await parent.does(writes.addComment, sessionId, 'جزاكم الله خيرًا');
  const replyId = await teacher.does(writes.addComment, sessionId, 'You are welcome');
  return { student, sessionId, linkId, unreadId, replyId };
}

/** Adds the records to be changed, and resolves to the function that makes one change of every kind. */
async function prepareChanges([kept, deleted, added], label) {
  const { student, sessionId, linkId, unreadId, replyId } = await addSyncedStudent(kept);
  const mistakenId = await assess(student, 'review');
  const leaver = await addStudent(deleted);
  return async () => {
    await teacher.does(writes.updateProfile, { displayName: `Sample Teacher (${label})` });
    await teacher.does(writes.setPushToken, `sample-token-${label}`);
    await addStudent(added);
    await teacher.does(writes.updateStudent, student.id, {
      notes: `A ${label} note`,
      position: { surah: 92, ayah: 21 },
    });
    await teacher.does(writes.deleteStudent, leaver.id);
    await teacher.does(writes.revokeLink, linkId);
    await assess(student, 'memorization');
    await teacher.does(writes.editFeedback, sessionId, `Some ${label} feedback`);
    await teacher.does(writes.deleteSession, mistakenId);
    await teacher.does(writes.addComment, sessionId, `A ${label} comment`);
    await teacher.does(writes.deleteComment, replyId);
    await teacher.does(writes.markSessionRead, sessionId, [unreadId]);
  };
}

async function syncWithEveryChangeRefused() {
  teacher.network = async (route, deliver) =>
    /\/(poll|pull_changes)$/.test(route) ? deliver() : Response.json({ code: '42501' }, { status: 403 });
  await syncInTurn(teacher);
  await teacher.engine.halt();
}

async function fillStore() {
  [teacher, parent] = await Promise.all([Phone.signedIn('teacher'), Phone.signedIn('parent')]);
  await parent.does(writes.updateProfile, { displayName: 'Sample Parent' });
  const { student } = await addSyncedStudent('A');
  dataOf(await teacher.invites.createInvite(student.id));
  const makeFailedChanges = await prepareChanges('BCD', 'failed');
  const makePendingChanges = await prepareChanges('EFG', 'pending');
  await syncInTurn(parent, teacher);

  await makeFailedChanges();
  await syncWithEveryChangeRefused();
  await makePendingChanges();
  await assess(student, 'review', setAssessmentAside);
}

/** None is left at its default, which a lost setting would pass for. */
const fillSettings = () =>
  changeSettings({
    language: 'ar',
    textSize: 5,
    tajweedColors: false,
    scrollSpeed: 4,
    askedForNotifications: true,
    serverUrl: 'https://server.invalid',
    account: { id: teacher.accountId, role: 'teacher', email: 'teacher@midad.test' },
    signingIn: { email: 'teacher@midad.test', sentAt: Date.now(), verifiedId: teacher.accountId },
    keptAccounts: [crypto.randomUUID()],
    accountsToErase: [crypto.randomUUID()],
  });

test(`writes ${folder}`, async () => {
  if (existsSync(folder))
    throw new Error(`${folder} exists. Delete it first, unless ${version} was released.`);
  await fillStore();
  fillSettings();
  const storage = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const expected = { settings: useSettings.getState(), store: await teacher.store.read(readContents) };
  await teacher.store.close();

  mkdirSync(folder);
  copyFileSync(path.join(defaultDatabaseDirectory, teacher.fileName), path.join(folder, 'store.db'));
  writeFileSync(path.join(folder, 'async-storage.json'), JSON.stringify(storage));
  writeFileSync(path.join(folder, 'expected.json'), JSON.stringify(expected));
  await outputOf('prettier', ['--write', folder]);
});
