import { eq } from 'drizzle-orm';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { readdirSync } from 'node:fs';
import generated from '../../../drizzle/migrations';
import { openLocalStore } from './localStore';
import { drafts } from './schema';

const draft = (studentId) => ({ studentId, body: { note: 'ملاحظة' }, updatedAt: 1 });
const allDrafts = (store) => store.read((db) => db.select().from(drafts));

test('a write that fails halfway stores nothing, and a read beside it sees nothing', async () => {
  const store = await openLocalStore('rollback.db');
  const failing = store.write(async (db) => {
    await db.insert(drafts).values(draft('a'));
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('disk full');
  });
  const seenMeanwhile = allDrafts(store);
  await expect(failing).rejects.toThrow('disk full');
  expect(await seenMeanwhile).toEqual([]);
});

test('writes started together all commit, and are there after reopening', async () => {
  const store = await openLocalStore('reopen.db');
  await Promise.all(['a', 'b'].map((id) => store.write((db) => db.insert(drafts).values(draft(id)))));
  await store.close();
  expect(await allDrafts(await openLocalStore('reopen.db'))).toEqual([draft('a'), draft('b')]);
});

test('only a write that changes a row gives the change signal', async () => {
  const store = await openLocalStore('signal.db');
  const changed = jest.fn();
  store.onChange(changed);
  await store.write((db) => db.delete(drafts).where(eq(drafts.studentId, 'nobody')));
  expect(changed).not.toHaveBeenCalled();
  await store.write((db) => db.insert(drafts).values(draft('a')));
  expect(changed).toHaveBeenCalledTimes(1);
});

test('a failed migration keeps a file that has data, and leaves no empty one behind', async () => {
  const store = await openLocalStore('used.db');
  await store.write((db) => db.insert(drafts).values(draft('a')));
  await store.close();

  const broken = jest.replaceProperty(generated, 'migrations', { ...generated.migrations, next: 'not sql' });
  for (const name of ['used.db', 'new.db']) await expect(openLocalStore(name)).rejects.toThrow('not sql');
  broken.restore();
  expect(readdirSync(defaultDatabaseDirectory)).not.toContain('new.db');
  expect(await allDrafts(await openLocalStore('used.db'))).toEqual([draft('a')]);
});
