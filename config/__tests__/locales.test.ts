import { flattenObject } from 'es-toolkit';

import { en } from '../locales/en';
import { fr } from '../locales/fr';

const frenchTexts = flattenObject(fr);
const englishTexts = flattenObject(en);

function listVariables(text) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();
}

test('both languages have the same keys', () => {
  expect(Object.keys(englishTexts).sort()).toEqual(Object.keys(frenchTexts).sort());
});

test('a text uses the same variables in both languages', () => {
  const mismatchedKeys = Object.keys(frenchTexts).filter(
    (key) => listVariables(frenchTexts[key]).join() !== listVariables(englishTexts[key]).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('French uses typographic apostrophes and non-breaking spaces', () => {
  const offendingTexts = Object.values(frenchTexts).filter((text) => /'| [:;?!»]|« /.test(text));

  expect(offendingTexts).toEqual([]);
});
