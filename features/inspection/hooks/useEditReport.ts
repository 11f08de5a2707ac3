import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import { useWorkspace } from '@/context';
import { listSignatures, reopenReport } from '@/features/sync';
import { useWrite } from '@/hooks';
import { findRecord, type Report } from '@/services/database';

export function canReopenReport(report: Report): boolean {
  return report.status === 'ready' || report.status === 'signed';
}

/** Returns a function that confirms, clears the signatures and resolves with true for a draft. */
export function useEditReport(reportId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const write = useWrite();

  return async () => {
    const report = await database.read((queries) => findRecord(queries, 'report', reportId));
    if (!report || !canReopenReport(report)) return report?.status === 'draft';
    // Only the signatures that the confirmation names are cleared.
    const signatures = await database.read((queries) => listSignatures(queries, report.snapshotId));
    const names = signatures.map((signature) => signature.signerName).join(', ');
    const hasSignatures = signatures.length > 0;
    const isConfirmed = await confirmAction({
      title: t('inspection.reopen.title'),
      message: hasSignatures
        ? t('inspection.reopen.message', { names })
        : t('inspection.reopen.unsignedMessage'),
      confirmLabel: t(`inspection.reopen.${hasSignatures ? 'confirm' : 'unsignedConfirm'}`),
      isDestructive: hasSignatures,
    });
    if (!isConfirmed) return false;
    const signatureIds = signatures.map((signature) => signature.id);
    const result = await write(async (transaction) => {
      const storedReport = await findRecord(transaction, 'report', reportId);
      const isUnchanged =
        storedReport?.snapshotId === report.snapshotId && canReopenReport(storedReport);
      if (isUnchanged) await reopenReport(transaction, reportId, signatureIds);
      return isUnchanged;
    });
    return result.isSaved && result.value;
  };
}
