import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, IconTile, Typography } from '@/components/ui';
import { SessionExpiredBanner } from '@/features/auth';
import { UploadList, useReportMediaStatus } from '@/features/media';
import { useIsOnline } from '@/features/sync';
import { useWrite } from '@/hooks';

import { deleteIssueRequest } from '../data/issueRequests';
import { FactRow } from './FactRow';
import { IssueLayout } from './IssueLayout';

const stages = ['uploading', 'paying', 'building'] as const;

export function ProgressView({ reportId, isPaid }: { reportId: string; isPaid: boolean }) {
  const { t } = useTranslation();
  const write = useWrite();
  const isOnline = useIsOnline();
  const { pendingUploadCount } = useReportMediaStatus(reportId);
  const unpaidStage = pendingUploadCount > 0 ? 'uploading' : 'paying';
  const currentStage = isPaid ? 'building' : unpaidStage;
  const currentIndex = stages.indexOf(currentStage);
  return (
    <IssueLayout
      reportId={reportId}
      footer={
        !isPaid && (
          <Button
            variant="outline"
            label={t('issuing.progress.cancel')}
            onPress={() => write((transaction) => deleteIssueRequest(transaction, reportId))}
          />
        )
      }
    >
      <SessionExpiredBanner />
      <View aria-live="polite" className="items-center gap-2 py-4">
        <IconTile isLarge icon={currentStage === 'uploading' ? 'cloud-upload' : 'document-text'} />
        <Typography variant="screenTitle" className="pt-1 text-center">
          {t(`issuing.progress.${currentStage}.title`)}
        </Typography>
        <Typography color="secondary" className="text-center">
          {t(`issuing.progress.${currentStage}.message`)}
        </Typography>
      </View>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('issuing.progress.offline')} />}
      <Card className="gap-2 p-4">
        {stages.map((stage, index) => (
          <FactRow
            key={stage}
            title={t(`issuing.progress.${stage}.stage`)}
            isBusy={index === currentIndex}
            icon={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
            tone={index <= currentIndex ? 'success' : 'neutral'}
          />
        ))}
      </Card>
      <UploadList reportId={reportId} />
    </IssueLayout>
  );
}
