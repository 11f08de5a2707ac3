export { SessionGate } from './components/SessionGate';
export { eraseUserWorkspaces } from './data/localData';
export { useUnsyncedCount } from './hooks/useTeam';
export { teamRoutes } from './routes';
export { TeamScreen } from './screens/TeamScreen';
