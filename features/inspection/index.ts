export * from './domain/comparison';
export * from './domain/itemDescription';
export { listMeterIndexes } from './domain/meters';
export { canReopenReport, useEditReport } from './hooks/useEditReport';
export { inspectionRoutes } from './routes';
