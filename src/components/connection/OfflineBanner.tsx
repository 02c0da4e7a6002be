import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineDataTimeMs } from '../../hooks/useIsOnline';
import { selectConnectionStatus } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const isUnavailable = useAppSelector(selectConnectionStatus) === 'unavailable';
  const dataTimeMs = useOfflineDataTimeMs();
  const title = t(isUnavailable ? 'connection.unavailable' : 'connection.offline');
  useAnnouncement(title);

  function formatDataAge(timeMs: number): string {
    const time = formatTime(timeMs);
    return moment().isSame(timeMs, 'day')
      ? t('connection.savedToday', { time })
      : t('connection.savedEarlier', { date: formatShortDate(timeMs), time });
  }

  return (
    <Row gap="md" testID="offline-banner" style={styles.banner}>
      <Icon icon={isUnavailable ? CloudOff : WifiOff} size={18} color="warning" />
      <Row wrap fill style={styles.text}>
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        {dataTimeMs !== null && <AppText variant="caption">{formatDataAge(dataTimeMs)}</AppText>}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 36, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  text: { columnGap: spacing.sm, rowGap: 0 },
});
