export type Transcript = {
  /** Finished phrases and typed text. */
  committedText: string;
  /** The phrase in progress, which the recogniser may still revise. */
  interimText: string;
  /** The last final result, until another result follows it. */
  lastFinalText: string;
};

/** A revision rewrites the end of a phrase. One that loses this much of it is a new phrase. */
const MIN_RESTART_WORD_COUNT = 3;

export function createTranscript(text = ''): Transcript {
  return { committedText: text, interimText: '', lastFinalText: '' };
}

export function getTranscriptText({ committedText, interimText }: Transcript): string {
  return committedText && interimText
    ? `${committedText.trimEnd()} ${interimText}`
    : committedText + interimText;
}

export function commitInterimText(transcript: Transcript): Transcript {
  return createTranscript(getTranscriptText(transcript));
}

/** After a pause, some iOS versions start a new phrase without finalising the previous one. */
function isNewPhrase(interimText: string, text: string): boolean {
  const previousWords = interimText.toLowerCase().split(' ');
  const words = text.toLowerCase().split(' ');
  return (
    previousWords.length >= MIN_RESTART_WORD_COUNT &&
    words.length <= previousWords.length / 2 &&
    (words[0] !== previousWords[0] || words.length === 1)
  );
}

export function applyResult(transcript: Transcript, result: string, isFinal: boolean): Transcript {
  const text = result.trim();
  // iOS repeats the last phrase as a final result when recognition stops.
  if (!text || (isFinal && text === transcript.lastFinalText)) return transcript;
  const startsPhrase = !isFinal && isNewPhrase(transcript.interimText, text);
  const { committedText } = startsPhrase ? commitInterimText(transcript) : transcript;
  const revised = { committedText, interimText: text, lastFinalText: '' };
  return isFinal ? { ...commitInterimText(revised), lastFinalText: text } : revised;
}
