import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  CardList,
  MenuSheet,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import type { MeterKind } from '@/features/reports';
import { useWrite } from '@/hooks';
import { meterReadings } from '@/services/database';

import { addMeter } from '../../data/meterEdits';
import { canDeleteMeter, countMeters, findAbsentMeterKinds } from '../../domain/meters';
import { useMeters } from '../../hooks/useReportProgress';
import { useScrollToCard } from '../../hooks/useScrollToCard';
import { ContinueButton } from '../step/ContinueButton';
import { FinalisedBanner } from '../step/FinalisedBanner';
import type { StepViewProps } from '../step/types';
import { MeterCard } from './MeterCard';
import { meterIcons } from './meterIcons';

type Props = StepViewProps & { meterId?: string };

export function MetersView({ report, meterId, variant, onOpenStep }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const meters = useMeters(report.id);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const [addedMeterId, setAddedMeterId] = useState<string>();
  const highlightedMeterId = addedMeterId ?? meterId;
  const scrollProps = useScrollToCard(meters ?? [], highlightedMeterId);
  if (!meters) return <MissingRecordScreen record={undefined} />;
  const isReadOnly = report.status !== 'draft';

  async function addMeterOfKind(kind: MeterKind): Promise<void> {
    const result = await write((transaction) => addMeter(transaction, report.id, kind));
    if (result.isSaved) setAddedMeterId(result.value);
  }

  const addActions = (
    <View className="gap-3 pt-3">
      {findAbsentMeterKinds(meters).map((kind) => (
        <Banner
          key={kind}
          tone="warning"
          icon={meterIcons[kind]}
          message={t('inspection.meters.required')}
          action={{
            label: t('inspection.addNamed', { name: t(`reports.meterKind.${kind}`) }),
            onPress: () => addMeterOfKind(kind),
          }}
        />
      ))}
      <Button
        variant="text"
        icon="add"
        className="-ml-3 self-start"
        label={t('inspection.meters.add')}
        onPress={() => setIsAddMenuOpen(true)}
      />
    </View>
  );

  return (
    <Screen
      width="form"
      isScrollable={false}
      header={
        <>
          <ScreenHeader
            variant={variant}
            title={t('inspection.steps.meters')}
            subtitle={t('inspection.meters.progress', countMeters(meters))}
          />
          <FinalisedBanner report={report} />
        </>
      }
      footer={
        <ContinueButton report={report} currentStep={{ type: 'meters' }} onOpenStep={onOpenStep} />
      }
    >
      <CardList
        {...scrollProps}
        data={meters}
        renderItem={({ item: meter }) => (
          // The key keeps a recycled cell from carrying typed text to another meter.
          <MeterCard
            key={meter.id}
            meter={meter}
            isReadOnly={isReadOnly}
            isHighlighted={meter.id === highlightedMeterId}
            canDelete={canDeleteMeter(meter, meters)}
          />
        )}
        ListFooterComponent={isReadOnly ? null : addActions}
      />
      <MenuSheet
        isOpen={isAddMenuOpen && !isReadOnly}
        onClose={() => setIsAddMenuOpen(false)}
        title={t('inspection.meters.add')}
        actions={meterReadings.kind.enumValues.map((kind) => ({
          label: t(`reports.meterKind.${kind}`),
          icon: meterIcons[kind],
          onPress: () => addMeterOfKind(kind),
        }))}
      />
    </Screen>
  );
}
