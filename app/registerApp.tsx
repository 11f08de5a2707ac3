import './styles';
// These run at launch: the translations, and the definition of the background task.
import '@/config/i18n';
import '@/features/media';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { BillingContext } from '@/features/issuing';
import { api } from '@/services/api';
import { enableOfflineStart } from '@/services/offlineShell';

import type { Services } from './createServices';
import { enableSpaceKey } from './enableSpaceKey';
import { Root } from './Root';

export function registerApp({ apiUrl, billing }: Services): void {
  api.defaults.baseURL = apiUrl;
  enableOfflineStart();
  enableSpaceKey();
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <BillingContext value={billing}>
      <Root />
    </BillingContext>
  ));
}
