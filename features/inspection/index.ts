export * from './domain/comparison';
export * from './domain/itemDescription';
export { isMeterComplete, listMeterIndexes, type MeterIndex } from './domain/meters';
export { inspectionRoutes } from './routes';
