import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PrimaryGradient, ProgressBar, Touchable, Typography } from '@/components/ui';
import { MediaThumbnail, useFileUri } from '@/features/media';
import { joinDetails } from '@/utils/format';

import type { ReportToResume } from '../data/reportSummaries';
import { useOpenReport } from '../hooks/useOpenReport';
import { reportTypeIcons } from './ReportRow';

export function ResumeCard({ report }: { report: ReportToResume }) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const thumbnail = useFileUri(report.photo?.thumbnailFileId);
  const progress = t('reports.home.roomProgress', {
    count: report.completeRoomCount,
    total: report.roomCount,
  });
  return (
    <Touchable
      aria-label={t('reports.home.resume', { address: report.address })}
      onPress={() => openReport(report)}
      className="gap-3 overflow-hidden rounded-[20px] bg-primary p-4"
    >
      <PrimaryGradient />
      <View className="flex-row items-center gap-3">
        <View
          aria-busy={Boolean(report.photo?.thumbnailFileId) && !thumbnail.uri && !thumbnail.isError}
          className="h-14 w-14 items-center justify-center overflow-hidden rounded-tile bg-white/15"
        >
          {report.photo && thumbnail.uri ? (
            <MediaThumbnail media={report.photo} className="h-14 w-14" />
          ) : (
            <Icon name={reportTypeIcons[report.type]} size={28} color="onPrimary" />
          )}
        </View>
        <View className="flex-1">
          <Typography variant="label" color="onPrimary">
            {joinDetails(t('reports.home.inProgress'), t(`reports.type.${report.type}`))}
          </Typography>
          <Typography variant="section" role="none" color="onPrimary" numberOfLines={2}>
            {report.address}
          </Typography>
          <Typography variant="metadata" color="onPrimary">
            {joinDetails(report.city, report.roomCount > 0 && progress)}
          </Typography>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary">
          <Icon name="arrow-forward" color="primary" />
        </View>
      </View>
      <ProgressBar
        isOnPrimary
        label={progress}
        fraction={report.completeRoomCount / report.roomCount}
      />
    </Touchable>
  );
}
