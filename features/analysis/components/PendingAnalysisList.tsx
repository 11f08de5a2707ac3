import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ListRow, SectionHeader, Typography } from '@/components/ui';
import { joinDetails } from '@/utils/format';

import { type PendingAnalysis, usePendingAnalyses } from '../hooks/usePendingAnalyses';
import { useSaveTranscript } from '../hooks/useSaveTranscript';

type Props = { reportId: string; onOpenRoom: (roomId: string) => void };

/** Lists, at Review, what the report will not contain unless the inspector acts. */
export function PendingAnalysisList({ reportId, onOpenRoom }: Props) {
  const { t } = useTranslation();
  const { saveRequestAsRemark } = useSaveTranscript();
  const analyses = usePendingAnalyses(reportId);
  if (!analyses?.length) return null;

  function describeAnalysis({ proposalCount, waitingCount, failedCount }: PendingAnalysis) {
    return joinDetails(
      proposalCount > 0 && t('analysis.proposalsToReview', { count: proposalCount }),
      waitingCount > 0 && t('analysis.review.waiting', { count: waitingCount }),
      failedCount > 0 && t('analysis.review.failed', { count: failedCount }),
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('analysis.review.title')} />
      <Typography variant="metadata">{t('analysis.review.hint')}</Typography>
      {analyses.map((analysis) => (
        <Fragment key={analysis.roomId}>
          <ListRow
            icon="sparkles-outline"
            title={analysis.roomName}
            subtitle={describeAnalysis(analysis)}
            onPress={() => onOpenRoom(analysis.roomId)}
          />
          {analysis.unsavedDictations.map((request) => (
            <Card key={request.id} className="ml-4 items-start gap-2">
              <Typography>{request.transcript}</Typography>
              <Button
                variant="outline"
                isCompact
                label={t('analysis.saveAsRemark')}
                onPress={() => saveRequestAsRemark(request)}
              />
            </Card>
          ))}
        </Fragment>
      ))}
    </View>
  );
}
