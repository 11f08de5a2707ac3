import type { RouteDefinition } from '@/services/navigation';

import { ReportEditorScreen } from './screens/ReportEditorScreen';
import {
  ChangesScreen,
  KeysScreen,
  MetersScreen,
  RemarksScreen,
  RoomScreen,
} from './screens/stepScreens';

declare module '@/services/navigation' {
  interface RouteParameters {
    ReportEditor: { reportId: string };
    Room: { reportId: string; roomId: string; itemId?: string };
    Meters: { reportId: string; meterId?: string };
    Keys: { reportId: string; keyId?: string };
    Remarks: { reportId: string };
    Changes: { reportId: string };
  }
}

export const inspectionRoutes: RouteDefinition[] = [
  { name: 'ReportEditor', component: ReportEditorScreen, path: 'reports/:reportId' },
  { name: 'Room', component: RoomScreen, path: 'reports/:reportId/rooms/:roomId' },
  { name: 'Meters', component: MetersScreen, path: 'reports/:reportId/meters' },
  { name: 'Keys', component: KeysScreen, path: 'reports/:reportId/keys' },
  { name: 'Remarks', component: RemarksScreen, path: 'reports/:reportId/remarks' },
  { name: 'Changes', component: ChangesScreen, path: 'reports/:reportId/changes' },
];
