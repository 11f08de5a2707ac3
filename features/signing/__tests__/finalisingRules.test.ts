import { readFileSync } from 'node:fs';

import { findFinalisingIssues } from '../domain/finalisingRules';

function readServerJson(path) {
  return JSON.parse(readFileSync(`${__dirname}/../../../server/${path}`, 'utf8'));
}

const cases = readServerJson('tests/documents/finalising_cases.json');

function buildCaseSnapshot({ base, changes }) {
  const snapshot = readServerJson(`dev/sample_reports/${base}.json`);
  for (const { path, value } of changes) {
    path.slice(0, -1).reduce((parent, key) => parent[key], snapshot)[path.at(-1)] = value;
  }
  return snapshot;
}

test.each(cases)('agrees with the server on: $name', (sharedCase) => {
  const issues = findFinalisingIssues(buildCaseSnapshot(sharedCase));

  expect(issues).toEqual(sharedCase.expectedIssues);
});
