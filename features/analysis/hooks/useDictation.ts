import { useEffect, useRef, useState } from 'react';

import type { Language } from '@/config/i18n';
import { catalog } from '@/features/catalog';
import { type ListeningSession, type SpeechProblem, speechRecognizer } from '@/services/speech';

import {
  applyResult,
  commitInterimText,
  createTranscript,
  getTranscriptText,
} from '../domain/transcript';

/** Apple's documented limit for contextual strings. */
const MAX_VOCABULARY_SIZE = 100;

export type Dictation = ReturnType<typeof useDictation>;

function listVocabulary(language: Language): string[] {
  const entries = [...catalog.conditions, ...catalog.defects, ...catalog.items];
  return entries.slice(0, MAX_VOCABULARY_SIZE).map((entry) => entry.name[language]);
}

/** A transcript that speech extends and the user can edit. */
export function useDictation(language: Language) {
  const [transcript, setTranscript] = useState(createTranscript);
  const [isListening, setIsListening] = useState(false);
  const [problem, setProblem] = useState<SpeechProblem | null>(null);
  const session = useRef<ListeningSession | null>(null);
  /** Identifies the latest start, which may still be waiting for the permission prompt. */
  const startCount = useRef(0);

  function releaseMicrophone() {
    startCount.current += 1;
    session.current?.abort();
    session.current = null;
  }

  function endListening(endProblem: SpeechProblem | null) {
    session.current = null;
    setTranscript(commitInterimText);
    setIsListening(false);
    setProblem(endProblem);
  }

  async function startListening() {
    releaseMicrophone();
    const startIndex = startCount.current;
    setProblem(null);
    const result = await speechRecognizer
      .startListening({
        language,
        vocabulary: listVocabulary(language),
        onResult: (text, isFinal) => setTranscript((value) => applyResult(value, text, isFinal)),
        onRestart: () => setTranscript(commitInterimText),
        onEnd: endListening,
      })
      .catch((): SpeechProblem => 'interrupted');
    if (typeof result === 'string') return endListening(result);
    if (startIndex !== startCount.current) return result.abort();
    session.current = result;
    setIsListening(true);
  }

  /** Keeps the text exactly as it is shown. */
  function abortListening() {
    releaseMicrophone();
    endListening(problem);
  }

  useEffect(() => releaseMicrophone, []);

  return {
    language,
    text: getTranscriptText(transcript),
    isListening,
    problem,
    startListening,
    stopListening: () => session.current?.stop(),
    abortListening,
    /** Stops listening, since the recogniser would repeat the phrase that was edited. */
    setText(text: string) {
      abortListening();
      setTranscript(createTranscript(text));
    },
  };
}
