import fc from 'fast-check';

import { classifyItemName } from '@/features/catalog';

import { reviewProposals } from '../domain/proposals';
import { appendSentence } from '../domain/text';

function buildItem(name, fields = {}) {
  const values = { quantity: 1, condition: null, description: '' };
  return { id: name, ...classifyItemName(name), ...values, ...fields };
}

function buildRequest(proposals, mediaId = null) {
  const defaults = { status: 'pending', quantity: 1, condition: null, description: '' };
  return { mediaId, proposals: proposals.map((fields) => ({ ...defaults, ...fields })) };
}

function findMatch(proposal, item, mediaId = null) {
  return reviewProposals(buildRequest([proposal], mediaId), [item])[0].match;
}

test('a proposal matches an item whatever the case and accents', () => {
  expect(findMatch({ name: 'cave a vin' }, buildItem('Cave à vin')).item.name).toBe('Cave à vin');
});

test('two items outside the catalog do not match', () => {
  expect(findMatch({ name: 'Piano' }, buildItem('Aquarium'))).toBeNull();
});

test('a synonym completes the item and stays in its description', () => {
  const match = findMatch({ name: 'Mitigeur', description: 'Fuit' }, buildItem('Robinetterie'));

  expect(match.changes).toEqual({ description: 'Mitigeur. Fuit' });
});

test('an unassessed proposal leaves the condition and the count unchanged', () => {
  const item = buildItem('Chaise', { condition: 'poor', quantity: 4 });

  expect(findMatch({ name: 'Chaise' }, item).changes).toEqual({});
});

test('a photo does not lower a count', () => {
  const item = buildItem('Chaise', { quantity: 4 });

  expect(findMatch({ name: 'Chaise', quantity: 2 }, item, 'photo').changes).toEqual({});
});

test('an edited quantity lowers a count', () => {
  const item = buildItem('Chaise', { quantity: 4 });

  const match = findMatch({ name: 'Chaise', isQuantityEdited: true }, item);

  expect(match.changes).toEqual({ quantity: 1 });
});

test('two proposals of one request never complete the same item', () => {
  const request = buildRequest([{ name: 'Meuble haut' }, { name: 'Meuble bas' }]);

  const reviews = reviewProposals(request, [buildItem('Meubles')]);

  expect(reviews.map(({ match }) => match?.item.name)).toEqual(['Meubles', undefined]);
});

test('a description is added although its negation is already there', () => {
  expect(appendSentence('Pas de rayure', 'Rayure')).toBe('Pas de rayure. Rayure');
});

test('a description is not added twice', () => {
  expect(appendSentence('Bois. Coloris blanc', 'coloris blanc')).toBe('Bois. Coloris blanc');
});

test('completing an item never loses its description', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (text, addition) => {
      expect(appendSentence(text, addition)).toContain(text.trim());
    }),
  );
});
