import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    Camera: { reportId: string; roomId?: string; itemId?: string; meterId?: string };
  }
}

export const mediaRoutes: RouteDefinition[] = [];
