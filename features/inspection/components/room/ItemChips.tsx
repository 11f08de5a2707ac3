import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Typography } from '@/components/ui';
import { getDefectName, getMaterialName } from '@/features/catalog';
import { useLanguage } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import { type Item, items } from '@/services/database';

import { getItemOptions } from '../../domain/itemOptions';
import { useItemEdits } from '../../hooks/useItemEdits';

export function ItemChips({ item }: { item: Item }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { updateItem } = useItemEdits(item.roomId);
  const options = getItemOptions(item);
  const labels = documentLabels[language];
  const isSurface = item.category !== 'equipment' && item.category !== 'furniture';

  const renderListChips = (field: 'materials' | 'defects', getName: typeof getDefectName) =>
    options[field].map((key) => (
      <Chip
        key={key}
        label={getName(key, language)}
        isChecked={item[field].includes(key)}
        onPress={() => updateItem(item.id, (stored) => ({ [field]: xor(stored[field], [key]) }))}
      />
    ));

  const renderChoiceChips = (field: 'cleanliness' | 'workingOrder') =>
    items[field].enumValues.map((value) => (
      <Chip
        key={value}
        role="radio"
        label={{ ...labels.cleanliness, ...labels.workingOrder }[value]}
        isChecked={item[field] === value}
        onPress={() =>
          updateItem(item.id, (stored) => ({ [field]: stored[field] === value ? null : value }))
        }
      />
    ));

  const materialChips = renderListChips('materials', getMaterialName);
  const defectChips = renderListChips('defects', getDefectName);
  const workingOrderChips = renderChoiceChips('workingOrder');
  const cleanlinessChips = renderChoiceChips('cleanliness');

  return (
    <View className="gap-1.5">
      {options.materials.length > 0 && (
        <ChipGroup title={t(isSurface ? 'inspection.item.covering' : 'inspection.item.material')}>
          {materialChips}
        </ChipGroup>
      )}
      <ChipGroup title={t('inspection.item.defects')}>{defectChips}</ChipGroup>
      {options.hasWorkingOrder && (
        <ChipGroup role="radiogroup" title={t('inspection.item.workingOrder')}>
          {workingOrderChips}
        </ChipGroup>
      )}
      <ChipGroup role="radiogroup" title={t('inspection.item.cleanliness')}>
        {cleanlinessChips}
      </ChipGroup>
    </View>
  );
}

type GroupProps = { title: string; role?: 'group' | 'radiogroup'; children: ReactNode };

function ChipGroup({ title, role = 'group', children }: GroupProps) {
  return (
    <View role={role} aria-label={title} className="gap-0.5">
      <Typography variant="cardTitle">{title}</Typography>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
