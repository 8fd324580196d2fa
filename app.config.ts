import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { common } from './src/lib/i18n/strings/common';
import { colors } from './src/lib/theme/tokens';
import { holdsSecretKey } from './tools/release/secret-key';

// Each profile has its own name, id and link scheme, so that the three install side by side.
const PROFILES: Record<string, { name: string; id: string }> = {
  development: { name: ' Dev', id: '.dev' },
  preview: { name: ' Preview', id: '.preview' },
  production: { name: '', id: '' },
};

const profile = PROFILES[process.env.APP_PROFILE ?? 'production'];
if (!profile) throw new Error(`APP_PROFILE must be one of: ${Object.keys(PROFILES).join(', ')}.`);
if (holdsSecretKey(process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '')) {
  throw new Error(
    'EXPO_PUBLIC_SUPABASE_KEY is a secret key, and would ship in the app. Use the publishable key.',
  );
}

// The stores want a higher one with each upload.
const buildNumber = 1;

const id = `app.midad${profile.id}`;
const mark = './assets/icons/foreground.png';

const named = ({ appName }: { appName: string }) => {
  const name = appName + profile.name;
  return { ios: { CFBundleDisplayName: name }, android: { app_name: name } };
};

const config: ExpoConfig = {
  name: common.en.appName + profile.name,
  slug: 'midad',
  scheme: `midad${profile.id}`,
  userInterfaceStyle: 'light',
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  primaryColor: colors.brand,
  locales: { ar: named(common.ar), en: named(common.en) },
  ios: {
    bundleIdentifier: id,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: id,
    versionCode: buildNumber,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: mark, monochromeImage: mark, backgroundColor: colors.brand },
    // A backup would copy the children's records and the sign-in to a third party.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE_BOOT_COMPLETED',
      'ACCESS_WIFI_STATE',
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icons/favicon.png' },
  // The app sets its own direction from its language; the phone's must not mirror it again.
  extra: { supportsRTL: false },
  plugins: [
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: colors.brand, defaultChannel: 'updates' },
    ],
    ['expo-splash-screen', { image: mark, imageWidth: 240, backgroundColor: colors.brand }],
    ['expo-dev-client', { addGeneratedScheme: profile === PROFILES.development }],
  ],
};

export default config;
