import { useEffect, useEffectEvent } from 'react';
import { registerOpenModal } from '../navigation/openModals';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';

/** Returns whether a modal with `isOpen` is to be shown, and registers it as open for that time. */
export function useModalVisibility(isOpen: boolean, onClose?: () => void): boolean {
  // A native modal would cover the sign-in screen of an expired session.
  const isVisible = useAppSelector(selectIsSignedIn) && isOpen;
  const closeModal = useEffectEvent(() => onClose?.());
  useEffect(() => (isVisible ? registerOpenModal(() => closeModal()) : undefined), [isVisible]);
  return isVisible;
}
