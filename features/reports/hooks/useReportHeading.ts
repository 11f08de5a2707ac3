import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks';
import { formatShortDate, joinDetails } from '@/utils/format';

/** The report, its property, and the two lines that head its screens. */
export function useReportHeading(reportId: string) {
  const { t } = useTranslation();
  const report = useRecord('report', reportId);
  const property = useRecord('property', report?.propertyId);
  return {
    report,
    property,
    title: property?.addressLine1 ?? '',
    subtitle: report
      ? joinDetails(t(`reports.type.${report.type}`), formatShortDate(report.inspectedAt))
      : '',
  };
}
