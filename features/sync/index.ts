export { deleteWorkspaceDatabase } from '@/services/database/openDatabase';

export { SyncBadge } from './components/SyncBadge';
export { SyncProvider } from './components/SyncProvider';
export { WorkspaceLoader } from './components/WorkspaceLoader';
export { addSignature, finaliseReport, listSignatures, reopenReport } from './data/lifecycle';
export { readSyncState } from './data/syncState';
export { synchronizeWorkspace } from './data/workspaceEngine';
export { isPaidStatus, listSigningParties } from './domain/reportStatus';
export { useIsOnline, useSynchronize, useUnsyncedEditCount } from './hooks/useSync';
export { UploadStatusContext } from './hooks/useSyncSummary';
export { syncRoutes } from './routes';
