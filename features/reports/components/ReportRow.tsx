import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, MenuSheet, Typography } from '@/components/ui';
import { useDeleteWithUndo, usePermissions } from '@/hooks';
import { formatShortDate, joinDetails } from '@/utils/format';

import type { ReportSummary } from '../data/reportSummaries';
import { useOpenReport } from '../hooks/useOpenReport';
import { ReportStatusBadge } from './ReportStatusBadge';

export const reportTypeIcons = { move_in: 'log-in-outline', move_out: 'log-out-outline' } as const;

type Props = {
  report: ReportSummary;
  isSelected?: boolean;
  /** Replaces opening the report. */
  onPress?: () => void;
};

export function ReportRow({ report, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const deleteWithUndo = useDeleteWithUndo();
  const { canDelete } = usePermissions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const details = joinDetails(
    t(`reports.type.${report.type}`),
    formatShortDate(report.inspectedAt),
  );

  return (
    <>
      <ListRow
        icon={reportTypeIcons[report.type]}
        title={report.address}
        subtitle={report.tenantNames ?? report.city}
        isSelected={isSelected}
        onPress={onPress ?? (() => openReport(report))}
        actions={
          report.status === 'draft' &&
          canDelete(report) && (
            <IconButton
              variant="plain"
              icon="ellipsis-vertical"
              label={t('reports.draftActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      >
        <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ReportStatusBadge status={report.status} />
          <Typography variant="metadata" className="shrink">
            {details}
          </Typography>
        </View>
      </ListRow>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={report.address}
        subtitle={details}
        actions={[
          {
            label: t('reports.openDraft'),
            icon: 'arrow-forward',
            onPress: () => openReport(report),
          },
          {
            label: t('reports.deleteDraft'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deleteWithUndo('report', report.id, t('reports.draftDeleted')),
          },
        ]}
      />
    </>
  );
}
