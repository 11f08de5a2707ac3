import { Image } from 'expo-image';
import { type Dispatch, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { IconButton, Typography } from '@/components/ui';

import {
  annotationColours,
  type EditorAction,
  type EditorState,
  getVisibleAnnotations,
} from '../domain/editor';
import { getAnnotationBox } from '../domain/selection';
import type { Box, Size } from '../domain/types';
import { createCanvasLayout } from '../domain/viewport';
import { useCanvasGestures } from '../hooks/useCanvasGestures';
import { AnnotationLayer } from './AnnotationLayer';

type Props = { imageUri: string; state: EditorState; dispatch: Dispatch<EditorAction> };

export function AnnotatorCanvas({ imageUri, state, dispatch }: Props) {
  const { t } = useTranslation();
  const { imageSize, selectedIndex, tool } = state;
  const [canvasSize, setCanvasSize] = useState<Size>(imageSize);
  const layout = createCanvasLayout(canvasSize, imageSize);
  const { gesture, imageStyle, isZoomed, toggleZoom } = useCanvasGestures(layout, state, dispatch);
  const annotations = getVisibleAnnotations(state);
  const selection = selectedIndex === null ? undefined : annotations[selectedIndex];

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('annotation.canvas', { count: state.annotations.length })}
          collapsable={false}
          onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
          style={styles.canvas}
        >
          <Animated.View style={[styles.image, imageStyle]}>
            <Image
              source={imageUri}
              alt=""
              accessibilityLabel=""
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.image}
            />
            <AnnotationLayer annotations={annotations} imageSize={imageSize}>
              {selection && (
                <SelectionOutline
                  box={getAnnotationBox(selection, imageSize)}
                  pixelsPerPoint={1 / layout.fittedScale}
                />
              )}
            </AnnotationLayer>
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="w-full max-w-form flex-row items-center gap-2 self-center px-4 py-2">
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'annotation.zoomOut' : 'annotation.zoomIn')}
          onPress={toggleZoom}
        />
        <Typography
          variant="metadata"
          aria-live="polite"
          numberOfLines={2}
          className="flex-1 text-center"
        >
          {t(selection ? 'annotation.hint.selection' : `annotation.hint.${tool}`)}
        </Typography>
        <IconButton
          icon="trash-outline"
          label={t('annotation.deleteSelection')}
          isDisabled={!selection}
          onPress={() => dispatch({ type: 'deleteSelection' })}
        />
      </View>
    </View>
  );
}

/** White dashes over a black line, which show on any photo. */
function SelectionOutline({ box, pixelsPerPoint }: { box: Box; pixelsPerPoint: number }) {
  const margin = 8 * pixelsPerPoint;
  const outline = {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
    rx: margin / 2,
    fill: 'none',
    strokeWidth: 1.5 * pixelsPerPoint,
  };
  return (
    <>
      <Rect {...outline} stroke={annotationColours.black} />
      <Rect {...outline} stroke={annotationColours.white} strokeDasharray={[margin, margin / 2]} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
});
