import { Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, styles.text, style]}
      {...props}
    />
  );
}

const styles = { text: { flexShrink: 1 } };
