import type { RouteDefinition } from '@/services/navigation';

import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { IssuedDocumentsScreen } from './screens/IssuedDocumentsScreen';
import { PasswordScreen } from './screens/PasswordScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    Settings: undefined;
    Password: undefined;
    Devices: undefined;
    DeleteAccount: undefined;
    IssuedDocuments: undefined;
  }
}

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Password', component: PasswordScreen, path: 'settings/password' },
  { name: 'Devices', component: DevicesScreen, path: 'settings/devices' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/deletion' },
  { name: 'IssuedDocuments', component: IssuedDocumentsScreen, path: 'settings/documents' },
];
