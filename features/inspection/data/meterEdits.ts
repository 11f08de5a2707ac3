import { type MeterKind, meterUnits } from '@/features/reports';
import { createRecord, type Transaction } from '@/services/database';

import { getNextOrder } from './order';
import { listMeters } from './queries';

export async function addMeter(
  transaction: Transaction,
  reportId: string,
  kind: MeterKind,
): Promise<string> {
  const order = getNextOrder(await listMeters(transaction, reportId));
  return createRecord(transaction, 'meter_reading', {
    reportId,
    kind,
    order,
    unit: meterUnits[kind],
  });
}
