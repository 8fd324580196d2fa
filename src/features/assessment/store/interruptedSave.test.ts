import { sql } from 'drizzle-orm';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { StatementSync } from 'node:sqlite';
import { wholeSurah } from '@/domain/range';
import { openLocalStore } from '@/lib/database/localStore';
import { keepProfile } from '@/sync/account';
import { addStudent } from '@/sync/writes';
import { everyRow } from '../../../../dev/sync/disk';
import { readDraftsToOffer } from '../services/drafts';
import { editDraft, markWord, newDraft, resumeAssessment, useAssessment } from './assessment';
import { keepDraft } from './draftKeeper';
import { saveAssessment } from './endings';

const current = () => useAssessment.getState().draft;

let fileName;
let store;
let keeper;

beforeEach(async () => {
  jest.useFakeTimers();
  fileName = `${randomUUID()}.db`;
  store = await openLocalStore(fileName);
  await keepProfile(store, { id: 'me', role: 'teacher', displayName: 'Sample Teacher', language: 'en' });
  const student = { id: await addStudent(store, 'Sample Student A'), name: 'Sample Student A' };
  resumeAssessment(newDraft({ student, type: 'memorization', range: wholeSurah(93) }));
  keeper = keepDraft(store);
  markWord({ surah: 93, ayah: 3, wordIndex: 1 }, 'forgetting');
  markWord({ surah: 93, ayah: 4, wordIndex: 0 }, 'tajweed');
  editDraft({ feedback: 'Well read' });
  await keeper.write();
});

afterEach(() => keeper.stop());

/** While `work` runs, each SQL statement goes through `around`, which is handed the call that executes it. */
async function aroundStatements(around, work) {
  const { all } = StatementSync.prototype;
  const spy = jest.spyOn(StatementSync.prototype, 'all').mockImplementation(function (...params) {
    return around(() => all.apply(this, params), this.sourceSQL);
  });
  return work().finally(() => spy.mockRestore());
}

/** Copies the open store's files as they are, which is all that a killed app leaves. */
function leftByKill() {
  const copy = `${randomUUID()}.db`;
  const inFolder = (name) => path.join(defaultDatabaseDirectory, name);
  for (const ending of ['', '-wal']) copyFileSync(inFolder(fileName + ending), inFolder(copy + ending));
  return copy;
}

async function expectOnlyDraft(held, draft) {
  expect(await held.read(readDraftsToOffer)).toEqual([draft]);
  expect(await everyRow(held)).toMatchObject({
    sessions: [],
    marks: [],
    students: [{ position: { surah: 1, ayah: 1 } }],
    outbox: [{ change: { kind: 'addStudent' } }],
  });
}

async function expectOnlySession(held, { id, marks, feedback }) {
  expect(await everyRow(held)).toMatchObject({
    drafts: [],
    sessions: [{ id, score: 81, feedback }],
    marks,
    students: [{ position: { surah: 93, ayah: 11, setBy: id } }],
    outbox: [
      { change: { kind: 'addStudent' } },
      { change: { kind: 'saveSession', session: { id, feedback }, marks } },
      { change: { kind: 'notifyParents', sessionId: id } },
    ],
  });
}

test('a kill before or after any statement of Save leaves the draft or the whole session', async () => {
  const draft = current();
  // With no room in memory, SQLite puts an unfinished transaction's pages on the disk too.
  await store.read((db) => db.run(sql`pragma cache_size = 1`));
  const kills = [leftByKill()];
  await aroundStatements(
    (execute) => {
      const rows = execute();
      kills.push(leftByKill());
      return rows;
    },
    () => saveAssessment(store),
  );

  await expectOnlySession(await openLocalStore(kills.pop()), draft);
  expect(kills.length).toBeGreaterThan(10);
  for (const name of kills) {
    const relaunched = await openLocalStore(name);
    await expectOnlyDraft(relaunched, draft);
    resumeAssessment(draft);
    await saveAssessment(relaunched);
    await expectOnlySession(relaunched, draft);
    await relaunched.close();
  }
});

test.each([
  ['any one statement', () => false],
  ['any one statement and then the rollback', (source) => source === 'rollback'],
])('when %s of Save fails, the next Save stores one whole session', async (_, alsoFails) => {
  const draft = current();
  let failing = 0;
  for (let saved = false; !saved && failing < 100; failing += 1) {
    let statements = 0;
    saved = await aroundStatements(
      (execute, source) => {
        const isStruck = statements === failing || (statements > failing && alsoFails(source));
        statements += 1;
        if (isStruck) throw new Error('disk I/O error');
        return execute();
      },
      () => saveAssessment(store).catch(() => false),
    );
    if (!saved) await expectOnlyDraft(store, draft);
  }
  expect(failing).toBeGreaterThan(10);
  await expectOnlySession(await openLocalStore(leftByKill()), draft);
});

test('the last change is in the draft before Save begins, though both waited behind a pull', async () => {
  const pull = Promise.withResolvers();
  void store.write(() => pull.promise);
  editDraft({ feedback: 'Well read. Go' });
  await jest.advanceTimersByTimeAsync(1);
  editDraft({ feedback: 'Well read. Go over ayah 3' });

  let killed;
  await aroundStatements(
    (execute, source) => {
      if (source.startsWith('insert into "sessions"')) killed = leftByKill();
      return execute();
    },
    () => Promise.all([saveAssessment(store), pull.resolve()]),
  );
  await expectOnlyDraft(await openLocalStore(killed), current());
  await jest.advanceTimersByTimeAsync(10_000);
  await expectOnlySession(store, current());
});

test('a Save that fails leaves the last change in the draft at once', async () => {
  editDraft({ feedback: 'Well read. Go over ayah 3' });
  const failure = Promise.withResolvers();
  const saving = saveAssessment({ ...store, write: () => failure.promise });
  await jest.advanceTimersByTimeAsync(1);
  failure.reject(new Error('disk I/O error'));
  await expect(saving).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(1);
  await expectOnlyDraft(store, current());
});
