import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '@/components/ui';
import { useWorkspace } from '@/context';

import { buildPreviewHtml } from '../data/buildPreviewHtml';
import { printHtml } from '../data/printHtml';
import type { ReportDocument } from '../domain/renderDocument';

/** Prints the document without signatures: the signed PDF is the issued one. */
export function PrintButton({ document }: { document: ReportDocument }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const printing = useMutation({
    mutationFn: async () => {
      const { html } = await buildPreviewHtml(workspace, { ...document, signatures: [] }, 'whole');
      await printHtml(html);
    },
    onError: () => showToast({ message: t('signing.review.printFailed'), tone: 'danger' }),
  });
  return (
    <IconButton
      icon="print-outline"
      label={t('signing.review.print')}
      isDisabled={printing.isPending}
      onPress={printing.mutate}
    />
  );
}
