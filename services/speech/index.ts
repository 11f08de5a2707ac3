export { speechRecognizer } from './recognizer';
export type { ListeningSession, SpeechProblem } from './types';
