import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '@/components/ui';
import type { Report } from '@/services/database';

const statusTones: Record<Report['status'], Tone> = {
  draft: 'neutral',
  ready: 'accent',
  signed: 'warning',
  paid: 'info',
  issued: 'success',
};

export function ReportStatusBadge({ status }: { status: Report['status'] }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`reports.status.${status}`)}
      tone={statusTones[status]}
      icon={status === 'issued' ? 'shield-checkmark' : undefined}
    />
  );
}
