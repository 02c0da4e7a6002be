import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Follows the label. */
  icon?: LucideIcon;
}

export function TextLink({ label, icon, style, ...props }: Props) {
  const color = props.disabled ? 'textTertiary' : 'accent';
  return (
    <Touchable style={[styles.link, style]} {...props}>
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
      {icon && <Icon icon={icon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
