import { useNetInfo, type NetInfoState } from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

let netInfo = { type: 'wifi', isConnected: true };
const networkListeners = new Set<() => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

function subscribeToNetwork(listener: () => void): () => void {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
}

/** Puts the mocked device on Wi-Fi and the app in the foreground. Runs before every test. */
export function resetDevice(): void {
  netInfo = { type: 'wifi', isConnected: true };
  jest.mocked(useNetInfo).mockImplementation(function useMockedNetInfo() {
    return useSyncExternalStore(subscribeToNetwork, () => netInfo) as NetInfoState;
  });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** While the app is rendered, call this inside `act`. */
export function setNetworkType(type: 'wifi' | 'cellular' | 'none'): void {
  netInfo = { type, isConnected: type !== 'none' };
  networkListeners.forEach(notify => notify());
}

/** While the app is rendered, call this inside `act`. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  appStateListeners.forEach(notify => notify(state));
}
