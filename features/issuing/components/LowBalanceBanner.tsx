import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';
import { formatPrice } from '@/utils/format';

import { isBalanceLow } from '../domain/balance';
import { useBalance } from '../hooks/useBalance';

/** Renders nothing unless the last known balance is under the price of one report. */
export function LowBalanceBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { balance } = useBalance();
  if (!balance || !isBalanceLow(balance)) return null;
  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      title={t('issuing.low.title', { balance: formatPrice(balance.balanceCents) })}
      message={t('issuing.low.message', { price: formatPrice(balance.priceCents) })}
      action={{ label: t('issuing.low.action'), onPress: () => navigation.navigate('Balance') }}
    />
  );
}
