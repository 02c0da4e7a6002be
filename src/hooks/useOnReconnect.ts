import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from './useIsOnline';

/** Calls `callback` when the connection returns. Queries are refetched then, but mutations keep their error. */
export function useOnReconnect(callback: () => void): void {
  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  const handleReconnect = useEffectEvent(callback);
  useEffect(() => {
    if (isOnline && !wasOnline.current) {
      handleReconnect();
    }
    wasOnline.current = isOnline;
  }, [isOnline]);
}
