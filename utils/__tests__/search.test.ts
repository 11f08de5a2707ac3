import { createSearchMatcher, normalizeSearchText, sortByText } from '../search';

test.each(['HAY', 'l’haÿ-les', "l'hay", 'roses 94240', 'coeur', 'Hay\u0308'])(
  '%j finds the address',
  (query) => {
    const address = normalizeSearchText('3 rue du Cœur, 94240 L’Haÿ-les-Roses');

    expect(createSearchMatcher(query)(address)).toBe(true);
  },
);

test('every word of the query must match', () => {
  expect(createSearchMatcher('lilas paris')('14 rue des lilas lyon')).toBe(false);
});

test('an accented initial sorts with its letter', () => {
  const rows = [{ name: 'Zoé' }, { name: 'Élodie' }, { name: 'david' }];

  expect(sortByText(rows, (row) => row.name).map((row) => row.name)).toEqual([
    'david',
    'Élodie',
    'Zoé',
  ]);
});
