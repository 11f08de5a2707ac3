import type { Language } from '@/config/i18n';
import { getConsumption, listMeterIndexes } from '@/features/inspection';
import type { MeterReading } from '@/services/database';
import { formatNumber } from '@/utils/format';

import type { MediaLayout } from './buildMedia';
import { getDocumentLabels, type SnapshotMeter } from './snapshot';

function buildIndexes(meter: MeterReading, language: Language): SnapshotMeter['indexes'] {
  const labels = getDocumentLabels(language);
  const formatReading = (value: number | null) =>
    value === null ? '' : `${formatNumber(value, language)}\u00a0${meter.unit}`.trim();
  const indexes = listMeterIndexes(meter);
  if (meter.status === 'none' || meter.status === 'inaccessible') {
    return [
      {
        tariffText: '',
        valueText: labels.meterStatus[meter.status],
        previousValueText: indexes
          .map((index) => formatReading(index.previousValue))
          .filter(Boolean)
          .join(' / '),
        consumptionText: '',
      },
    ];
  }
  return indexes.map(({ tariff, value, previousValue }) => {
    const consumption = getConsumption(value, previousValue);
    return {
      tariffText: tariff === 'base' ? '' : labels.tariff[tariff],
      valueText: formatReading(value) || labels.value.notEntered,
      previousValueText: formatReading(previousValue),
      // A lower reading means that the meter was replaced, so the consumption is unknown.
      consumptionText: consumption !== null && consumption >= 0 ? formatReading(consumption) : '',
    };
  });
}

export function buildMeter(
  meter: MeterReading,
  language: Language,
  layout: MediaLayout,
): SnapshotMeter {
  const isRead = meter.status === 'read';
  const mediaNumbersText = layout.formatNumbers([meter.mediaId]);
  return {
    id: meter.id,
    kind: meter.kind,
    kindText: getDocumentLabels(language).meterKind[meter.kind],
    status: meter.status,
    tariff: meter.tariff,
    value: isRead ? meter.value : null,
    offPeakValue: isRead && meter.tariff === 'peak_off_peak' ? meter.offPeakValue : null,
    previousValue: meter.previousValue,
    previousOffPeakValue: meter.previousOffPeakValue,
    unit: meter.unit,
    meterNumber: meter.meterNumber,
    location: meter.location,
    mediaId: mediaNumbersText ? meter.mediaId : null,
    mediaNumbersText,
    indexes: buildIndexes(meter, language),
  };
}
