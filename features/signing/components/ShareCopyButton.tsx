import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { sharePlaintextCopy } from '@/services/storage';

import { buildDocumentFileName } from '../domain/fileName';
import { renderPlainTextCopy, type ReportDocument } from '../domain/renderDocument';

// Without it, some readers decode accented letters as Latin-1.
const BYTE_ORDER_MARK = '\ufeff';

/** Shares the free plain-text copy, with no connection needed. */
export function ShareCopyButton({ document }: { document: ReportDocument }) {
  const { t } = useTranslation();
  const sharing = useMutation({
    mutationFn: () => {
      const bytes = new TextEncoder().encode(BYTE_ORDER_MARK + renderPlainTextCopy(document));
      return sharePlaintextCopy(
        { chunkCount: 1, readChunk: async () => bytes },
        { fileName: buildDocumentFileName(document.snapshot, 'txt'), mimeType: 'text/plain' },
      );
    },
    onError: () => showToast({ message: t('signing.summary.shareFailed'), tone: 'danger' }),
  });
  return (
    <Button
      variant="outline"
      icon="share-outline"
      label={t('signing.summary.shareCopy')}
      isLoading={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
