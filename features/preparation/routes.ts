import type { RouteDefinition } from '@/services/navigation';

import { NewReportScreen } from './screens/NewReportScreen';
import { ReportDetailsScreen } from './screens/ReportDetailsScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    NewReport: { propertyId?: string } | undefined;
    ReportDetails: { reportId: string };
  }
}

export const preparationRoutes: RouteDefinition[] = [
  { name: 'NewReport', getComponent: () => NewReportScreen, path: 'new-report' },
  {
    name: 'ReportDetails',
    getComponent: () => ReportDetailsScreen,
    path: 'reports/:reportId/details',
  },
];
