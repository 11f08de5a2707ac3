import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { KeyEntry } from '@/services/database';

import { getKeyCountChange } from '../../domain/comparison';

export function KeyChangeBadge({ keyEntry }: { keyEntry: KeyEntry }) {
  const { t } = useTranslation();
  const change = getKeyCountChange(keyEntry);
  if (change === null) return null;
  if (change < 0) {
    return <Badge tone="danger" label={t('inspection.keys.missing', { count: -change })} />;
  }
  if (change > 0)
    return <Badge tone="info" label={t('inspection.keys.extra', { count: change })} />;
  return <Badge tone="success" icon="checkmark" label={t('inspection.comparison.same')} />;
}
