import type { RouteDefinition } from '@/services/navigation';

import { PropertyDetailScreen } from './screens/PropertyDetailScreen';
import { PropertyEditScreen } from './screens/PropertyEditScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    PropertyDetail: { propertyId: string };
    PropertyEdit: { propertyId?: string } | undefined;
  }
}

export const propertiesRoutes: RouteDefinition[] = [
  { name: 'PropertyEdit', getComponent: () => PropertyEditScreen, path: 'properties/edit' },
  {
    name: 'PropertyDetail',
    getComponent: () => PropertyDetailScreen,
    path: 'properties/:propertyId',
  },
];
