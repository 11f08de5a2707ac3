import { clamp, isEqual } from 'es-toolkit';

import { getBoundingBox } from './geometry';
import { findAnnotationIndex, moveAnnotation } from './selection';
import type { Annotation, AnnotationShape, Point, Size } from './types';

export type Tool = 'select' | AnnotationShape;

/** Colours are stored with each annotation, so they do not follow the theme. */
export const annotationColours = {
  red: '#E11D48',
  yellow: '#FBBF24',
  green: '#22C55E',
  blue: '#3B82F6',
  white: '#FFFFFF',
  black: '#000000',
};

/** `tolerance` is the radius of a fingertip in image pixels, at the current zoom. */
export type Touch = { point: Point; tolerance: number };

type Drag = Touch & { index: number; annotation: Annotation };

export type EditorState = {
  imageSize: Size;
  annotations: Annotation[];
  undoStack: Annotation[][];
  redoStack: Annotation[][];
  tool: Tool;
  colour: string;
  selectedIndex: number | null;
  /** The annotation being drawn or moved. Its `index` is past the end for a new one. */
  drag: Drag | null;
  /** The label whose text is being typed. */
  textEdit: { index: number; annotation: Annotation } | null;
};

export type EditorAction =
  | { type: 'setTool'; tool: Tool }
  | { type: 'setColour'; colour: string }
  | { type: 'tap' | 'startDrag'; touch: Touch }
  | { type: 'moveDrag'; point: Point }
  | { type: 'finishText'; text: string }
  | { type: 'finishDrag' | 'cancelDrag' | 'deleteSelection' | 'undo' | 'redo' };

export function createEditorState(annotations: Annotation[], imageSize: Size): EditorState {
  return {
    imageSize,
    annotations,
    undoStack: [],
    redoStack: [],
    tool: 'arrow',
    colour: annotationColours.red,
    selectedIndex: null,
    drag: null,
    textEdit: null,
  };
}

export function getVisibleAnnotations({ annotations, drag }: EditorState): Annotation[] {
  return drag ? replaceAnnotation(annotations, drag.index, [drag.annotation]) : annotations;
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const { annotations, selectedIndex, undoStack, redoStack } = state;
  switch (action.type) {
    case 'setTool':
      return { ...state, tool: action.tool, selectedIndex: null };
    case 'setColour': {
      const { colour } = action;
      const recoloured = annotations.map((annotation, index) =>
        index === selectedIndex ? { ...annotation, colour } : annotation,
      );
      return commitAnnotations({ ...state, colour }, recoloured);
    }
    case 'tap':
      return handleTap(state, action.touch);
    case 'startDrag':
      return startDrag(state, action.touch);
    case 'moveDrag':
      return state.drag ? { ...state, drag: moveDrag(state, state.drag, action.point) } : state;
    case 'finishDrag':
      return finishDrag(state);
    case 'cancelDrag':
      return { ...state, drag: null };
    case 'finishText':
      return finishText(state, action.text.trim());
    case 'deleteSelection':
      return commitAnnotations(
        { ...state, selectedIndex: null },
        annotations.filter((_, index) => index !== selectedIndex),
      );
    case 'undo':
      return restoreAnnotations(state, undoStack.at(-1), {
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, annotations],
      });
    case 'redo':
      return restoreAnnotations(state, redoStack.at(-1), {
        undoStack: [...undoStack, annotations],
        redoStack: redoStack.slice(0, -1),
      });
  }
}

function findTouchedIndex(state: EditorState, { point, tolerance }: Touch): number | null {
  return findAnnotationIndex(state.annotations, point, tolerance, state.imageSize);
}

function handleTap(state: EditorState, touch: Touch): EditorState {
  const index = findTouchedIndex(state, touch);
  const annotation = index === null ? undefined : state.annotations[index];
  const isEditingRequested = state.tool === 'text' || index === state.selectedIndex;
  if (index !== null && annotation?.shape === 'text' && isEditingRequested) {
    return { ...state, selectedIndex: index, textEdit: { index, annotation } };
  }
  if (state.tool !== 'text') return { ...state, selectedIndex: index };
  const label = createAnnotation(state, 'text', touch.point);
  return {
    ...state,
    selectedIndex: null,
    textEdit: { index: state.annotations.length, annotation: label },
  };
}

function startDrag(state: EditorState, touch: Touch): EditorState {
  const { annotations, tool, selectedIndex } = state;
  const index = findTouchedIndex(state, touch);
  if (tool === 'select' || tool === 'text' || (index !== null && index === selectedIndex)) {
    const drag = index === null ? null : { ...touch, index, annotation: annotations[index]! };
    return { ...state, selectedIndex: index, drag };
  }
  const annotation = createAnnotation(state, tool, touch.point);
  return {
    ...state,
    selectedIndex: null,
    drag: { ...touch, index: annotations.length, annotation },
  };
}

function moveDrag({ annotations, imageSize }: EditorState, drag: Drag, point: Point): Drag {
  const original = annotations[drag.index];
  if (original) {
    const offset = { x: point.x - drag.point.x, y: point.y - drag.point.y };
    return { ...drag, annotation: moveAnnotation(original, offset, imageSize) };
  }
  const { shape, points } = drag.annotation;
  const end = clampToImage(point, imageSize);
  if (isEqual(end, points.at(-1))) return drag;
  const keptPoints = shape === 'freehand' ? points : points.slice(0, 1);
  return { ...drag, annotation: { ...drag.annotation, points: [...keptPoints, end] } };
}

function finishDrag(state: EditorState): EditorState {
  const { drag, annotations } = state;
  if (!drag) return state;
  const { width, height } = getBoundingBox(drag.annotation.points);
  const isAccidental =
    drag.index === annotations.length && Math.hypot(width, height) < drag.tolerance / 2;
  const result = isAccidental ? annotations : getVisibleAnnotations(state);
  return commitAnnotations({ ...state, drag: null }, result);
}

/** An empty text removes the label. */
function finishText(state: EditorState, text: string): EditorState {
  if (!state.textEdit) return state;
  const { index, annotation } = state.textEdit;
  return commitAnnotations(
    { ...state, textEdit: null, selectedIndex: text ? index : null },
    replaceAnnotation(state.annotations, index, text ? [{ ...annotation, text }] : []),
  );
}

function createAnnotation(state: EditorState, shape: AnnotationShape, point: Point): Annotation {
  return {
    shape,
    points: [clampToImage(point, state.imageSize)],
    colour: state.colour,
    text: null,
  };
}

function clampToImage(point: Point, { width, height }: Size): Point {
  return { x: Math.round(clamp(point.x, 0, width)), y: Math.round(clamp(point.y, 0, height)) };
}

function replaceAnnotation(annotations: Annotation[], index: number, replacements: Annotation[]) {
  return [...annotations.slice(0, index), ...replacements, ...annotations.slice(index + 1)];
}

function commitAnnotations(state: EditorState, annotations: Annotation[]): EditorState {
  if (isEqual(annotations, state.annotations)) return state;
  return {
    ...state,
    annotations,
    undoStack: [...state.undoStack, state.annotations],
    redoStack: [],
  };
}

function restoreAnnotations(
  state: EditorState,
  annotations: Annotation[] | undefined,
  stacks: Pick<EditorState, 'undoStack' | 'redoStack'>,
): EditorState {
  return annotations
    ? { ...state, ...stacks, annotations, selectedIndex: null, drag: null }
    : state;
}
