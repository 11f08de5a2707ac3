import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  showToast,
  SplitView,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import { canReopenReport, useEditReport } from '@/features/inspection';
import { UploadList, useReportMediaStatus } from '@/features/media';
import { StepIndicator } from '@/features/reports';
import { useIsWideLayout, useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { CoverPreview } from '../components/CoverPreview';
import { DocumentView } from '../components/DocumentView';
import { DraftChecks } from '../components/DraftChecks';
import { PrintButton } from '../components/PrintButton';
import { finaliseDraft } from '../data/finaliseDraft';
import { useReportDocument } from '../hooks/useReportDocument';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const isWide = useIsWideLayout();
  const document = useReportDocument(reportId);
  const report = useRecord('report', reportId);
  const { processingCount } = useReportMediaStatus(reportId);
  const editReport = useEditReport(reportId);

  const finalising = useMutation({
    mutationFn: () => finaliseDraft(database, reportId),
    onSuccess: (result) => {
      if (result.outcome === 'finalised') return navigation.replace('Sign', { reportId });
      if (result.outcome === 'processing') {
        return showToast({
          message: t('signing.review.processing', { count: result.captureCount }),
        });
      }
      const message =
        result.outcome === 'incomplete'
          ? t('signing.review.blocked', { count: result.issueCount })
          : t('signing.review.tooLarge');
      showToast({ message, tone: 'danger' });
    },
    onError: () => showToast({ message: t('common.saveFailed'), tone: 'danger' }),
  });

  if (!document) return <MissingRecordScreen record={document} />;
  const isDraft = document.snapshotRecord === null;
  const nextRoute = report?.status === 'ready' ? 'Sign' : 'Issue';
  const isEditable = report && canReopenReport(report);

  const footer = isDraft ? (
    <Button
      label={
        processingCount > 0
          ? t('signing.review.processing', { count: processingCount })
          : t('signing.review.finalise')
      }
      trailingIcon={processingCount > 0 ? undefined : 'arrow-forward'}
      isLoading={finalising.isPending || processingCount > 0}
      onPress={finalising.mutate}
    />
  ) : (
    <Button
      label={t(`signing.review.continueTo.${nextRoute}`)}
      trailingIcon="arrow-forward"
      onPress={() => navigation.replace(nextRoute, { reportId })}
    />
  );

  const header = (
    <>
      <ScreenHeader
        title={t('signing.review.title')}
        subtitle={document.snapshot.property.addressLine1}
        trailing={<PrintButton document={document} />}
      />
      <StepIndicator currentStep="review" />
    </>
  );

  return (
    <SplitView
      list={
        <Screen header={header} footer={footer}>
          {isDraft && processingCount > 0 && <UploadList reportId={reportId} />}
          {isDraft ? (
            <DraftChecks
              snapshot={document.snapshot}
              wasFinaliseBlocked={finalising.data?.outcome === 'incomplete'}
            />
          ) : (
            <Banner
              icon="lock-closed-outline"
              message={t('signing.review.locked')}
              action={isEditable ? { label: t('common.edit'), onPress: editReport } : undefined}
            />
          )}
          {!isWide && (
            <CoverPreview
              document={document}
              onPress={() => navigation.navigate('Document', { reportId })}
            />
          )}
        </Screen>
      }
      detail={
        <Screen isScrollable={false} width="full">
          <DocumentView document={document} />
        </Screen>
      }
    />
  );
}
