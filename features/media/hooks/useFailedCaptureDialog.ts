import { useTranslation } from 'react-i18next';

import { showDialog } from '@/components/ui';
import type { PendingCapture } from '@/services/database/schema/files';

import { useMediaServices } from './useMediaServices';

export function useFailedCaptureDialog() {
  const { t } = useTranslation();
  const { captures } = useMediaServices();
  return async (capture: PendingCapture) => {
    const choice = await showDialog({
      title: t('media.capture.failed'),
      message: t(`media.captureErrors.${capture.errorCode ?? 'unreadable'}`),
      choices: [
        { value: 'retry', label: t('common.retry') },
        { value: 'discard', label: t('media.capture.discard'), variant: 'danger' },
        { value: 'close', label: t('common.close'), variant: 'text' },
      ],
    });
    if (choice === 'retry') await captures.retry(capture.id);
    if (choice === 'discard') await captures.discard(capture);
  };
}
