import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  CardList,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { formatDateTime } from '@/utils/format';

import { BalanceSummary } from '../components/BalanceSummary';
import { LedgerRow } from '../components/LedgerRow';
import { useBalance } from '../hooks/useBalance';

export function BalanceScreen() {
  const { t } = useTranslation();
  const { balance, fetchedAt, hasRefreshFailed, refresh } = useBalance();
  const header = (
    <ScreenHeader
      title={t('issuing.balance.title')}
      trailing={
        <IconButton icon="refresh" label={t('issuing.balance.refresh')} onPress={refresh} />
      }
    />
  );

  if (!balance || !fetchedAt) {
    return (
      <Screen width="form" header={header}>
        {hasRefreshFailed ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('common.connectionNeeded')}
            message={t('issuing.balance.unknown')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: refresh }}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <Screen width="form" header={header} isScrollable={false}>
      <CardList
        data={balance.entries}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {hasRefreshFailed && (
              <Banner
                icon="cloud-offline-outline"
                message={t('issuing.balance.stale', { date: formatDateTime(fetchedAt) })}
              />
            )}
            <BalanceSummary balance={balance} />
            <SectionHeader title={t('issuing.balance.history')} />
          </View>
        }
        ListEmptyComponent={
          <Typography color="secondary">{t('issuing.balance.noHistory')}</Typography>
        }
      />
    </Screen>
  );
}
