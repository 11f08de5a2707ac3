import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    ImportReport: { reportId: string };
  }
}

export const importingRoutes: RouteDefinition[] = [];
