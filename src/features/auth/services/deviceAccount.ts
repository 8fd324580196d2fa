// Which account this device is in, and what becomes of an account's data when it leaves.
import { t } from 'i18next';
import { showToast } from '@/components/Toast';
import type { LocalStore } from '@/lib/database/localStore';
import { changeSettings, useSettings } from '@/lib/settings';
import { askIfDeleted, keepProfile } from '@/sync/account';
import { countUnsentWork } from '@/sync/unsentWork';
import type { PulledProfile } from '@/sync/wire';
import { updateProfile } from '@/sync/writes';
import { eraseLeftFiles, holdAccountFile } from './accountFiles';
import { requiredServer } from './requiredServer';

type Fate = 'inUse' | 'keep' | 'erase';

function listsWith(fates: Record<string, Fate>) {
  const listOf = (fate: Fate, earlier: string[]) => [
    ...earlier.filter((id) => !(id in fates)),
    ...Object.keys(fates).filter((id) => fates[id] === fate),
  ];
  const { keptAccounts, accountsToErase } = useSettings.getState();
  return { keptAccounts: listOf('keep', keptAccounts), accountsToErase: listOf('erase', accountsToErase) };
}

/** A file that cannot be read may hold unsent work too. */
const fateOf = (store: LocalStore): Promise<Fate> =>
  store.read(countUnsentWork).then(
    ({ records, drafts }) => (records + drafts > 0 ? 'keep' : 'erase'),
    () => 'keep',
  );

/** `openStore` is the database in use until now: the trial's, or that of an account whose sign-in lapsed. */
export async function enterAccount(openStore: LocalStore, profile: PulledProfile, email: string) {
  const { account: previous, language } = useSettings.getState();
  const { id, role } = profile;
  const fates: Record<string, Fate> = { [id]: 'inUse' };
  if (previous?.id !== id) {
    const file = holdAccountFile(id);
    try {
      const store = await file.opened;
      await keepProfile(store, profile);
      if (profile.language !== language) await updateProfile(store, { language });
    } finally {
      await file.release();
    }
    if (previous) fates[previous.id] = await fateOf(openStore);
  }
  changeSettings({ account: { id, role, email }, signingIn: null, ...listsWith(fates) });
}

export async function leaveAccount(store: LocalStore, accountId: string) {
  await requiredServer().signOut();
  const fate = await fateOf(store);
  changeSettings({ account: null, signingIn: null, ...listsWith({ [accountId]: fate }) });
}

export async function leaveDeletedAccount(accountId: string) {
  await requiredServer().signOut();
  if (useSettings.getState().account?.id !== accountId) return;
  changeSettings({ account: null, signingIn: null, ...listsWith({ [accountId]: 'erase' }) });
  showToast(t('accountDeleted', { ns: 'auth' }), 'trash-outline');
}

/** Work kept for an account that has since been deleted can never be sent. */
export async function eraseKeptIfDeleted() {
  for (const id of useSettings.getState().keptAccounts) {
    const deleted = await askIfDeleted(requiredServer(), id);
    if (!deleted.ok || deleted.data !== true) continue;
    changeSettings(listsWith({ [id]: 'erase' }));
    await eraseLeftFiles();
  }
}
