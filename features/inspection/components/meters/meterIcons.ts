import type { IconName } from '@/components/ui';
import type { MeterKind } from '@/features/reports';

export const meterIcons: Record<MeterKind, IconName> = {
  electricity: 'flash-outline',
  gas: 'flame-outline',
  water_cold: 'water-outline',
  water_hot: 'thermometer-outline',
  heat: 'sunny-outline',
};
