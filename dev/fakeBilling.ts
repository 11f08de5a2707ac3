export { createPrepaidBilling as createFakeBilling } from '@/features/issuing';
