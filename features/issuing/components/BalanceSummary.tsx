import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  PrimaryGradient,
  SectionHeader,
  showToast,
  Typography,
} from '@/components/ui';
import { formatPrice } from '@/utils/format';

import { type Balance, countAffordableReports } from '../domain/balance';

/** The amount, what it pays for, and how to add funds. */
export function BalanceSummary({ balance }: { balance: Balance }) {
  const { t } = useTranslation();
  const price = formatPrice(balance.priceCents);
  const count = countAffordableReports(balance);
  const coverage =
    count === 0
      ? t('issuing.balance.coversNone', { price })
      : t('issuing.balance.covers', { count, price });

  async function copyInstructions() {
    const referenceLine = t('issuing.balance.referenceLine', {
      reference: balance.paymentReference,
    });
    await setStringAsync(`${balance.paymentInstructions}\n${referenceLine}`);
    showToast({ message: t('issuing.balance.copied'), tone: 'success' });
  }

  return (
    <>
      <View className="gap-1 overflow-hidden rounded-sheet bg-primary p-5">
        <PrimaryGradient />
        <Typography variant="label" color="onPrimary">
          {t('issuing.balance.available')}
        </Typography>
        <Typography variant="display" color="onPrimary">
          {formatPrice(balance.balanceCents)}
        </Typography>
        <Typography color="onPrimary">
          {count === Infinity ? t('issuing.balance.free') : coverage}
        </Typography>
      </View>
      <SectionHeader title={t('issuing.low.action')} />
      <Card className="gap-3 p-4">
        <Typography selectable>{balance.paymentInstructions}</Typography>
        <View className="rounded-input bg-tint p-3">
          <Typography variant="metadata">{t('issuing.balance.reference')}</Typography>
          <Typography variant="cardTitle" selectable>
            {balance.paymentReference}
          </Typography>
        </View>
        <Button
          variant="outline"
          isCompact
          icon="copy-outline"
          label={t('issuing.balance.copy')}
          onPress={copyInstructions}
        />
      </Card>
    </>
  );
}
