import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useRecord } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';

import { useReportImport } from '../hooks/useReportImport';

const statusStyles = {
  queued: { tone: 'accent', icon: 'hourglass-outline' },
  deferred: { tone: 'accent', icon: 'cloud-offline-outline' },
  failed: { tone: 'warning', icon: 'alert-circle-outline' },
  answered: { tone: 'success', icon: 'sparkles-outline' },
} as const;

/** Shows a draft's waiting, failed or unreviewed import. Renders nothing otherwise. */
export function ImportBanner({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const report = useRecord('report', reportId);
  const reportImport = useReportImport(reportId);
  if (!reportImport || report?.status !== 'draft') return null;

  const { status, fileName } = reportImport;
  return (
    <Banner
      {...statusStyles[status]}
      title={t(`importing.status.${status}`)}
      message={t('importing.banner.message', { fileName })}
      action={{
        label: t(status === 'answered' ? 'importing.banner.review' : 'importing.banner.open'),
        onPress: () => navigation.navigate('ImportReport', { reportId }),
      }}
    />
  );
}
