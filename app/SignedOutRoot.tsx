import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { SignInScreen } from '@/features/auth';

import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutRoot() {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <SignInScreen />
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
