import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  isSelected = false,
  leading,
  trailing,
  role = 'checkbox',
  style,
  ...props
}: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <Row gap="sm" style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <AppText variant="label" color={isSelected ? 'accent' : 'textPrimary'} style={styles.label}>
          {label}
        </AppText>
        {trailing}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  label: { flexGrow: 1 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
