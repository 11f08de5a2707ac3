import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    PropertyDetail: { propertyId: string };
    PropertyEdit: { propertyId?: string } | undefined;
  }
}

export const propertiesRoutes: RouteDefinition[] = [];
