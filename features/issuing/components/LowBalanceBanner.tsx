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
  const price = formatPrice(balance.priceCents);
  const action = { label: t('issuing.low.action'), onPress: () => navigation.navigate('Balance') };
  // A team that has never had funds has done nothing wrong, so it gets the price and no warning.
  if (balance.entries.length === 0) {
    return (
      <Banner
        icon="wallet-outline"
        title={t('issuing.welcome.title')}
        message={t('issuing.welcome.message', { price })}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      title={t('issuing.low.title', { balance: formatPrice(balance.balanceCents) })}
      message={t('issuing.low.message', { price })}
      action={action}
    />
  );
}
