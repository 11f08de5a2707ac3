const light = {
  background: '#FFFFFF',
  card: '#F2F6FC',
  sheet: '#FFFFFF',
  content: '#171717',
  secondary: '#555E6C',
  primary: '#204079',
  primaryStart: '#2B4F8E',
  onPrimary: '#FFFFFF',
  accent: '#204079',
  /** Text on a fill of `accent` or of a status colour. */
  onAccent: '#FFFFFF',
  border: 'rgba(32, 64, 121, 0.18)',
  tint: 'rgba(37, 96, 200, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Documents and the signature pad stay white in both themes. */
  paper: '#FFFFFF',
  info: '#0B647C',
  infoTint: 'rgba(14, 116, 144, 0.1)',
  success: '#126E34',
  successTint: 'rgba(21, 128, 61, 0.11)',
  warning: '#855000',
  warningTint: 'rgba(245, 158, 11, 0.16)',
  /** A dark fill of `warning` would look like one of `poor`. */
  warningFill: '#FBBF24',
  onWarningFill: '#171717',
  poor: '#AB390A',
  poorTint: 'rgba(194, 65, 12, 0.1)',
  danger: '#B31B1B',
  dangerTint: 'rgba(185, 28, 28, 0.08)',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  background: '#000000',
  card: '#0B1426',
  sheet: '#0A1220',
  content: '#FFFFFF',
  secondary: '#A3ACBA',
  primary: '#2B4F8E',
  primaryStart: '#355DA3',
  onPrimary: '#FFFFFF',
  accent: '#8FAEDF',
  onAccent: '#000000',
  border: 'rgba(95, 127, 184, 0.35)',
  tint: 'rgba(96, 150, 245, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  paper: '#FFFFFF',
  info: '#67E8F9',
  infoTint: 'rgba(103, 232, 249, 0.14)',
  success: '#4ADE80',
  successTint: 'rgba(74, 222, 128, 0.14)',
  warning: '#FBBF24',
  warningTint: 'rgba(251, 191, 36, 0.14)',
  warningFill: '#FBBF24',
  onWarningFill: '#000000',
  poor: '#FB923C',
  poorTint: 'rgba(251, 146, 60, 0.14)',
  danger: '#FB7185',
  dangerTint: 'rgba(251, 113, 133, 0.14)',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

export const animationDurations = { short: 120, medium: 220, long: 320 };
export const WIDE_LAYOUT_MIN_WIDTH = 768;

/** `onPrimary` becomes `--on-primary`, which the class `text-on-primary` reads. */
export function toVariableName(token: string): string {
  return `--${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}
