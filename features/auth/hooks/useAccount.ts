import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { showToast } from '@/components/ui';
import { useIsScreenFocused } from '@/hooks';
import { api, type Schemas } from '@/services/api';
import { useSessionStore } from '@/services/session';

import { describeError } from '../data/describeError';

const ACCOUNT_KEY = 'account';

/** Reads `path` each time the screen is shown, and after the user signs in again. */
export function useAccountQuery<Value>(path: '/account' | '/account/sessions') {
  const access = useSessionStore((state) => state.access);
  return useQuery({
    queryKey: [ACCOUNT_KEY, path, access],
    queryFn: async () => {
      const { data } = await api.get<Value>(path);
      if (typeof data !== 'object') throw new AxiosError(`The response of ${path} is not JSON.`);
      return data;
    },
    subscribed: useIsScreenFocused(),
  });
}

export function useAccount() {
  return useAccountQuery<Schemas['AccountProfile']>('/account');
}

function useAccountRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] });
}

/** Runs requests that have no form. A failure is shown as a toast. */
export function useAccountAction() {
  const refreshAccount = useAccountRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => showToast({ tone: 'danger', message: describeError(error) }),
    onSettled: () => void refreshAccount(),
  });
  return { runAction: mutate, isPending };
}
