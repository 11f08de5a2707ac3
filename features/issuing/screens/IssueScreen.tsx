import { useTranslation } from 'react-i18next';

import { EmptyState, MissingRecordScreen } from '@/components/ui';
import { isFinalised, useReportDocument } from '@/features/signing';
import { isPaidStatus } from '@/features/sync';
import { useLiveQuery, useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { IssuedView } from '../components/IssuedView';
import { IssueLayout } from '../components/IssueLayout';
import { PaymentView } from '../components/PaymentView';
import { ProgressView } from '../components/ProgressView';
import { findIssuedDocument } from '../data/issuedPdf';
import { findIssueRequest } from '../data/issueRequests';

export function IssueScreen({ route, navigation }: ScreenProps<'Issue'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const report = useRecord('report', reportId);
  const document = useReportDocument(reportId);
  const issuing = useLiveQuery(['issuing', reportId], async (queries) => ({
    request: await findIssueRequest(queries, reportId),
    issuedDocument: await findIssuedDocument(queries, reportId),
  }));

  if (!issuing) return <MissingRecordScreen record={undefined} />;
  const { request, issuedDocument } = issuing;
  if (issuedDocument) return <IssuedView document={issuedDocument} />;
  if (!report) return <MissingRecordScreen record={report} />;
  if (!document) return <MissingRecordScreen record={document} />;

  const isPaid = isPaidStatus(report.status);
  if (isPaid || request?.errorCode === null)
    return <ProgressView reportId={reportId} isPaid={isPaid} />;
  if (report.status === 'signed' && isFinalised(document)) {
    return <PaymentView document={document} refusalCode={request?.errorCode ?? null} />;
  }
  return (
    <IssueLayout reportId={reportId}>
      <EmptyState
        icon="create-outline"
        title={t('issuing.unsigned.title')}
        message={t('issuing.unsigned.message')}
        action={{
          label: t('common.continue'),
          onPress: () => navigation.replace('Review', { reportId }),
        }}
      />
    </IssueLayout>
  );
}
