import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's `inactive`, as under the notification centre, counts as the foreground. */
export function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}
