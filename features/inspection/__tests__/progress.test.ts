import { findNextStep } from '../domain/progress';

const report = { smokeDetectorStatus: 'working' };
const meters = ['electricity', 'water_cold', 'gas'].map((kind) => ({ kind, status: 'none' }));
const keys = [{ count: 1, purpose: 'Front door' }];

function createRoom(id, fields = {}) {
  return { id, roomType: 'bedroom', itemCount: 3, answeredCount: 3, surfaceCount: 3, ...fields };
}

function createProgress(fields = {}) {
  return { rooms: [createRoom('first')], meters, keys, ...fields };
}

it('leads to Review when every step is finished', () => {
  expect(findNextStep(report, createProgress())).toEqual({ type: 'review' });
});

it('prefers a later unfinished room to an earlier one', () => {
  const unfinished = { answeredCount: 0 };
  const rooms = [
    createRoom('first', unfinished),
    createRoom('open'),
    createRoom('last', unfinished),
  ];

  const step = findNextStep(report, createProgress({ rooms }), { type: 'room', roomId: 'open' });

  expect(step).toEqual({ type: 'room', roomId: 'last' });
});

it('returns to a skipped room before Review', () => {
  const rooms = [createRoom('skipped', { answeredCount: 2 })];

  const step = findNextStep(report, createProgress({ rooms }), { type: 'remarks' });

  expect(step).toEqual({ type: 'room', roomId: 'skipped' });
});

it('does not return to keys that were left empty', () => {
  const step = findNextStep(report, createProgress({ keys: [] }), { type: 'remarks' });

  expect(step).toEqual({ type: 'review' });
});

it.each([
  ['bedroom', 'room'],
  ['garden', 'review'],
])('requires the three surfaces only indoors: a %s leads to %s', (roomType, expectedType) => {
  const rooms = [createRoom('first', { roomType, surfaceCount: 1 })];

  expect(findNextStep(report, createProgress({ rooms })).type).toBe(expectedType);
});

it('leads to the smoke detector while it is unchecked', () => {
  expect(findNextStep({ smokeDetectorStatus: null }, createProgress())).toEqual({
    type: 'remarks',
  });
});
