import { addNetworkStateListener } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useWorkspace } from '@/context';
import { api } from '@/services/api';
import { isSameWorkspace, useSessionStore } from '@/services/session';

import { getSyncEngine } from '../data/workspaceEngine';
import { openHintSocket } from '../engine/hintSocket';

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/** Runs the engine, and syncs at once on a new token, a reconnection or a return to the app. */
export function useSyncTriggers(): void {
  const workspace = useWorkspace();
  const engine = getSyncEngine(workspace);
  const isInForeground = useIsInForeground();
  const [connectionCount, setConnectionCount] = useState(0);
  const token = useSessionStore((state) =>
    isSameWorkspace(state.session, workspace) && state.access === 'active' ? state.token : null,
  );

  useEffect(() => {
    let previousNetwork: string | undefined;
    const subscription = addNetworkStateListener(({ isConnected = true, type }) => {
      // Android repeats the event whenever the quality of one network changes.
      const network = isConnected ? type : 'none';
      if (network === previousNetwork) return;
      if (previousNetwork || !isConnected) engine.handleNetworkChange(isConnected);
      previousNetwork = network;
      if (isConnected) setConnectionCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, [engine]);

  // Leaving the foreground also syncs, which sends the last edits before the app is suspended.
  useEffect(() => {
    if (!token) return engine.handleMissingToken();
    engine.start();
    return () => engine.stop();
  }, [engine, token, isInForeground, connectionCount]);

  // A phone suspends sockets in the background, whereas a hidden browser tab keeps running.
  const canListen = isInForeground || Platform.OS === 'web';
  useEffect(() => {
    if (!token || !canListen) return;
    return openHintSocket({
      apiUrl: api.getUri(),
      token,
      onHint: (cursor) => engine.handleHint(cursor),
      onRefusal: () => void engine.synchronize(),
    });
  }, [engine, token, canListen, connectionCount]);
}
