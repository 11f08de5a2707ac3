import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui';
import { useWrite } from '@/hooks';
import { type MeterReading, meterReadings, updateRecord } from '@/services/database';

type Props = { meter: MeterReading; isLabelHidden?: boolean; onRead?: () => void };

export function MeterStatusChips({ meter, isLabelHidden, onRead }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  return (
    <ChoiceChips
      label={t('inspection.meters.status.label')}
      isLabelHidden={isLabelHidden}
      options={meterReadings.status.enumValues.map((value) => ({
        value,
        label: t(`inspection.meters.status.${value}`),
      }))}
      value={meter.status}
      onChange={(status) => {
        if (status === 'read') onRead?.();
        void write((transaction) =>
          updateRecord(transaction, 'meter_reading', meter.id, { status }),
        );
      }}
    />
  );
}
