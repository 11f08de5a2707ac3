import type { RouteDefinition } from '@/services/navigation';

import { ConflictResolverScreen } from './screens/ConflictResolverScreen';
import { SyncDetailScreen } from './screens/SyncDetailScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    SyncDetail: undefined;
    ConflictResolver: { conflictId: string } | undefined;
  }
}

export const syncRoutes: RouteDefinition[] = [
  { name: 'SyncDetail', getComponent: () => SyncDetailScreen, path: 'sync' },
  { name: 'ConflictResolver', getComponent: () => ConflictResolverScreen, path: 'sync/conflicts' },
];
