import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

interface Props {
  title: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function BackButton({ variant = 'outlined' }: { variant?: 'outlined' | 'overlay' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

export function StackHeader({ title, subtitle, children }: Partial<Props> & { subtitle?: string }) {
  return (
    <Row gap="lg" style={styles.header}>
      <BackButton />
      <Column fill>
        {title && (
          <AppText variant="titleMedium" role="heading">
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function TabHeader({ title, children }: Props) {
  return (
    <Row spread style={styles.header}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function SectionHeader({ title, children }: Props) {
  return (
    <Row spread style={styles.section}>
      <AppText variant="titleMedium" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  section: { minHeight: sizes.touchTarget },
});
