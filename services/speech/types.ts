import type { Language } from '@/config/i18n';

export type SpeechProblem =
  | 'browser'
  | 'unsupported_device'
  | 'device_language'
  | 'language_not_installed'
  | 'permission_denied'
  | 'interrupted';

export type ListeningOptions = {
  language: Language;
  /** Words that the recogniser should favour. */
  vocabulary: string[];
  /** The current phrase. Each result replaces the previous one until `isFinal`. */
  onResult: (text: string, isFinal: boolean) => void;
  /** The recogniser stopped by itself after a silence, and restarts with a new phrase. */
  onRestart: () => void;
  onEnd: (problem: SpeechProblem | null) => void;
};

export type ListeningSession = {
  /** Delivers the last result, then calls `onEnd`. */
  stop: () => void;
  /** Calls nothing further. */
  abort: () => void;
};

export type SpeechRecognizer = {
  /** Starts only when recognition is certain to run on the device. */
  startListening: (options: ListeningOptions) => Promise<ListeningSession | SpeechProblem>;
  downloadLanguage: (language: Language) => Promise<void>;
};
