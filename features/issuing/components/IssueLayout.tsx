import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader } from '@/components/ui';
import { StepIndicator, useReportHeading } from '@/features/reports';
import { useRootNavigation } from '@/services/navigation';

type Props = { reportId: string; footer?: ReactNode; children: ReactNode };

export function IssueLayout({ reportId, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { report, title, subtitle } = useReportHeading(reportId);
  const openReport = () => navigation.navigate('ReportEditor', { reportId }, { pop: true });
  return (
    <Screen
      width="form"
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            trailing={
              <IconButton
                icon="list-outline"
                label={t('issuing.openReport')}
                onPress={openReport}
              />
            }
          />
          <StepIndicator currentStep={report?.status === 'issued' ? 'complete' : 'issue'} />
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
