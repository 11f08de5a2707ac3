import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Report } from '@/services/database';

import { canReopenReport, useEditReport } from '../../hooks/useEditReport';

/** Explains why a report is read-only. Renders nothing for a draft. */
export function FinalisedBanner({ report }: { report: Report }) {
  const { t } = useTranslation();
  const editReport = useEditReport(report.id);
  if (report.status === 'draft') return null;
  return (
    <Banner
      icon="lock-closed-outline"
      title={t(`inspection.finalised.${report.status}.title`)}
      message={t(`inspection.finalised.${report.status}.message`)}
      action={
        canReopenReport(report) ? { label: t('common.edit'), onPress: editReport } : undefined
      }
    />
  );
}
