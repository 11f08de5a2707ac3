import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { getRoomIcon } from '@/features/catalog';
import { MediaThumbnail } from '@/features/media';
import { listReportParties } from '@/features/parties';
import { useLiveQuery } from '@/hooks';
import { formatLongDate, joinDetails } from '@/utils/format';

import { readReportOverview } from '../data/reportOverview';
import type { ReportSummary } from '../data/reportSummaries';
import { useOpenReport } from '../hooks/useOpenReport';
import { ReportStatusBadge } from './ReportStatusBadge';
import { StepIndicator, stepsByStatus } from './StepIndicator';

const MAX_PHOTO_COUNT = 3;

/** The report that is selected on Home, on a wide layout. */
export function ReportOverview({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const overview = useLiveQuery(['reportOverview', report.id], async (queries) => ({
    ...(await readReportOverview(queries, report.id, MAX_PHOTO_COUNT)),
    parties: (await listReportParties(queries, report.id)).filter(({ contact }) => contact),
  }));
  const { parties = [], rooms = [], photos = [] } = overview ?? {};

  return (
    <Screen
      header={
        <ScreenHeader
          variant="pane"
          title={report.address}
          subtitle={joinDetails(
            t(`reports.type.${report.type}`),
            formatLongDate(report.inspectedAt),
            report.city,
          )}
          trailing={<ReportStatusBadge status={report.status} />}
        />
      }
      footer={
        <Button
          label={t(report.status === 'draft' ? 'reports.openDraft' : 'reports.open')}
          trailingIcon="arrow-forward"
          onPress={() => openReport(report)}
        />
      }
    >
      <StepIndicator currentStep={stepsByStatus[report.status]} />
      {!overview && <LoadingState />}
      {photos.length > 0 && (
        <View className="flex-row gap-2">
          {photos.map(({ photo }) => (
            <MediaThumbnail key={photo.id} media={photo} className="h-32 flex-1" />
          ))}
        </View>
      )}
      {rooms.length > 0 && (
        <SectionHeader title={t('reports.roomCount', { count: rooms.length })} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {rooms.map(({ id, name, roomType, unassessedCount }) => (
          <Card key={id} className="grow basis-[45%] flex-row items-center gap-2.5">
            <Icon name={getRoomIcon(roomType)} size={20} />
            <Typography variant="cardTitle" className="flex-1">
              {name}
            </Typography>
            {unassessedCount === 0 ? (
              <View accessible role="img" aria-label={t('inspection.editor.complete')}>
                <Icon name="checkmark-circle" size={20} color="success" />
              </View>
            ) : (
              <Typography variant="metadata">
                {t('inspection.editor.remaining', { count: unassessedCount })}
              </Typography>
            )}
          </Card>
        ))}
      </View>
      {parties.length > 0 && (
        <>
          <SectionHeader title={t('preparation.parties')} />
          <Card className="gap-2.5">
            {parties.map(({ party, contact }) => (
              <View key={party.id} className="flex-row items-center gap-3">
                <Typography variant="cardTitle" className="flex-1">
                  {contact?.fullName}
                </Typography>
                <Typography variant="metadata">{t(`reports.role.${party.role}`)}</Typography>
              </View>
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
