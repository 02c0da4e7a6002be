import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'outlined' | 'filled' | 'overlay';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = sizes.touchTarget,
  style,
  ...props
}: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  filled: { backgroundColor: colors.controlBackground },
  overlay: { backgroundColor: colors.photoOverlay },
  disabled: { opacity: 0.4 },
});
