import type { RouteDefinition } from '@/services/navigation';

import { RenewSessionScreen } from './screens/RenewSessionScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    RenewSession: undefined;
    ResetPassword: undefined;
  }
}

export const authRoutes: RouteDefinition[] = [
  { name: 'RenewSession', component: RenewSessionScreen, path: 'session' },
  { name: 'ResetPassword', component: RenewSessionScreen, path: 'session/password' },
];
