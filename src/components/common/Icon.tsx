import type { LucideIcon } from 'lucide-react-native';
import { colors, type ColorName } from '../../constants/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 18, color = 'textPrimary', strokeWidth = 2, isFilled }: Props) {
  return (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      fill={isFilled ? colors[color] : 'none'}
      style={style}
    />
  );
}

const style = { flexShrink: 0 };
