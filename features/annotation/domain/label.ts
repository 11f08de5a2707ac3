import { clamp } from 'es-toolkit';

import type { Annotation, Box, Size } from './types';

/** A rounded box filled with the annotation's colour, under bold text anchored at its middle. */
export type AnnotationLabel = Box & {
  cornerRadius: number;
  fontSize: number;
  textColour: string;
  /** `x` is the horizontal centre of the line and `y` its baseline. */
  lines: { text: string; x: number; y: number }[];
};

const FONT_SIZE_RATIO = 0.034;
const MAX_LINE_LENGTH = 26;

// In em. Text is not measured, so that every renderer gets the same box whatever its font.
const CHARACTER_WIDTH = 0.6;
const WIDE_CHARACTER_WIDTH = 0.95;
const LINE_HEIGHT = 1.25;
const BASELINE_OFFSET = 0.97;
const HORIZONTAL_PADDING = 0.5;
const VERTICAL_PADDING = 0.25;
const CORNER_RADIUS = 0.4;

const WIDE_CHARACTER = /[MWmwŒœÆæ@%\u2e80-\u{10ffff}]/u;
const CAPITAL_WIDTH = 0.74;
const WRAPPED_LINE = new RegExp(
  `\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_LINE_LENGTH}}`,
  'gu',
);

/** Centres the label on the annotation's first point, and keeps it inside the image. */
export function layOutLabel(annotation: Annotation, imageSize: Size): AnnotationLabel | null {
  const centre = annotation.points[0];
  const lineTexts = annotation.text?.match(WRAPPED_LINE)?.map((text) => text.trim());
  if (!centre || !lineTexts) return null;

  const widthInEm = Math.max(...lineTexts.map(estimateTextWidth)) + 2 * HORIZONTAL_PADDING;
  const heightInEm = lineTexts.length * LINE_HEIGHT + 2 * VERTICAL_PADDING;
  const fittedFontSize = Math.min(
    Math.max(imageSize.width, imageSize.height) * FONT_SIZE_RATIO,
    imageSize.width / widthInEm,
    imageSize.height / heightInEm,
  );
  const fontSize = Math.max(1, Math.floor(fittedFontSize));
  const width = Math.round(widthInEm * fontSize);
  const height = Math.round(heightInEm * fontSize);
  const x = Math.round(clamp(centre.x - width / 2, 0, imageSize.width - width));
  const y = Math.round(clamp(centre.y - height / 2, 0, imageSize.height - height));

  return {
    x,
    y,
    width,
    height,
    cornerRadius: Math.round(CORNER_RADIUS * fontSize),
    fontSize,
    textColour: getContrastingColour(annotation.colour),
    lines: lineTexts.map((text, index) => ({
      text,
      x: Math.round(x + width / 2),
      y: Math.round(y + (VERTICAL_PADDING + index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize),
    })),
  };
}

function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function estimateCharacterWidth(character: string): number {
  if (WIDE_CHARACTER.test(character)) return WIDE_CHARACTER_WIDTH;
  return character === character.toLowerCase() ? CHARACTER_WIDTH : CAPITAL_WIDTH;
}

/** Black or white, whichever has the higher WCAG contrast ratio on `background` (`#RRGGBB`). */
function getContrastingColour(background: string): string {
  const getChannel = (offset: number) =>
    (parseInt(background.slice(offset, offset + 2), 16) / 255) ** 2.2;
  const luminance = 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
  return luminance > 0.179 ? '#000000' : '#FFFFFF';
}
