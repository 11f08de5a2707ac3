import type { components } from '@/services/api/generated/schema';

export type Balance = components['schemas']['Balance'];
export type LedgerEntry = Balance['entries'][number];

/** True when the balance cannot pay for the next report. */
export function isBalanceLow({ balanceCents, priceCents }: Balance): boolean {
  return balanceCents < priceCents;
}

/** `Infinity` when issuing is free. */
export function countAffordableReports({ balanceCents, priceCents }: Balance): number {
  return priceCents === 0 ? Infinity : Math.floor(balanceCents / priceCents);
}
