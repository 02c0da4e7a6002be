import { useScaledWindowSize } from './useScaledWindowSize';

const MIN_REGULAR_HEIGHT = 720;

/** True where a large picture would move a screen's main action out of view. */
export function useIsShortWindow(): boolean {
  return useScaledWindowSize().height < MIN_REGULAR_HEIGHT;
}
