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
  { name: 'Settings', getComponent: () => SettingsScreen, path: 'settings' },
  { name: 'Password', getComponent: () => PasswordScreen, path: 'settings/password' },
  { name: 'Devices', getComponent: () => DevicesScreen, path: 'settings/devices' },
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen, path: 'settings/deletion' },
  {
    name: 'IssuedDocuments',
    getComponent: () => IssuedDocumentsScreen,
    path: 'settings/documents',
  },
];
