import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Card, Checkbox, IconButton, IconTile, Typography } from '@/components/ui';
import { useMediaByIds } from '@/features/media';
import { useLanguage, useWrite } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import { type MeterReading, updateRecord } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { isMeterComplete, listMeterIndexes } from '../../domain/meters';
import { LatestPhoto } from '../LatestPhoto';
import { meterIcons } from './meterIcons';
import { MeterSheet } from './MeterSheet';
import { MeterStatusChips } from './MeterStatusChips';
import { ReadingField } from './ReadingField';

type Props = {
  meter: MeterReading;
  isReadOnly: boolean;
  isHighlighted: boolean;
  canDelete: boolean;
};

export function MeterCard({ meter, isReadOnly, isHighlighted, canDelete }: Props) {
  const { t } = useTranslation();
  const labels = documentLabels[useLanguage()];
  const navigation = useRootNavigation();
  const write = useWrite();
  const photos = useMediaByIds(meter.mediaId ? [meter.mediaId] : []);
  const offPeakInput = useRef<TextInput>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isReadingRequested, setIsReadingRequested] = useState(false);
  const { status, tariff } = meter;
  const name = t(`reports.meterKind.${meter.kind}`);
  const subtitle = joinDetails(
    status === null && t('inspection.meters.toRead'),
    (status === 'none' || status === 'inaccessible') && labels.meterStatus[status],
  );
  const identification = joinDetails(meter.meterNumber, meter.location);

  const setHasOffPeak = (hasOffPeak: boolean) =>
    write((transaction) =>
      updateRecord(
        transaction,
        'meter_reading',
        meter.id,
        hasOffPeak ? { tariff: 'peak_off_peak' } : { tariff: 'base', offPeakValue: null },
      ),
    );

  return (
    <Card
      role="group"
      aria-label={name}
      borderTone={isHighlighted && !isMeterComplete(meter) ? 'accent' : 'neutral'}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1.5">
        <IconTile icon={meterIcons[meter.kind]} />
        <View className="flex-1 pl-1.5">
          <Typography variant="cardTitle">{name}</Typography>
          {subtitle !== '' && <Typography variant="metadata">{subtitle}</Typography>}
        </View>
        <LatestPhoto
          media={photos}
          label={t('inspection.photosOf', { name })}
          className="h-11 w-11"
        />
        {!isReadOnly && status !== 'none' && photos.length === 0 && (
          <IconButton
            icon="camera-outline"
            label={t('inspection.takePhotoOf', { name })}
            onPress={() =>
              navigation.navigate('Camera', { reportId: meter.reportId, meterId: meter.id })
            }
          />
        )}
        {!isReadOnly && (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('inspection.actionsFor', { name })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {identification !== '' && <Typography variant="metadata">{identification}</Typography>}
      {status === 'read' && (
        <View className="flex-row flex-wrap gap-2">
          {listMeterIndexes(meter).map((index) => (
            <ReadingField
              key={index.field}
              meter={meter}
              index={index}
              editable={!isReadOnly}
              {...(index.tariff === 'off_peak'
                ? { ref: offPeakInput }
                : {
                    autoFocus: isReadingRequested,
                    onSubmitEditing: () => offPeakInput.current?.focus(),
                  })}
            />
          ))}
        </View>
      )}
      {status === 'read' && meter.kind === 'electricity' && !isReadOnly && (
        <View className="-mb-2 -mt-1">
          <Checkbox
            label={t('inspection.meters.offPeakTariff')}
            isChecked={tariff === 'peak_off_peak'}
            onChange={setHasOffPeak}
          />
        </View>
      )}
      {status !== 'read' && !isReadOnly && (
        <MeterStatusChips isLabelHidden meter={meter} onRead={() => setIsReadingRequested(true)} />
      )}
      <MeterSheet
        isOpen={isSheetOpen && !isReadOnly}
        onClose={() => setIsSheetOpen(false)}
        meter={meter}
        canDelete={canDelete}
      />
    </Card>
  );
}
