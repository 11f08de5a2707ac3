import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    SyncDetail: undefined;
  }
}

export const syncRoutes: RouteDefinition[] = [];
