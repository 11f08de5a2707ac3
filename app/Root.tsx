import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeScope } from '@/context';
import { usePreferences } from '@/services/preferences';
import { loadSession, useSessionStore } from '@/services/session';

import { RecoveryBoundary } from './RecoveryBoundary';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutRoot } from './SignedOutRoot';
import { useAppearance } from './useAppearance';

export function Root() {
  const scheme = useAppearance();
  const session = useSessionStore((state) => state.session);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadSession(), usePreferences.persist.rehydrate()]).finally(() => {
      setIsLoaded(true);
      hideSplashScreen();
    });
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <RecoveryBoundary>
              {isLoaded && !session && <SignedOutRoot />}
              {isLoaded && session && (
                <SignedInRoot
                  key={`${session.userId}/${session.teamId}`}
                  userId={session.userId}
                  teamId={session.teamId}
                />
              )}
            </RecoveryBoundary>
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
