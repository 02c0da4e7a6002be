import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Refetches when the user returns to the screen, which stays mounted while another one is shown. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  const wasBlurred = useRef(false);
  useEffect(() => navigation.addListener('blur', () => (wasBlurred.current = true)), [navigation]);
  useEffect(
    () => navigation.addListener('focus', () => wasBlurred.current && refetch()),
    [navigation, refetch],
  );
}
