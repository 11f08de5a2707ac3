import { type Dispatch, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type EditorAction, type EditorState, type Touch } from '../domain/editor';
import type { Point } from '../domain/types';
import {
  type CanvasLayout,
  fittedViewport,
  toImagePoint,
  transformViewport,
} from '../domain/viewport';

const FINGERTIP_RADIUS = 18;
const MIN_DRAG_DISTANCE = 4;
const BUTTON_ZOOM = 2.5;

/** One finger draws, selects or moves. Two fingers zoom and pan, on the UI thread. */
export function useCanvasGestures(
  layout: CanvasLayout,
  state: EditorState,
  dispatch: Dispatch<EditorAction>,
) {
  const viewport = useSharedValue(fittedViewport);
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  const pinchStart = useSharedValue({ viewport: fittedViewport, focalPoint: { x: 0, y: 0 } });
  const [isZoomed, setIsZoomed] = useState(false);

  const createTouch = (point: Point): Touch => ({
    point: toImagePoint(point, viewport.get(), layout),
    tolerance: FINGERTIP_RADIUS / (layout.fittedScale * viewport.get().zoom),
  });

  const tap = Gesture.Tap()
    .withTestId('annotator-tap')
    .runOnJS(true)
    .onStart((event) => dispatch({ type: 'tap', touch: createTouch(event) }));

  const drag = Gesture.Pan()
    .withTestId('annotator-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => dragStart.set({ x, y }))
    .onStart(() => dispatch({ type: 'startDrag', touch: createTouch(dragStart.get()) }))
    .onChange((event) => {
      dispatch({ type: 'moveDrag', point: createTouch(event).point });
      if (state.tool !== 'select' || state.selectedIndex !== null) return;
      const change = {
        from: { x: 0, y: 0 },
        to: { x: event.changeX, y: event.changeY },
        factor: 1,
      };
      viewport.set(transformViewport(viewport.get(), change, layout));
    })
    .onEnd((_, isCompleted) => dispatch({ type: isCompleted ? 'finishDrag' : 'cancelDrag' }));

  const pinch = Gesture.Pinch()
    .withTestId('annotator-pinch')
    .onStart(({ focalX, focalY }) => {
      pinchStart.set({ viewport: viewport.get(), focalPoint: { x: focalX, y: focalY } });
      scheduleOnRN(dispatch, { type: 'cancelDrag' });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const start = pinchStart.get();
      const change = { from: start.focalPoint, to: { x: focalX, y: focalY }, factor: scale };
      viewport.set(transformViewport(start.viewport, change, layout));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, viewport.get().zoom > 1));

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function toggleZoom() {
    viewport.set({ ...fittedViewport, zoom: isZoomed ? 1 : BUTTON_ZOOM });
    setIsZoomed(!isZoomed);
  }

  const gesture = Gesture.Simultaneous(pinch, Gesture.Race(drag, tap));
  return { gesture, imageStyle, isZoomed, toggleZoom };
}
