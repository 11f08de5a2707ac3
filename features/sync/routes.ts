import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    SyncDetail: undefined;
    ConflictResolver: undefined;
  }
}

export const syncRoutes: RouteDefinition[] = [];
