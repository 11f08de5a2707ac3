import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, type TextColor, Touchable, Typography } from '@/components/ui';

import { countMeters } from '../../domain/meters';
import { countKeys, countMoveInKeys } from '../../domain/progress';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { EditorSectionProps } from './types';

type Tile = {
  type: 'meters' | 'keys' | 'remarks';
  icon: IconName;
  status: string;
  color?: TextColor;
};

export function SectionTiles({ report, progress, selectedStep, onOpenStep }: EditorSectionProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const meterCounts = countMeters(progress.meters);
  const keyCount = countKeys(progress.keys);
  const moveInKeyCount = countMoveInKeys(progress.keys);
  const areKeysMissing = keyCount < moveInKeyCount;
  const keyTotal =
    keyCount === 0
      ? t('inspection.keys.none')
      : t(`inspection.keys.total.${report.type}`, { count: keyCount });
  const hasRemarks = report.generalRemarks.trim() !== '';
  const tiles: Tile[] = [
    {
      type: 'meters',
      icon: 'speedometer-outline',
      status: t('inspection.meters.progress', meterCounts),
      color: meterCounts.completeCount < meterCounts.total ? 'warning' : 'success',
    },
    {
      type: 'keys',
      icon: 'key-outline',
      status: areKeysMissing
        ? t('inspection.keys.progress', { keyCount, moveInKeyCount })
        : keyTotal,
      color: areKeysMissing ? 'warning' : undefined,
    },
    {
      type: 'remarks',
      icon: 'chatbox-outline',
      status: t(hasRemarks ? 'inspection.remarks.written' : 'inspection.remarks.none'),
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ type, icon, status, color }) => (
        <Touchable
          key={type}
          onPress={() => onOpenStep({ type })}
          className={`min-w-[30%] grow gap-0.5 rounded-card border ${isNarrow ? 'p-2' : 'p-2.5'} ${selectedStep?.type === type ? 'border-accent bg-tint' : 'border-border bg-card'}`}
        >
          <Icon name={icon} size={20} />
          <Typography variant={isNarrow ? 'label' : 'cardTitle'}>
            {t(`inspection.steps.${type}`)}
          </Typography>
          <Typography variant="metadata" color={color}>
            {status}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
