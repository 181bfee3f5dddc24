import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function updateOnlineState({ isConnected, isInternetReachable }: NetInfoState): void {
  if (isConnected === false) onlineManager.setOnline(false);
  // Reachability is unknown while a probe is in flight: keep the previous state until then.
  else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
}

function refreshOnlineState(): void {
  void NetInfo.refresh();
}

/** Call it before anything else subscribes to NetInfo, whose default probe goes to Google. */
export function startConnectivityMonitor(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves that the device is online. Screens report a 503 as a server error.
    reachabilityTest: async (): Promise<boolean> => true,
    useNativeReachability: false,
  });
  // Replaces TanStack Query's own browser listeners, so that there is one source of truth.
  onlineManager.setEventListener(() => NetInfo.addEventListener(updateOnlineState));

  // iOS delivers no network events in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') refreshOnlineState();
  });
  if (Platform.OS === 'web') {
    // NetInfo ignores these events in browsers that have `navigator.connection`.
    window.addEventListener('online', refreshOnlineState);
    window.addEventListener('offline', refreshOnlineState);
  }
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False while the backend cannot be reached. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
