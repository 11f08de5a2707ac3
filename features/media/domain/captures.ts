import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { PendingCapture } from '@/services/database/schema/files';

/** What a photo or video documents. With only `reportId`, the dwelling as a whole. */
export type CaptureTarget = {
  reportId: string;
  roomId?: string;
  itemId?: string;
  meterId?: string;
};

/** A temporary file from the camera or the library. */
export type CaptureSource = Pick<PendingCapture, 'origin' | 'kind' | 'mimeType' | 'capturedAt'> & {
  uri: string;
  durationSeconds?: number;
};

export type CaptureErrorCode = NonNullable<PendingCapture['errorCode']>;

export class CaptureError extends Error {
  override name = 'CaptureError';

  constructor(readonly code: CaptureErrorCode) {
    super(`The capture was refused: ${code}.`);
  }
}

/** The types that the server accepts, with the extension that players need. */
const extensions: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

export function isAcceptedMimeType(mimeType: string): boolean {
  return mimeType in extensions;
}

export function buildFileName(baseName: string, mimeType: string): string {
  return isAcceptedMimeType(mimeType) ? `${baseName}.${extensions[mimeType]}` : baseName;
}

/** Converts EXIF's local `2027:01:10 14:30:00` to ISO 8601. */
export function parseExifTime(value: unknown): string | undefined {
  const time = parse(String(value), 'yyyy:MM:dd HH:mm:ss', new Date());
  return isValid(time) ? time.toISOString() : undefined;
}
