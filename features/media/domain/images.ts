import type { Bytes } from '@/services/encryption';

export type Size = { width: number; height: number };
export type Jpeg = Size & { bytes: Bytes };
export type VideoPreview = Size & { poster: Jpeg; durationSeconds: number };

export const JPEG_QUALITY = 0.8;
/** Higher, because a shot is encoded again when it is resized. */
export const SHOT_QUALITY = 0.92;

/** Scales `size` down, never up, so that its longer edge is at most `maxEdge`. */
export function fitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
