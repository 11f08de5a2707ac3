import type { RouteDefinition } from '@/services/navigation';

import { RenewSessionScreen } from './screens/RenewSessionScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    RenewSession: undefined;
    ResetPassword: undefined;
  }
}

export const authRoutes: RouteDefinition[] = [
  { name: 'RenewSession', getComponent: () => RenewSessionScreen, path: 'session' },
  { name: 'ResetPassword', getComponent: () => RenewSessionScreen, path: 'session/password' },
];
