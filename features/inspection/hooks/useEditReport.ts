import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import { useRecord, useWrite } from '@/hooks';
import { findRecord, type Report, updateRecord } from '@/services/database';

export function canReopenReport(report: Report): boolean {
  return report.status === 'ready' || report.status === 'signed';
}

/** Returns a function that confirms, clears the signatures and resolves with true for a draft. */
export function useEditReport(reportId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  const report = useRecord('report', reportId);

  return async () => {
    if (!report || !canReopenReport(report)) return report?.status === 'draft';
    const isConfirmed = await confirmAction({
      title: t('inspection.reopen.title'),
      message: t('inspection.reopen.message'),
      confirmLabel: t('inspection.reopen.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const result = await write(async (transaction) => {
      const currentReport = await findRecord(transaction, 'report', reportId);
      if (!currentReport || !canReopenReport(currentReport)) return false;
      await updateRecord(transaction, 'report', reportId, { status: 'draft', snapshotId: null });
      return true;
    });
    return result.isSaved && result.value;
  };
}
