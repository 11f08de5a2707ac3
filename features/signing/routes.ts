import type { RouteDefinition } from '@/services/navigation';

import { DocumentScreen } from './screens/DocumentScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import { SignScreen } from './screens/SignScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    Review: { reportId: string };
    Document: { reportId: string };
    Sign: { reportId: string };
  }
}

export const signingRoutes: RouteDefinition[] = [
  { name: 'Review', getComponent: () => ReviewScreen, path: 'reports/:reportId/review' },
  { name: 'Document', getComponent: () => DocumentScreen, path: 'reports/:reportId/document' },
  {
    name: 'Sign',
    getComponent: () => SignScreen,
    path: 'reports/:reportId/sign',
    // A stroke that starts near the edge must not swipe the screen away.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
];
