import fc from 'fast-check';

import { createEditorState, reduceEditor } from '../domain/editor';

const imageSize = { width: 800, height: 600 };
const createTouch = (x, y) => ({ point: { x, y }, tolerance: 20 });
const applyActions = (actions) => actions.reduce(reduceEditor, createEditorState([], imageSize));

function buildDrag(tool, [x, y], ...points) {
  return [
    { type: 'setTool', tool },
    { type: 'startDrag', touch: createTouch(x, y) },
    ...points.map(([x, y]) => ({ type: 'moveDrag', point: { x, y } })),
    { type: 'finishDrag' },
  ];
}

const rectangle = buildDrag('rectangle', [100, 100], [300, 200]);
const coordinates = fc.tuple(
  fc.integer({ min: -200, max: 1000 }),
  fc.integer({ min: -200, max: 800 }),
);
const edits = fc.array(
  fc.oneof(
    fc
      .tuple(fc.constantFrom('arrow', 'ellipse', 'freehand', 'select'), coordinates, coordinates)
      .map(([tool, start, end]) => buildDrag(tool, start, end)),
    fc.constant([{ type: 'deleteSelection' }]),
    fc.constant([{ type: 'setColour', colour: '#22C55E' }]),
  ),
);

test('freehand keeps every sample', () => {
  const state = applyActions(buildDrag('freehand', [10, 10], [50, 20], [90, 80]));

  expect(state.annotations[0].points).toHaveLength(3);
});

test('a drag shorter than a fingertip draws nothing', () => {
  expect(applyActions(buildDrag('arrow', [10, 10], [13, 12])).annotations).toEqual([]);
});

test('a moved shape stops at the edge without changing size', () => {
  const state = applyActions([...rectangle, ...buildDrag('select', [150, 150], [-500, 160])]);

  expect(state.annotations[0].points).toEqual([
    { x: 0, y: 110 },
    { x: 200, y: 210 },
  ]);
});

test('an arrow inside a later rectangle can still be selected', () => {
  const arrow = buildDrag('arrow', [150, 150], [250, 150]);

  const state = applyActions([
    ...arrow,
    ...rectangle,
    { type: 'tap', touch: createTouch(200, 150) },
  ]);

  expect(state.selectedIndex).toBe(0);
});

test('choosing a colour recolours the selection', () => {
  const state = applyActions([
    ...rectangle,
    { type: 'tap', touch: createTouch(100, 100) },
    { type: 'setColour', colour: '#22C55E' },
  ]);

  expect(state.annotations[0].colour).toBe('#22C55E');
});

test('a blank text adds no label', () => {
  const state = applyActions([
    { type: 'setTool', tool: 'text' },
    { type: 'tap', touch: createTouch(100, 100) },
    { type: 'finishText', text: '  ' },
  ]);

  expect(state.annotations).toEqual([]);
});

test('a new edit clears the redo history', () => {
  expect(applyActions([...rectangle, { type: 'undo' }, ...rectangle]).redoStack).toEqual([]);
});

test('undoing every edit empties the photo, and redoing restores it', () => {
  fc.assert(
    fc.property(edits, (actionGroups) => {
      const edited = applyActions(actionGroups.flat());

      const undone = actionGroups.reduce((state) => reduceEditor(state, { type: 'undo' }), edited);
      const redone = actionGroups.reduce((state) => reduceEditor(state, { type: 'redo' }), undone);

      expect(undone.annotations).toEqual([]);
      expect(redone.annotations).toEqual(edited.annotations);
    }),
  );
});

test('no edit puts a point outside the image', () => {
  fc.assert(
    fc.property(edits, (actionGroups) => {
      const points = applyActions(actionGroups.flat()).annotations.flatMap(({ points }) => points);

      expect(points.filter(({ x, y }) => x < 0 || y < 0 || x > 800 || y > 600)).toEqual([]);
    }),
  );
});
