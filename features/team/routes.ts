import type { RouteDefinition } from '@/services/navigation';

import { CompanyScreen } from './screens/CompanyScreen';
import { TeamsScreen } from './screens/TeamsScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    Company: undefined;
    Teams: { email?: string } | undefined;
  }
}

export const teamRoutes: RouteDefinition[] = [
  { name: 'Company', getComponent: () => CompanyScreen, path: 'team/company' },
  { name: 'Teams', getComponent: () => TeamsScreen, path: 'teams' },
];
