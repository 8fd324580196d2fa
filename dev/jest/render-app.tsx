// The whole app on real SQLite, as a phone with no signal. Import it before anything in src.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { randomUUID } from 'node:crypto';
import { App } from '@/app/App';
import { holdAccountFile } from '@/features/auth/services/accountFiles';
import { openLocalStore } from '@/lib/database/localStore';
import { drafts } from '@/lib/database/schema';
import { changeSettings, useSettings } from '@/lib/settings';
import { server } from '@/lib/supabase/server';
import { SIGN_IN_STORAGE_KEY } from '@/lib/supabase/signInKeeper';
import { keepProfile } from '@/sync/account';
import { writeServerState } from '@/sync/serverState';
import { createFakePushGateway } from '../fake-push-gateway';

const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const mockNetwork = jest.fn(noSignal);

/** The app's `fetch`. A test may answer through it. */
export const network = mockNetwork;
afterEach(() => network.mockReset().mockImplementation(noSignal));

jest.mock('@/lib/supabase/server', () => ({
  server: jest.requireActual('@/lib/supabase/createServer').createServer({
    url: 'https://server.invalid',
    key: 'key',
    storage: jest.requireMock('@react-native-async-storage/async-storage'),
    fetch: (...request) => mockNetwork(...request),
  }),
}));

// Watched, so that a test gets the very store that the screens listen to.
jest.mock('@/lib/database/localStore', () => {
  const actual = jest.requireActual('@/lib/database/localStore');
  return { ...actual, openLocalStore: jest.fn(actual.openLocalStore) };
});

async function signInBefore(store, { id, role, language }) {
  const session = { user: { id }, access_token: id, refresh_token: id, expires_at: Date.now() / 1000 + 3600 };
  await AsyncStorage.setItem(SIGN_IN_STORAGE_KEY, JSON.stringify(session));
  await keepProfile(store, {
    id,
    role,
    language,
    displayName: `Sample ${role}`,
    notificationsEnabled: true,
    stamps: {},
  });
  await store.write((db) => writeServerState(db, { hasPulled: true }));
}

/** With `role: null` nobody is signed in. `fill(store, accountId)` runs before the app starts. */
export async function renderApp({
  role = 'teacher',
  language = 'en',
  fill,
  settings,
  pushGateway = createFakePushGateway(),
} = {}) {
  await AsyncStorage.removeItem(SIGN_IN_STORAGE_KEY);
  await server.signOut();
  const accountId = role && randomUUID();
  const file = holdAccountFile(accountId);
  const prepared = await file.opened;
  if (role) await signInBefore(prepared, { id: accountId, role, language });
  else await prepared.write((db) => db.delete(drafts));
  await fill?.(prepared, accountId);
  await file.release();

  changeSettings({
    ...useSettings.getInitialState(),
    language,
    account: role && { id: accountId, role },
    ...settings,
  });
  openLocalStore.mockClear();
  await render(<App pushGateway={pushGateway} />);
  await waitFor(() => expect(openLocalStore).toHaveBeenCalled());
  const store = await act(() => openLocalStore.mock.results[0].value);
  return { store, t, accountId };
}
