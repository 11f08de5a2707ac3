import type { RouteDefinition } from '@/services/navigation';

import { BalanceScreen } from './screens/BalanceScreen';
import { IssueScreen } from './screens/IssueScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    Issue: { reportId: string };
    Balance: undefined;
  }
}

export const issuingRoutes: RouteDefinition[] = [
  { name: 'Issue', getComponent: () => IssueScreen, path: 'reports/:reportId/issue' },
  { name: 'Balance', getComponent: () => BalanceScreen, path: 'balance' },
];
