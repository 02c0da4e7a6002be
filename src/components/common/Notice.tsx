import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { TextLink } from './TextLink';

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon = CircleAlert, action, children }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="lg"
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <Column gap="xxs" fill>
        {title && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {action && <TextLink label={action.label} onPress={() => action.onPress()} style={styles.action} />}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.lg, borderRadius: radii.button },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
