import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
