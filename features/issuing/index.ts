export { issuingRoutes } from './routes';
export { Fragment as IssuingProvider } from 'react';
export { type Billing, BillingContext, createPrepaidBilling } from './billing';
