import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    Review: { reportId: string };
    Sign: { reportId: string };
  }
}

export const signingRoutes: RouteDefinition[] = [];
