import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    NewReport: { propertyId?: string } | undefined;
    ReportDetails: { reportId: string };
  }
}

export const preparationRoutes: RouteDefinition[] = [];
