import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, RadioCard } from '@/components/ui';
import type { RoomOutline } from '@/features/reports';
import { TemplatePickerSheet } from '@/features/templates';
import { formatLongDate, joinDetails } from '@/utils/format';

import type { PreviousReport } from '../data/propertyHistory';
import type { ReportSource } from '../hooks/useReportPlan';

type Props = {
  source: ReportSource;
  rooms: RoomOutline[];
  previous: PreviousReport | null;
  onChange: (changes: { source: ReportSource } | { rooms: RoomOutline[] }) => void;
};

export function SourceChoices({ source, rooms, previous, onChange }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getRadioProps = (value: ReportSource) => ({
    isChecked: source === value,
    onPress: () => onChange({ source: value }),
  });
  return (
    <View role="radiogroup" aria-label={t('preparation.source.title')} className="gap-3">
      {previous && (
        <RadioCard
          icon="git-compare-outline"
          title={t(`preparation.source.${previous.report.type}`, {
            date: formatLongDate(previous.snapshot.inspectedAt),
          })}
          subtitle={joinDetails(
            t('reports.roomCount', { count: previous.snapshot.totals.roomCount }),
            t('preparation.source.prefilledItems', { count: previous.snapshot.totals.itemCount }),
          )}
          {...getRadioProps('previous')}
        />
      )}
      <RadioCard
        icon="albums-outline"
        title={t('preparation.source.templates')}
        subtitle={t('preparation.source.templatesHint', { count: rooms.length })}
        {...getRadioProps('templates')}
      />
      {source === 'templates' && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {rooms.map(({ name }, index) => (
            <Chip
              key={index}
              role="button"
              icon="close"
              label={name}
              accessibilityLabel={t('preparation.remove', { name })}
              onPress={() => onChange({ rooms: rooms.filter((_, other) => other !== index) })}
            />
          ))}
          <Chip
            role="button"
            isProminent
            icon="add"
            label={t('templates.picker.title')}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      )}
      <RadioCard
        icon="document-attach-outline"
        title={t('preparation.source.pdf')}
        subtitle={t('preparation.source.pdfHint')}
        {...getRadioProps('pdf')}
      />
      <TemplatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(template) => onChange({ rooms: [...rooms, template] })}
      />
    </View>
  );
}
