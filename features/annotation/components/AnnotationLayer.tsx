import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { buildAnnotationDrawing } from '../domain/geometry';
import type { Annotation, Size } from '../domain/types';

type Props = {
  annotations: Annotation[];
  imageSize: Size;
  /** The `contentFit` of the image underneath. */
  contentFit?: 'contain' | 'cover';
  /** More SVG elements, in image pixels. */
  children?: ReactNode;
};

/** Fills its parent, over an image that fills it too. It takes no touches. */
export function AnnotationLayer({
  annotations,
  imageSize,
  contentFit = 'contain',
  children,
}: Props) {
  const { width, height } = imageSize;
  return (
    <View aria-hidden testID="annotation-layer" style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {annotations.map((annotation, index) => (
          <AnnotationFigure key={index} annotation={annotation} width={width} height={height} />
        ))}
        {children}
      </Svg>
    </View>
  );
}

const AnnotationFigure = memo(function AnnotationFigure({
  annotation,
  ...imageSize
}: Size & { annotation: Annotation }) {
  const { colour, path, strokeWidth, label } = buildAnnotationDrawing(annotation, imageSize);
  if (!label) {
    return (
      <Path
        d={path}
        fill="none"
        stroke={colour}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  const { x, y, width, height, cornerRadius, fontSize, textColour, lines } = label;
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={cornerRadius} fill={colour} />
      {lines.map((line) => (
        <Text
          key={line.y}
          x={line.x}
          y={line.y}
          fill={textColour}
          fontFamily="sans-serif"
          fontSize={fontSize}
          fontWeight="700"
          textAnchor="middle"
        >
          {line.text}
        </Text>
      ))}
    </G>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
