import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Midad',
  slug: 'midad',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
