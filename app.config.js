const permissionTexts = require('./config/locales/native/fr.json').ios;
const { version } = require('./package.json');

const cameraPermission = permissionTexts.NSCameraUsageDescription;
const microphonePermission = permissionTexts.NSMicrophoneUsageDescription;

module.exports = {
  name: 'Palier',
  slug: 'palier',
  scheme: 'palier',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    fr: './config/locales/native/fr.json',
    en: './config/locales/native/en.json',
  },
  ios: {
    bundleIdentifier: 'fr.palier.app',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'fr.palier.app',
    // A backup would hold the database without its key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#204079',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'fr',
    favicon: './assets/favicon.png',
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission: permissionTexts.NSSpeechRecognitionUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
    'expo-background-task',
    'expo-video',
  ],
};
