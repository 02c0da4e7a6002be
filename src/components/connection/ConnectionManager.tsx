import { refresh as refreshNetInfo, useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useRef, useState } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { networkChanged } from '../../store/connectionSlice';
import { startHealthChecks } from '../../store/healthChecks';
import { useAppDispatch } from '../../store/hooks';
import { startLiveUpdates } from '../../store/liveUpdates';
import { startSavingLots } from '../../store/queryPersistence';
import { refetchAllQueries } from '../../store/realtimeActions';
import { renewSession } from '../../store/sessionThunks';

/** Runs the background work of a signed-in user, and restarts it when the network or the app state changes. */
export function ConnectionManager(): null {
  const dispatch = useAppDispatch();
  const netInfo = useNetInfo();
  const isNetworkKnown = netInfo.isConnected !== null;
  const isNetworkConnected = netInfo.isConnected !== false;
  const isCellular = netInfo.type === 'cellular';
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [resumeCount, setResumeCount] = useState(0);
  const wasInBackground = useRef(false);
  const wasInterrupted = useRef(false);

  useEffect(() => {
    dispatch(networkChanged(isNetworkConnected));
  }, [dispatch, isNetworkConnected]);

  useEffect(() => {
    if (isInForeground && wasInBackground.current) {
      // iOS reports no network change that happened in the background.
      refreshNetInfo();
      setResumeCount(count => count + 1);
    }
    wasInBackground.current = !isInForeground;
  }, [isInForeground]);

  useEffect(
    () => (isInForeground && isNetworkConnected ? dispatch(startHealthChecks()) : undefined),
    [dispatch, isInForeground, isNetworkConnected],
  );

  useEffect(() => (isInForeground ? dispatch(startSavingLots()) : undefined), [dispatch, isInForeground]);

  // The socket stays open in the background, for alerts. After a resume or a move between Wi-Fi and
  // mobile data it may be dead without having closed, so it is replaced.
  useEffect(() => {
    if (!isNetworkKnown) {
      return undefined;
    }
    if (!isOnline) {
      wasInterrupted.current = true;
      return undefined;
    }
    const stopLiveUpdates = dispatch(startLiveUpdates());
    if (wasInterrupted.current) {
      dispatch(refetchAllQueries());
      dispatch(renewSession());
    }
    return () => {
      wasInterrupted.current = true;
      stopLiveUpdates();
    };
  }, [dispatch, isNetworkKnown, isOnline, isCellular, resumeCount]);

  return null;
}
