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
        <Row fill wrap spread gap="xs">
          <Column style={styles.identity}>
            <AppText variant="titleSmall">{user.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {user.email}
            </AppText>
          </Column>
          {user.isAdmin && <Badge tone="accent" icon={Shield} label={t('profile.admin')} />}
        </Row>
      </Row>
      <Divider />
      <Row wrap spread style={[styles.row, styles.company]}>
        <AppText variant="label">{user.companyName}</AppText>
        <AppText selectable variant="numberCaption" color="textSecondary">
          {t('profile.vatNumber', { number: user.companyVatNumber })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.lg },
  identity: { flexShrink: 1 },
  company: { columnGap: spacing.lg, rowGap: spacing.xxs },
});
