import { useScaledWindowSize } from './useScaledWindowSize';

const MIN_REGULAR_WIDTH = 320;

/** True with large text on a small phone, where a row has room only for its essentials. */
export function useIsNarrowWindow(): boolean {
  return useScaledWindowSize().width < MIN_REGULAR_WIDTH;
}
