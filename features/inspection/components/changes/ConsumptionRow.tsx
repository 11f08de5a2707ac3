import { sum } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Typography } from '@/components/ui';
import { useLanguage } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import type { MeterReading } from '@/services/database';
import { formatEditableNumber } from '@/utils/format';

import { getConsumption } from '../../domain/comparison';
import { listMeterIndexes } from '../../domain/meters';
import { meterIcons } from '../meters/meterIcons';

export function ConsumptionRow({ meter, onPress }: { meter: MeterReading; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const rowProps = {
    icon: meterIcons[meter.kind],
    title: t(`reports.meterKind.${meter.kind}`),
    onPress,
  };
  if (meter.status !== 'read') {
    const subtitle = meter.status
      ? documentLabels[language].meterStatus[meter.status]
      : t('inspection.meters.toRead');
    return <ListRow {...rowProps} subtitle={subtitle} />;
  }

  const indexes = listMeterIndexes(meter);
  const formatIndex = (value: number | null) => formatEditableNumber(value, language) || '?';
  const subtitle = indexes
    .map(({ previousValue, value }) => `${formatIndex(previousValue)} → ${formatIndex(value)}`)
    .join('\n');
  const consumptions = indexes.map((index) => getConsumption(index.value, index.previousValue));
  if (!consumptions.every((consumption) => consumption !== null)) {
    return <ListRow {...rowProps} subtitle={subtitle} />;
  }

  const trailing = consumptions.some((consumption) => consumption < 0) ? (
    <Badge tone="warning" label={t('inspection.changes.lowerReading')} />
  ) : (
    <Typography variant="cardTitle">{`${formatIndex(sum(consumptions))} ${meter.unit}`}</Typography>
  );
  return <ListRow {...rowProps} subtitle={subtitle} trailing={trailing} />;
}
