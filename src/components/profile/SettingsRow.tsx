import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface RowProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({ icon, label, isDestructive, children }: RowProps) {
  return (
    <Row gap="lg" style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'} style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

interface LinkProps extends RowProps, Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  value?: string;
}

export function SettingsLink({ icon, label, value, children, ...props }: LinkProps) {
  return (
    <Touchable style={props.disabled && styles.disabled} {...props}>
      <SettingsRow icon={icon} label={label}>
        <Row gap="xs" style={styles.value}>
          {children}
          {value && (
            <AppText variant="label" color="textSecondary" align="right">
              {value}
            </AppText>
          )}
          <Icon icon={ChevronRight} color="textTertiary" />
        </Row>
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingLeft: 14, paddingRight: spacing.lg },
  label: { flexGrow: 1, paddingVertical: spacing.sm },
  value: { flexShrink: 1, paddingVertical: spacing.sm },
  disabled: { opacity: 0.5 },
});
