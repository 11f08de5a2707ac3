export { ImportBanner } from './components/ImportBanner';
export { ImportProvider } from './components/ImportProvider';
export { importingRoutes } from './routes';
