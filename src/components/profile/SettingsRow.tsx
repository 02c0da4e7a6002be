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
  /** Shown beside the label, or below it when both do not fit. */
  detail?: ReactNode;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({ icon, label, isDestructive, detail, children }: RowProps) {
  return (
    <Row gap="lg" style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      <Row fill wrap spread gap="xxs" style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'} style={styles.label}>
          {label}
        </AppText>
        {detail}
      </Row>
      {children}
    </Row>
  );
}

interface LinkProps
  extends Pick<RowProps, 'icon' | 'label'>, Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  value?: string;
  /** Precedes `value`. */
  children?: ReactNode;
}

export function SettingsLink({ icon, label, value, children, ...props }: LinkProps) {
  const detail = (
    <Row gap="xs" style={styles.detail}>
      {children}
      {value && (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      )}
    </Row>
  );
  return (
    <Touchable style={props.disabled && styles.disabled} {...props}>
      <SettingsRow icon={icon} label={label} detail={detail}>
        <Icon icon={ChevronRight} color="textTertiary" />
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingLeft: 14, paddingRight: spacing.lg },
  text: { paddingVertical: spacing.sm, marginRight: -spacing.sm },
  label: { marginRight: spacing.sm },
  detail: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
