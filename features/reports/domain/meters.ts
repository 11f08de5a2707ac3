import type { MeterReading } from '@/services/database';

export type MeterKind = MeterReading['kind'];

export const meterUnits: Record<MeterKind, string> = {
  electricity: 'kWh',
  gas: 'm³',
  water_cold: 'm³',
  water_hot: 'm³',
  heat: 'kWh',
};

/** Every report states these meters, if only as absent. */
export const requiredMeterKinds: MeterKind[] = ['electricity', 'water_cold', 'gas'];
