import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Typography } from '@/components/ui';
import { useReportHeading } from '@/features/reports';
import { useRootNavigation } from '@/services/navigation';
import { formatPrice, formatShortDate, joinDetails } from '@/utils/format';

import type { LedgerEntry } from '../domain/balance';

const kindIcons = {
  opening: 'gift-outline',
  credit: 'arrow-down',
  charge: 'document-text-outline',
  refund: 'arrow-undo-outline',
} as const;

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { report, title: address } = useReportHeading(entry.reportId ?? '');
  const isCredit = entry.amountCents > 0;
  return (
    <ListRow
      leading={<IconTile icon={kindIcons[entry.kind]} tone={isCredit ? 'success' : 'accent'} />}
      title={t(`issuing.balance.kinds.${entry.kind}`)}
      subtitle={joinDetails(formatShortDate(entry.createdAt), address || entry.note)}
      trailing={
        <Typography variant="cardTitle" color={isCredit ? 'success' : 'content'}>
          {(isCredit ? '+' : '−') + formatPrice(Math.abs(entry.amountCents))}
        </Typography>
      }
      onPress={report ? () => navigation.navigate('Issue', { reportId: report.id }) : undefined}
    />
  );
}
