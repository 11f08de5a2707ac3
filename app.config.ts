import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Palier',
  slug: 'palier',
  scheme: 'palier',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'fr.palier.app', supportsTablet: true },
  android: { package: 'fr.palier.app', allowBackup: false },
  web: { bundler: 'metro', output: 'single', lang: 'fr' },
  plugins: [['expo-sqlite', { useSQLCipher: true }]],
};

export default config;
