import { createContext } from 'react';

export type PaymentOutcome = 'approved' | 'cancelled' | 'failed';

export interface Billing {
  startPayment(reportId: string): Promise<PaymentOutcome>;
}

export const BillingContext = createContext<Billing | null>(null);

export function createPrepaidBilling(): Billing {
  return { startPayment: () => Promise.reject(new Error('Not implemented.')) };
}
