import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadAlertCount } from '../../hooks/useUnreadAlertCount';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';

export function AlertBellButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="outlined"
        label={unreadCount > 0 ? t('alerts.bell', { count: unreadCount }) : t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <View aria-hidden style={styles.overlay}>
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badge: { top: -3, right: -3 },
});
