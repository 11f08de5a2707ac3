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
  { name: 'ReportEditor', getComponent: () => ReportEditorScreen, path: 'reports/:reportId' },
  { name: 'Room', getComponent: () => RoomScreen, path: 'reports/:reportId/rooms/:roomId' },
  { name: 'Meters', getComponent: () => MetersScreen, path: 'reports/:reportId/meters' },
  { name: 'Keys', getComponent: () => KeysScreen, path: 'reports/:reportId/keys' },
  { name: 'Remarks', getComponent: () => RemarksScreen, path: 'reports/:reportId/remarks' },
  { name: 'Changes', getComponent: () => ChangesScreen, path: 'reports/:reportId/changes' },
];
