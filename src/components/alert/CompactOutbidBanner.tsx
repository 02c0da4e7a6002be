import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';

/** Names the latest outbid lot above a sheet. It has no action: `OutbidBanner` follows when the sheet closes. */
export function CompactOutbidBanner() {
  const { t } = useTranslation();
  const alert = useAppSelector(state => state.alerts.bannerQueue.at(-1));
  const title = t('alerts.outbid.title');
  useAnnouncement(alert && `${title}. ${alert.title}`);
  if (!alert) {
    return null;
  }
  return (
    <Row role="alert" testID="compact-outbid-banner" style={styles.banner}>
      <Icon icon={ArrowDown} size={16} color="danger" strokeWidth={2.4} />
      <Row wrap fill style={styles.text}>
        <AppText variant="label" color="danger">
          {title}
        </AppText>
        <AppText variant="caption">{alert.title}</AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.xl,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  text: { rowGap: 0 },
});
