import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetProps } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks';
import type { MeterReading } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { AutosavedTextField } from '@/components/autosave';

import { MeterStatusChips } from './MeterStatusChips';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { meter: MeterReading; canDelete: boolean };

export function MeterSheet({ meter, canDelete, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, kind, reportId } = meter;
  const name = t(`reports.meterKind.${kind}`);
  const hasDeliveryPoint = kind === 'electricity' || kind === 'gas';
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name}>
      <MeterStatusChips meter={meter} />
      <AutosavedTextField
        label={t('inspection.meters.number')}
        hint={hasDeliveryPoint ? t(`inspection.meters.numberHint.${kind}`) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        reference={{ entity: 'meter_reading', id, field: 'meterNumber' }}
        storedValue={meter.meterNumber}
      />
      <AutosavedTextField
        label={t('inspection.meters.location')}
        placeholder={t('inspection.meters.locationPlaceholder')}
        reference={{ entity: 'meter_reading', id, field: 'location' }}
        storedValue={meter.location}
      />
      {kind === 'heat' && (
        <AutosavedTextField
          isRequired
          label={t('inspection.meters.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          reference={{ entity: 'meter_reading', id, field: 'unit' }}
          storedValue={meter.unit}
        />
      )}
      {meter.mediaId !== null && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('inspection.meters.retakePhoto')}
          onPress={() => navigation.navigate('Camera', { reportId, meterId: id })}
        />
      )}
      {canDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('inspection.meters.delete')}
          onPress={() => deleteWithUndo('meter_reading', id, t('inspection.deleted', { name }))}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
