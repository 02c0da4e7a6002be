import { selectIsOnline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

/** False without a network, and while the server is unreachable or unavailable. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** While offline, the time at which the data on screen was last known to be current. Otherwise null. */
export function useOfflineDataTimeMs(): number | null {
  return useAppSelector(state => (selectIsOnline(state) ? null : state.connection.dataTimeMs));
}
