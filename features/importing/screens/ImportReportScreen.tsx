import { useTranslation } from 'react-i18next';

import { EmptyState, MissingRecordScreen, Screen, ScreenHeader } from '@/components/ui';
import { useReportHeading } from '@/features/reports';
import type { ScreenProps } from '@/services/navigation';

import { ImportProgress } from '../components/ImportProgress';
import { ImportReview } from '../components/ImportReview';
import { useReportImport } from '../hooks/useReportImport';

export function ImportReportScreen({ route, navigation }: ScreenProps<'ImportReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { report, title: address } = useReportHeading(reportId);
  const reportImport = useReportImport(reportId);
  if (!report) return <MissingRecordScreen record={report} />;
  if (reportImport === undefined) return <MissingRecordScreen record={reportImport} />;

  if (report.status !== 'draft') {
    return (
      <Screen header={<ScreenHeader title={t('importing.title')} subtitle={address} />}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('importing.finalised.title')}
          message={t('importing.finalised.message')}
          action={{
            label: t('importing.finalised.open'),
            onPress: () => navigation.popTo('ReportEditor', { reportId }),
          }}
        />
      </Screen>
    );
  }
  if (!reportImport?.proposal) {
    return <ImportProgress report={report} subtitle={address} reportImport={reportImport} />;
  }
  return (
    <ImportReview
      key={reportImport.id}
      report={report}
      reportImport={reportImport}
      initialProposal={reportImport.proposal}
    />
  );
}
