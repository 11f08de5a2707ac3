import type { RouteDefinition } from '@/services/navigation';

import { ImportReportScreen } from './screens/ImportReportScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    ImportReport: { reportId: string };
  }
}

export const importingRoutes: RouteDefinition[] = [
  {
    name: 'ImportReport',
    getComponent: () => ImportReportScreen,
    path: 'reports/:reportId/import',
  },
];
