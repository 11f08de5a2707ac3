import { compareItem, getConsumption } from '../domain/comparison';
import { describeItem } from '../domain/itemDescription';
import { createMoveInState } from './support';

const moveIn = createMoveInState({ quantity: 2, description: 'White', defects: ['marks'] });

it.each([
  ['same', {}],
  ['same', { description: '', cleanliness: 'clean' }],
  ['pending', { condition: null }],
  ['missing', { condition: null, isMissing: true }],
  ['added', { moveIn: null }],
  ['degraded', { condition: 'fair' }],
  ['degraded', { defects: ['marks', 'crack'] }],
  ['degraded', { workingOrder: 'not_working' }],
  ['fewer', { quantity: 1 }],
  ['improved', { condition: 'new' }],
  ['changed', { quantity: 3 }],
  ['changed', { description: 'Green' }],
  ['changed', { cleanliness: 'to_clean' }],
])('finds an item %s with %j', (expected, fields) => {
  expect(compareItem({ ...moveIn, moveIn, isMissing: false, ...fields })).toBe(expected);
});

it('computes a consumption without floating-point residue', () => {
  expect(getConsumption(412.6, 412.3)).toBe(0.3);
});

it('describes an item in the given language', () => {
  const state = createMoveInState({
    materials: ['double_glazing', 'pvc'],
    workingOrder: 'working',
    defects: ['marks', 'stain'],
    description: ' Côté rue ',
  });

  expect(describeItem(state, 'fr')).toBe(
    'Double vitrage, PVC · Fonctionne · Traces, tache · Côté rue',
  );
});
