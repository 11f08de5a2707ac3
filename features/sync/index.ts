export { syncRoutes } from './routes';
export { Fragment as SyncProvider } from 'react';
export { WorkspaceLoader } from './WorkspaceLoader';
