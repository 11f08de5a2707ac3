import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    Settings: undefined;
  }
}

export const settingsRoutes: RouteDefinition[] = [];
