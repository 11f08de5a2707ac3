import { AxiosError } from 'axios';

import { eraseUserWorkspaces } from '@/features/team';
import { api } from '@/services/api';
import { clearSession } from '@/services/session';

export async function deleteAccount(userId: string, email: string): Promise<void> {
  const { status } = await api.post('/account/deletion', { email });
  // A captive portal answers 200, and the device's data must then stay.
  if (status !== 204) throw new AxiosError(`Expected status 204; received ${status}.`);
  await clearSession();
  await eraseUserWorkspaces(userId);
}
