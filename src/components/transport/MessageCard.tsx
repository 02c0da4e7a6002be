import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

/** Replaces the calculator's prices. */
export function MessageCard({ icon, title, message, children }: Props) {
  return (
    <Card gap="lg" aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone="neutral" size={54} />
      <AppText variant="titleMedium" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  title: { maxWidth: 250 },
});
