import { clamp } from 'es-toolkit';
import { type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Button, Typography } from '@/components/ui';
import { palettes } from '@/config/theme';
import { ThemeScope } from '@/context';

import {
  buildStrokesPath,
  EXPORT_VIEW_SIZE,
  fitStrokes,
  getInkBounds,
  type Point,
  type Size,
  type Stroke,
} from '../domain/strokes';

const MAX_HEIGHT = 270;
const MIN_HEIGHT = 160;
const WINDOW_HEIGHT_RATIO = 0.32;
const INK_WIDTH = 2.6;
const EXPORT_MARGIN = 8;

function Ink({ strokes }: { strokes: Stroke[] }) {
  const path = useMemo(() => buildStrokesPath(strokes), [strokes]);
  if (path === '') return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={palettes.light.primary}
      strokeWidth={INK_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function getExportViewBox(strokes: Stroke[]): string | undefined {
  if (strokes.length === 0) return undefined;
  const { x, y, width, height } = getInkBounds(strokes);
  return [
    x - EXPORT_MARGIN,
    y - EXPORT_MARGIN,
    width + 2 * EXPORT_MARGIN,
    height + 2 * EXPORT_MARGIN,
  ].join(' ');
}

type StrokeListener = (stroke: Stroke) => void;

function createStrokeRecorder(size: Size, onDraw: StrokeListener, onFinish: StrokeListener) {
  let stroke: Stroke = [];
  return {
    addPoint({ x, y }: Point) {
      stroke = [...stroke, { x: clamp(x, 0, size.width), y: clamp(y, 0, size.height) }];
      onDraw(stroke);
    },
    finishStroke() {
      if (stroke.length > 0) onFinish(stroke);
      stroke = [];
      onDraw(stroke);
    },
  };
}

/**
 * Activates on the first movement, so that the scroll view never takes a stroke. Inline callbacks
 * would be compiled to worklets, which copy the variables that they share.
 */
function createDrawingGesture(recorder: ReturnType<typeof createStrokeRecorder>) {
  return Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(recorder.addPoint)
    .onUpdate(recorder.addPoint)
    .onFinalize(recorder.finishStroke);
}

type Props = {
  strokes: Stroke[];
  onChange: (update: (strokes: Stroke[]) => Stroke[]) => void;
  isInvalid: boolean;
  /** A drawing cropped to the ink, for `exportPng`. */
  exportRef: Ref<Svg>;
};

export function SignaturePad({ strokes, onChange, isInvalid, exportRef }: Props) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const height = clamp(window.height * WINDOW_HEIGHT_RATIO, MIN_HEIGHT, MAX_HEIGHT);
  const [size, setSize] = useState<Size>({ width: window.width, height });
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const gesture = useMemo(() => {
    const appendStroke = (stroke: Stroke) => onChange((current) => [...current, stroke]);
    return createDrawingGesture(createStrokeRecorder(size, setActiveStroke, appendStroke));
  }, [size, onChange]);

  return (
    <View
      style={{ height }}
      className={`overflow-hidden rounded-card border ${isInvalid ? 'border-danger' : 'border-dashed border-accent'}`}
    >
      {/* Covered instead of hidden, because Android exports only a view that it has drawn. */}
      <View aria-hidden className="absolute left-4 top-4">
        <Svg ref={exportRef} {...EXPORT_VIEW_SIZE} viewBox={getExportViewBox(strokes)}>
          <Ink strokes={strokes} />
        </Svg>
      </View>
      <ThemeScope scheme="light">
        <View className="absolute inset-x-6 bottom-5 select-none border-t border-border pt-2">
          <Typography variant="metadata">{t('signing.sign.padHint')}</Typography>
        </View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('signing.sign.pad')}
            collapsable={false}
            style={{ flex: 1 }}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.width === 0) return;
              setSize(layout);
              onChange((current) => fitStrokes(current, layout));
            }}
          >
            <Svg width="100%" height="100%" style={{ pointerEvents: 'none' }}>
              <Ink strokes={strokes} />
              <Ink strokes={activeStroke.length > 0 ? [activeStroke] : []} />
            </Svg>
          </View>
        </GestureDetector>
        {strokes.length > 0 && (
          <Button
            variant="text"
            label={t('common.clear')}
            className="absolute right-1 top-1"
            onPress={() => onChange(() => [])}
          />
        )}
      </ThemeScope>
    </View>
  );
}
