// Each account has a database of its own, and trial assessments have one more.
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openLocalStore, type LocalStore } from '@/lib/database/localStore';
import { changeSettings, useSettings } from '@/lib/settings';

const fileOf = (accountId: string | null) => `${accountId ?? 'trial'}.db`;

let lastStep: Promise<unknown> = Promise.resolve();

/** A file is never opened or erased while it is still closing. */
function inOrder<T>(step: () => Promise<T>): Promise<T> {
  const result = lastStep.then(step, step);
  lastStep = result;
  return result;
}

export function holdAccountFile(accountId: string | null) {
  const opened: Promise<LocalStore> = inOrder(() => openLocalStore(fileOf(accountId)));
  return {
    opened,
    release: () => inOrder(() => opened.then((store) => store.close()).catch(() => undefined)),
  };
}

async function erase(accountId: string) {
  // Phones refuse to delete a file that is not there, as when the app was killed just after deleting it.
  await (await openDatabaseAsync(fileOf(accountId))).closeAsync();
  await deleteDatabaseAsync(fileOf(accountId));
  changeSettings({
    accountsToErase: useSettings.getState().accountsToErase.filter((id) => id !== accountId),
  });
}

/** A file that cannot be erased now stays on the list for the next launch. */
export const eraseLeftFiles = () =>
  inOrder(() => Promise.allSettled(useSettings.getState().accountsToErase.map(erase)));
