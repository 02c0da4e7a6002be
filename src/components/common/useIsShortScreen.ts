import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True where a large picture would move a screen's main action out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
