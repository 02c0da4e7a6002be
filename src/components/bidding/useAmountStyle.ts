import { useWindowDimensions, type TextStyle } from 'react-native';
import { spacing, typography } from '../../constants/theme';

// The advance of JetBrains Mono is 0.6 of its size.
const CHARACTER_WIDTH_RATIO = 0.6;

/** Shrinks the display type until `text` fits the sheet beside `reservedWidth`. Use it without font scaling. */
export function useAmountStyle(text: string, reservedWidth = 0): TextStyle {
  const { fontSize, letterSpacing } = typography.numberDisplay;
  const availableWidth = useWindowDimensions().width - 2 * spacing.xl - reservedWidth;
  const fullWidth = text.length * (CHARACTER_WIDTH_RATIO * fontSize + letterSpacing) + spacing.md;
  const scale = Math.min(1, availableWidth / fullWidth);
  return {
    ...typography.numberDisplay,
    fontSize: Math.floor(scale * fontSize),
    letterSpacing: scale * letterSpacing,
  };
}
