import { attempt } from 'es-toolkit';

import type { Signature } from '@/services/database';

// Platforms join a date and a time with different separators, so each is formatted alone.
function formatInTimeZone(time: Date, timeZone: string): string {
  const dateText = time.toLocaleDateString('fr-FR', {
    timeZone,
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  const timeText = time.toLocaleTimeString('fr-FR', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return `${dateText} ${timeText} (${timeZone})`;
}

/**
 * Returns `10/01/2027 12:00:00 (Europe/Paris)`, or UTC for an unknown `timeZone`. Mirrors
 * `format_time` in server/palier/documents/rendering.py.
 */
export function formatSignatureTime({ signedAt, timeZone }: Signature): string {
  const time = new Date(signedAt);
  const [, text] = attempt(() => formatInTimeZone(time, timeZone));
  return text ?? formatInTimeZone(time, 'UTC');
}
