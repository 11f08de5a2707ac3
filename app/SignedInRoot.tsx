import { AnalysisProvider } from '@/features/analysis';
import { SessionExpiredBanner } from '@/features/auth';
import { ImportProvider } from '@/features/importing';
import { IssuingProvider, LowBalanceBanner } from '@/features/issuing';
import { MediaProvider } from '@/features/media';
import { VisitNoticesContext } from '@/features/reports';
import { SyncProvider, WorkspaceLoader } from '@/features/sync';
import { SessionGate } from '@/features/team';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const visitNotices = (
  <>
    <SessionExpiredBanner />
    <LowBalanceBanner />
  </>
);

export function SignedInRoot({ userId, teamId }: { userId: string; teamId: string }) {
  return (
    <WorkspaceLoader userId={userId} teamId={teamId}>
      <SyncProvider>
        <MediaProvider>
          <AnalysisProvider>
            <ImportProvider>
              <IssuingProvider>
                <ThemedNavigationContainer linking={linking}>
                  <VisitNoticesContext value={visitNotices}>
                    <SessionGate>
                      <RootNavigator />
                    </SessionGate>
                  </VisitNoticesContext>
                </ThemedNavigationContainer>
              </IssuingProvider>
            </ImportProvider>
          </AnalysisProvider>
        </MediaProvider>
      </SyncProvider>
    </WorkspaceLoader>
  );
}
