import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as nativeModule,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '@/config/i18n';

import type { ListeningOptions, ListeningSession, SpeechProblem, SpeechRecognizer } from './types';

/** Below Android 13 the library ignores `requiresOnDeviceRecognition`. */
const MIN_ANDROID_API_LEVEL = 33;
const MAX_SILENT_RESTART_COUNT = 3;

const defaultLocales: Record<Language, string> = { fr: 'fr-FR', en: 'en-US' };

/** Null marks a silence, which does not end the dictation. */
const problemsByErrorCode: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem | null>> = {
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'permission_denied',
  'service-not-allowed': 'unsupported_device',
  'language-not-supported': 'language_not_installed',
};

async function findOnDeviceLocale(
  language: Language,
): Promise<{ locale: string } | { problem: SpeechProblem }> {
  const isOldAndroid = Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL;
  if (isOldAndroid || !nativeModule.supportsOnDeviceRecognition()) {
    return { problem: 'unsupported_device' };
  }
  if (Platform.OS === 'android') {
    const { installedLocales } = await nativeModule.getSupportedLocales({});
    const locale = installedLocales.find((installed) => installed.startsWith(language));
    return locale ? { locale } : { problem: 'language_not_installed' };
  }
  // iOS reports on-device support for the device's locale only, and silently uses the network for
  // a locale that lacks it.
  const [{ languageCode, languageTag }] = getLocales();
  return languageCode === language ? { locale: languageTag } : { problem: 'device_language' };
}

function openSession(locale: string, options: ListeningOptions): ListeningSession {
  let isStopping = false;
  let problem: SpeechProblem | null = null;
  let silentRestartCount = 0;

  function startRecognition() {
    nativeModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: options.vocabulary,
      iosTaskHint: 'dictation',
    });
  }

  const subscriptions = [
    nativeModule.addListener('result', ({ results, isFinal }) => {
      silentRestartCount = 0;
      if (results[0]) options.onResult(results[0].transcript, isFinal);
    }),
    nativeModule.addListener('error', ({ error }) => {
      const knownProblem = problemsByErrorCode[error];
      if (!isStopping) problem = knownProblem === undefined ? 'interrupted' : knownProblem;
    }),
    nativeModule.addListener('end', () => {
      if (isStopping || problem || silentRestartCount >= MAX_SILENT_RESTART_COUNT) {
        removeListeners();
        options.onEnd(problem);
        return;
      }
      silentRestartCount += 1;
      options.onRestart();
      startRecognition();
    }),
  ];

  function removeListeners() {
    for (const subscription of subscriptions) subscription.remove();
  }

  startRecognition();
  return {
    stop() {
      isStopping = true;
      nativeModule.stop();
    },
    abort() {
      removeListeners();
      nativeModule.abort();
    },
  };
}

export const speechRecognizer: SpeechRecognizer = {
  async startListening(options) {
    const lookup = await findOnDeviceLocale(options.language);
    if ('problem' in lookup) return lookup.problem;
    // On-device recognition needs only the microphone, not iOS's speech recognition permission.
    const { granted } = await nativeModule.requestMicrophonePermissionsAsync();
    return granted ? openSession(lookup.locale, options) : 'permission_denied';
  },
  async downloadLanguage(language) {
    await nativeModule.androidTriggerOfflineModelDownload({ locale: defaultLocales[language] });
  },
};
