import { type Billing, createPrepaidBilling } from '@/features/issuing';

/** What an entry point hands to the app. */
export type Services = { apiUrl: string; billing: Billing };

export function createServices(apiUrl: string | undefined): Services {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address; received "${apiUrl}".`);
  }
  return { apiUrl, billing: createPrepaidBilling() };
}
