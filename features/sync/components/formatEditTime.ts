import { isToday } from 'date-fns/isToday';

import { i18n } from '@/config/i18n';
import { formatShortDate } from '@/utils/format';

/** "Today, 11:20" or "9 Jan 2027, 11:20". */
export function formatEditTime(isoDate: string): string {
  const day = isToday(isoDate) ? i18n.t('sync.today') : formatShortDate(isoDate);
  const time = new Date(isoDate).toTimeString().slice(0, 'HH:MM'.length);
  return `${day}, ${time}`;
}
