import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './layout';

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a field under its own heading. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field without a message, for a parent that shows its own. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = !!error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon icon={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </Row>
      {!!error && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceSunken,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 128, paddingRight: 10, paddingVertical: spacing.lg, textAlignVertical: 'top' },
});
