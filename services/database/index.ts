// Free of Expo and React imports, so that simulations can load it in Node.
export type { SqliteConnection } from './connection';
export * from './entities';
export * from './hierarchy';
export * from './LocalDatabase';
export { migrateDatabase } from './migrate';
export * from './opQueue';
export * from './records';
export * from './schema/directory';
export * from './schema/documents';
export * from './schema/media';
export * from './schema/reports';
export * from './schema/sync';
export * from './schema/teams';
