import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, IconTile, ListRow, Typography } from '@/components/ui';
import { SessionExpiredBanner } from '@/features/auth';
import { UploadList, useReportMediaStatus } from '@/features/media';
import { type FinalisedDocument, ShareCopyButton } from '@/features/signing';
import { useIsOnline } from '@/features/sync';
import { CONNECTION_NEEDED } from '@/services/api';
import { useRootNavigation } from '@/services/navigation';
import { formatPrice } from '@/utils/format';

import { isBalanceLow } from '../domain/balance';
import { isFinalErrorCode } from '../domain/issuingErrors';
import { useBalance } from '../hooks/useBalance';
import { usePayment } from '../hooks/usePayment';
import { FactRow } from './FactRow';
import { IssueLayout } from './IssueLayout';

function OutcomeBanner({ outcome }: { outcome: string }) {
  const { t } = useTranslation();
  if (outcome === 'approved') return null;
  if (outcome === 'cancelled') {
    return (
      <Banner title={t('issuing.payment.cancelled')} message={t('issuing.payment.notCharged')} />
    );
  }
  const hasOwnMessage = isFinalErrorCode(outcome) || outcome === CONNECTION_NEEDED;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('issuing.payment.failed')}
      message={hasOwnMessage ? t(`issuing.errors.${outcome}`) : t('issuing.payment.notCharged')}
    />
  );
}

type Props = { document: FinalisedDocument; refusalCode: string | null };

export function PaymentView({ document, refusalCode }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { reportId, totals } = document.snapshot;
  const isOnline = useIsOnline();
  const { balance } = useBalance();
  const { pendingUploadCount } = useReportMediaStatus(reportId);
  const payment = usePayment(reportId, document.snapshotRecord);
  const outcome = refusalCode ?? payment.outcome;

  return (
    <IssueLayout
      reportId={reportId}
      footer={
        <Button
          icon="lock-closed"
          label={t(
            pendingUploadCount > 0 ? 'issuing.payment.payAfterUploads' : 'issuing.payment.pay',
          )}
          isLoading={payment.isPending}
          onPress={payment.startPayment}
        />
      }
    >
      <SessionExpiredBanner />
      {outcome && <OutcomeBanner outcome={outcome} />}
      {!isOnline && outcome !== CONNECTION_NEEDED && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.connectionNeeded')}
          message={t('issuing.payment.offline')}
        />
      )}
      <Card className="gap-2 p-4">
        <View className="items-center gap-1 border-b border-border pb-4 pt-1">
          <Typography variant="label" color="secondary">
            {t('issuing.payment.product')}
          </Typography>
          <Typography variant="display">
            {balance ? formatPrice(balance.priceCents) : '…'}
          </Typography>
          <Typography variant="metadata" className="text-center">
            {t('issuing.payment.chargedOnce')}
          </Typography>
        </View>
        <FactRow
          icon="document-text-outline"
          title={
            totals.mediaCount > 0
              ? t('issuing.payment.contentWithMedia', { count: totals.mediaCount })
              : t('issuing.payment.content')
          }
        />
        <FactRow icon="time-outline" title={t('issuing.payment.timestamp')} />
        <FactRow icon="archive-outline" title={t('issuing.payment.archive')} />
        <FactRow icon="mail-outline" title={t('issuing.payment.delivery')} />
      </Card>
      {balance && (
        <ListRow
          leading={
            <IconTile icon="wallet-outline" tone={isBalanceLow(balance) ? 'warning' : 'accent'} />
          }
          title={t('issuing.payment.balance', { balance: formatPrice(balance.balanceCents) })}
          subtitle={
            isBalanceLow(balance)
              ? t('issuing.payment.shortBy', {
                  amount: formatPrice(balance.priceCents - balance.balanceCents),
                })
              : t('issuing.payment.remaining', {
                  amount: formatPrice(balance.balanceCents - balance.priceCents),
                })
          }
          onPress={() => navigation.navigate('Balance')}
        />
      )}
      <UploadList reportId={reportId} />
      <ShareCopyButton document={document} />
    </IssueLayout>
  );
}
