import { type MeterKind, requiredMeterKinds } from '@/features/reports';
import type { MeterReading } from '@/services/database';

export type MeterIndex = {
  field: 'value' | 'offPeakValue';
  tariff: 'base' | 'peak' | 'off_peak';
  value: number | null;
  previousValue: number | null;
};

/** One index per tariff. After a change of tariff, the move-in indexes are not comparable. */
export function listMeterIndexes(meter: MeterReading): MeterIndex[] {
  const hasTwoIndexes = meter.tariff === 'peak_off_peak';
  const isComparable = hasTwoIndexes === (meter.previousOffPeakValue !== null);
  const firstIndex: MeterIndex = {
    field: 'value',
    tariff: hasTwoIndexes ? 'peak' : 'base',
    value: meter.value,
    previousValue: isComparable ? meter.previousValue : null,
  };
  if (!hasTwoIndexes) return [firstIndex];
  return [
    firstIndex,
    {
      field: 'offPeakValue',
      tariff: 'off_peak',
      value: meter.offPeakValue,
      previousValue: meter.previousOffPeakValue,
    },
  ];
}

export function isMeterComplete(meter: MeterReading): boolean {
  if (meter.status !== 'read') return meter.status !== null;
  return listMeterIndexes(meter).every((index) => index.value !== null);
}

export function findAbsentMeterKinds(meters: MeterReading[]): MeterKind[] {
  return requiredMeterKinds.filter((kind) => !meters.some((meter) => meter.kind === kind));
}

/** The last meter of a required kind is marked "none" instead. */
export function canDeleteMeter(meter: MeterReading, meters: MeterReading[]): boolean {
  const otherMeters = meters.filter((other) => other.id !== meter.id);
  return !findAbsentMeterKinds(otherMeters).includes(meter.kind);
}

export function countMeters(meters: MeterReading[]): { completeCount: number; total: number } {
  return {
    completeCount: meters.filter(isMeterComplete).length,
    total: meters.length + findAbsentMeterKinds(meters).length,
  };
}
