import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    ReportEditor: { reportId: string };
    Room: { reportId: string; roomId: string; itemId?: string };
    Meters: { reportId: string };
    Keys: { reportId: string };
    Remarks: { reportId: string };
  }
}

export const inspectionRoutes: RouteDefinition[] = [];
