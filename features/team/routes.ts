import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    Company: undefined;
  }
}

export const teamRoutes: RouteDefinition[] = [];
