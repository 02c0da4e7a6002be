import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { UserResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { Avatar } from './Avatar';

export function AccountCard({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <Row gap="lg" style={styles.row}>
        <Avatar name={user.name} />
        <Column fill>
          <Row wrap spread gap="xs">
            <AppText variant="titleSmall">{user.name}</AppText>
            {user.isAdmin && <Badge tone="accent" icon={Shield} label={t('profile.admin')} />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {user.email}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap spread gap="xs" style={styles.row}>
        <AppText variant="label">{user.companyName}</AppText>
        <AppText selectable variant="numberCaption" color="textSecondary">
          {t('profile.vatNumber', { number: user.companyVatNumber })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: spacing.lg } });
