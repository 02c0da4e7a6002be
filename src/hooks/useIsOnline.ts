import { useNetInfo } from '@react-native-community/netinfo';

export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
