import fc from 'fast-check';

import { applyResult, createTranscript, getTranscriptText } from '../domain/transcript';

function transcribe(results, initialText = '') {
  return getTranscriptText(
    results.reduce(
      (transcript, [text, isFinal = false]) => applyResult(transcript, text, isFinal),
      createTranscript(initialText),
    ),
  );
}

test('an interim result replaces the previous one', () => {
  expect(transcribe([['to'], ['two radiators']])).toBe('two radiators');
});

test('speech continues typed text', () => {
  expect(transcribe([['good condition', true]], 'door ')).toBe('door good condition');
});

test('a final result that is delivered twice is kept once', () => {
  const results = [['door good'], ['door good', true], [' door good', true]];

  expect(transcribe(results)).toBe('door good');
});

test('a phrase that is spoken twice is kept twice', () => {
  const phrase = [['good'], ['good', true]];

  expect(transcribe([...phrase, ...phrase])).toBe('good good');
});

test('a phrase that restarts without a final result keeps the earlier text', () => {
  const results = [['the door is good'], ['the'], ['the window']];

  expect(transcribe(results)).toBe('the door is good the window');
});

test('every phrase is kept once, in order', () => {
  const word = fc.stringMatching(/^[a-z]{1,8}$/);
  fc.assert(
    fc.property(fc.array(fc.array(word, { minLength: 1, maxLength: 8 })), (phrases) => {
      const results = phrases.flatMap((words) => [
        ...words.map((_, index) => [words.slice(0, index + 1).join(' ')]),
        [words.join(' '), true],
      ]);

      expect(transcribe(results)).toBe(phrases.flat().join(' '));
    }),
  );
});
