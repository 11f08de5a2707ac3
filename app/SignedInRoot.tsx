import { AnalysisProvider } from '@/features/analysis';
import { IssuingProvider } from '@/features/issuing';
import { MediaProvider } from '@/features/media';
import { SyncProvider, WorkspaceLoader } from '@/features/sync';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedInRoot({ userId, teamId }: { userId: string; teamId: string }) {
  return (
    <WorkspaceLoader userId={userId} teamId={teamId}>
      <SyncProvider>
        <MediaProvider>
          <AnalysisProvider>
            <IssuingProvider>
              <ThemedNavigationContainer linking={linking}>
                <RootNavigator />
              </ThemedNavigationContainer>
            </IssuingProvider>
          </AnalysisProvider>
        </MediaProvider>
      </SyncProvider>
    </WorkspaceLoader>
  );
}
