import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'textOnFill' },
  light: { background: 'textPrimary', foreground: 'textOnFill' },
  secondary: { background: 'controlBackground', foreground: 'textPrimary' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
} as const;
const DISABLED_COLORS = { background: 'surfaceRaised', foreground: 'textTertiary' } as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: Props) {
  const { background, foreground } = disabled && variant !== 'plain' ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <AppText variant={size === 'large' ? 'titleSmall' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, borderRadius: radii.button },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: 88,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
});
