import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { getAlertText } from '../../i18n/alertText';
import { navigationRef } from '../../navigation/navigationRef';
import { isModalOpen, subscribeToOpenModals } from '../../navigation/openModals';
import type { AlertResponse } from '../../services/api/schema';
import { bannersDismissed } from '../../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { TextLink } from '../common/TextLink';
import { OutbidBannerContent } from './OutbidBannerContent';

const BANNER_DURATION_MS = 8000;
const ENTRY_DURATION_MS = 280;
const ENTRY_OFFSET = -24;

/** Shows the queued outbid alerts one after another. They wait while a modal covers the screen. */
export function OutbidBanner() {
  const [alert, ...waitingAlerts] = useAppSelector(state => state.alerts.bannerQueue);
  const isCovered = useSyncExternalStore(subscribeToOpenModals, isModalOpen);
  return alert && !isCovered ? (
    <BannerCard key={alert.id} alert={alert} waitingAlerts={waitingAlerts} />
  ) : null;
}

function BannerCard({ alert, waitingAlerts }: { alert: AlertResponse; waitingAlerts: AlertResponse[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { title, body } = getAlertText(alert);
  useAnnouncement(`${title}. ${body}`);

  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRY_DURATION_MS }));
  }, [progress]);

  useEffect(() => {
    // Reaching the button with a screen reader takes longer than the banner's duration.
    if (isScreenReaderEnabled) {
      return undefined;
    }
    const timerId = setTimeout(() => dispatch(bannersDismissed([alert.targetId])), BANNER_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [alert, dispatch, isScreenReaderEnabled]);

  function openAllBids(): void {
    dispatch(bannersDismissed([alert, ...waitingAlerts].map(({ targetId }) => targetId)));
    navigationRef.navigate('Tabs', { screen: 'Activity', params: { section: 'bids' } }, { pop: true });
  }

  return (
    <Animated.View
      role="alert"
      testID="outbid-banner"
      style={[styles.banner, { top: top + spacing.sm }, entryStyle]}
    >
      <OutbidBannerContent alert={alert} />
      {waitingAlerts.length > 0 && (
        <TextLink
          label={t('alerts.banner.more', { count: waitingAlerts.length })}
          icon={ChevronRight}
          onPress={openAllBids}
          style={styles.moreLink}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 10,
    right: 10,
    padding: spacing.lg,
    gap: spacing.lg,
    borderRadius: radii.footer,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 32px 12px ${colors.backdrop}`,
  },
  moreLink: { marginVertical: -spacing.md },
});
