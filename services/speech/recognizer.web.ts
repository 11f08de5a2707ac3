import type { SpeechRecognizer } from './types';

/** Browsers may send audio to their vendor, and the library ignores its on-device option there. */
export const speechRecognizer: SpeechRecognizer = {
  startListening: async () => 'browser',
  downloadLanguage: async () => undefined,
};
