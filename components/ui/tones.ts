import type { ColorToken } from '@/config/theme';

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'poor' | 'danger';

type ToneStyle = { color: TextColor; tint: string; fill: string; border: string };

export const textColorClasses = {
  content: 'text-content',
  secondary: 'text-secondary',
  accent: 'text-accent',
  onPrimary: 'text-on-primary',
  onAccent: 'text-on-accent',
  onWarningFill: 'text-on-warning-fill',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  poor: 'text-poor',
  danger: 'text-danger',
} satisfies Partial<Record<ColorToken, string>>;

export type TextColor = keyof typeof textColorClasses;

export const toneStyles: Record<Tone, ToneStyle> = {
  neutral: { color: 'secondary', tint: 'bg-tint', fill: 'bg-secondary', border: 'border-border' },
  accent: { color: 'accent', tint: 'bg-tint', fill: 'bg-accent', border: 'border-accent' },
  info: { color: 'info', tint: 'bg-info-tint', fill: 'bg-info', border: 'border-info' },
  success: {
    color: 'success',
    tint: 'bg-success-tint',
    fill: 'bg-success',
    border: 'border-success',
  },
  warning: {
    color: 'warning',
    tint: 'bg-warning-tint',
    fill: 'bg-warning-fill',
    border: 'border-warning',
  },
  poor: { color: 'poor', tint: 'bg-poor-tint', fill: 'bg-poor', border: 'border-poor' },
  danger: { color: 'danger', tint: 'bg-danger-tint', fill: 'bg-danger', border: 'border-danger' },
};
