import { createContext, use } from 'react';

import { api, getErrorCode } from '@/services/api';

type PaymentOutcome = 'approved' | 'cancelled' | 'failed';
/** A payment names the signed content that it pays for. */
type PaymentOrder = { snapshotSha256: string };

export interface Billing {
  /** Approves a payment without capturing it. Rejects when the server cannot decide. */
  startPayment(reportId: string, order: PaymentOrder): Promise<PaymentOutcome>;
}

export const BillingContext = createContext<Billing | null>(null);

export function useBilling(): Billing {
  const billing = use(BillingContext);
  if (!billing) throw new Error('useBilling requires a BillingContext ancestor.');
  return billing;
}

/** Draws on the team's prepaid balance. */
export function createPrepaidBilling(): Billing {
  return {
    async startPayment(reportId, order) {
      try {
        await api.post(`/reports/${reportId}/payment`, order);
        return 'approved';
      } catch (error) {
        if (getErrorCode(error) === 'insufficient_balance') return 'failed';
        throw error;
      }
    },
  };
}
