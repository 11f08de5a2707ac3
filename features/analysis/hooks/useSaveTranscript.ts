import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useWrite } from '@/hooks';
import type { Transaction } from '@/services/database';
import type { AnalysisRequest } from '@/services/database/schema/analysis';

import { deleteRequests, findRequest } from '../data/requests';
import { saveAsDescription, saveAsRemark } from '../data/transcripts';

/** Each function tells the user the outcome, and resolves to whether the text was saved. */
export function useSaveTranscript() {
  const { t } = useTranslation();
  const write = useWrite();

  async function saveText(edit: (transaction: Transaction) => Promise<boolean>, message: string) {
    const result = await write(edit);
    if (!result.isSaved) return false;
    showToast(result.value ? { message } : { message: t('analysis.tooLong'), tone: 'danger' });
    return result.value;
  }

  return {
    saveRemark: (roomId: string, text: string) =>
      saveText((transaction) => saveAsRemark(transaction, roomId, text), t('analysis.remarkSaved')),
    saveDescription: (itemId: string, text: string) =>
      saveText(
        (transaction) => saveAsDescription(transaction, itemId, text),
        t('analysis.descriptionSaved'),
      ),
    /** The remark replaces the request. */
    saveRequestAsRemark: ({ id, roomId, transcript }: AnalysisRequest) =>
      saveText(async (transaction) => {
        const isAlreadySaved = !(await findRequest(transaction, id));
        if (isAlreadySaved) return true;
        const isSaved = await saveAsRemark(transaction, roomId, transcript);
        if (isSaved) await deleteRequests(transaction, [id]);
        return isSaved;
      }, t('analysis.remarkSaved')),
  };
}
