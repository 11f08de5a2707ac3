const path = require('node:path');

const permissionTexts = require('./config/locales/native/fr.json').ios;
const { version } = require('./package.json');

/** dev/ is a second project root with this configuration, so paths are relative to the caller. */
module.exports = ({ projectRoot }) => {
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const cameraPermission = permissionTexts.NSCameraUsageDescription;
  const microphonePermission = permissionTexts.NSMicrophoneUsageDescription;
  return {
    name: 'Palier',
    slug: 'palier',
    scheme: 'palier',
    version,
    platforms: ['ios', 'android', 'web'],
    icon: resolvePath('assets/icon.png'),
    userInterfaceStyle: 'automatic',
    locales: {
      fr: resolvePath('config/locales/native/fr.json'),
      en: resolvePath('config/locales/native/en.json'),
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
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: '#204079',
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: {
      bundler: 'metro',
      output: 'single',
      lang: 'fr',
      favicon: resolvePath('assets/favicon.png'),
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
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 112,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#000000' },
        },
      ],
      'expo-background-task',
      'expo-video',
    ],
  };
};
