import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    RenewSession: undefined;
  }
}

export const authRoutes: RouteDefinition[] = [];
