import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as yup from 'yup';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LANGUAGES, ROLES, type Language } from '@/domain/kinds';

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((it) => it === languageCode));
  return spoken[0] ?? 'en';
}

const oneToFive = yup.number().integer().min(1).max(5);
const accountIds = yup.array(yup.string().required()).default([]);

const schema = yup.object({
  language: yup.string().oneOf(LANGUAGES).default(deviceLanguage),
  textSize: oneToFive.default(3),
  tajweedColors: yup.boolean().default(true),
  scrollSpeed: oneToFive.default(2),
  askedForNotifications: yup.boolean().default(false),
  /** The server that the accounts below belong to. */
  serverUrl: yup.string().nullable().default(null),
  /** Who is signed in, known without asking the server so that the app opens offline. */
  account: yup
    .object({ id: yup.string().required(), role: yup.string().oneOf(ROLES).required(), email: yup.string() })
    .nullable()
    .default(null),
  /** A sign-in under way. Phones often kill the app while its user fetches the code. */
  signingIn: yup
    .object({ email: yup.string().required(), sentAt: yup.number().required(), verifiedId: yup.string() })
    .nullable()
    .default(null),
  /** Signed-out accounts whose database stays for the unsent work in it. */
  keptAccounts: accountIds,
  /** Noted before the erasing begins, so that a killed app finishes it. */
  accountsToErase: accountIds,
});

type Settings = yup.InferType<typeof schema>;

/** A missing or unreadable setting takes its default, and the others are kept. */
function withDefaults(stored: unknown): Settings {
  const fields: Record<string, unknown> = schema.fields;
  const readable = Object.entries(stored ?? {}).filter(([name, value]) => {
    const field = fields[name];
    return field instanceof yup.Schema && field.isValidSync(value);
  });
  return schema.cast(Object.fromEntries(readable));
}

export const useSettings = create<Settings>()(
  persist(() => withDefaults({}), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: withDefaults,
    skipHydration: true,
  }),
);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
