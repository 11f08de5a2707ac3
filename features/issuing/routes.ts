import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    Issue: { reportId: string };
    Balance: undefined;
  }
}

export const issuingRoutes: RouteDefinition[] = [];
