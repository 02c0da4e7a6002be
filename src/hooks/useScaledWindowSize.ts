import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme';

/** The window size divided by the text scale, so that larger text counts as a smaller window. */
export function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  return { width: width / textScale, height: height / textScale };
}
