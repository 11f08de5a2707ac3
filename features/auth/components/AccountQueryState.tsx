import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { CONNECTION_NEEDED, getErrorCode } from '@/services/api';

import { describeError } from '../data/describeError';
import { SessionExpiredBanner } from './SessionExpiredBanner';

/** Stands in for account data that is loading or unavailable. */
export function AccountQueryState({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  const code = getErrorCode(query.error);
  if (code === 'invalid_token') return <SessionExpiredBanner />;
  if (code !== CONNECTION_NEEDED) {
    return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.connectionNeeded')}
      message={t('auth.offline')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}
