export { IssuingProvider } from './components/IssuingProvider';
export { LowBalanceBanner } from './components/LowBalanceBanner';
export { type Billing, BillingContext, createPrepaidBilling } from './data/billing';
export { downloadIssuedPdf } from './data/issuedPdf';
export { useBalance } from './hooks/useBalance';
export { issuingRoutes } from './routes';
