import ArrowDown from 'lucide-react-native/icons/arrow-down';
import X from 'lucide-react-native/icons/x';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { AlertResponse } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { bannersDismissed } from '../../store/alertsSlice';
import { openAlert } from '../../store/alertThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { BidAgainRow } from './BidAgainRow';

/** The alert alone fills the text, so the banner does not wait for the vehicle on a weak signal. */
export function OutbidBannerContent({ alert }: { alert: AlertResponse }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const vehicle = vehiclesApi.useGetVehicleQuery(alert.targetId).currentData;
  const liveBidEur = useAppSelector(state => state.lots[alert.targetId]?.currentBidEur ?? 0);
  const { amountEur, ownAmountEur } = alert.parameters;

  function dismissBanner(): void {
    dispatch(bannersDismissed([alert.targetId]));
  }

  function openVehicle(): void {
    dismissBanner();
    dispatch(openAlert(alert));
  }

  return (
    <>
      <Row gap="xxs" style={styles.header}>
        <Touchable onPress={openVehicle} style={styles.summary}>
          <Photo url={vehicle?.photoUrl} style={styles.photo} />
          <Column gap="xxs" fill>
            <Row gap="xs">
              <Icon icon={ArrowDown} size={16} color="danger" strokeWidth={2.4} />
              <AppText variant="titleSmall" color="danger">
                {t('alerts.outbid.title')}
              </AppText>
            </Row>
            <AppText variant="label">{alert.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              <Trans
                i18nKey="alerts.banner.amounts"
                values={{
                  currentAmount: formatEur(Math.max(amountEur ?? 0, liveBidEur)),
                  ownAmount: formatEur(ownAmountEur ?? 0),
                }}
                components={{
                  current: <AppText variant="numberCaptionStrong" />,
                  own: <AppText variant="numberCaption" color="textSecondary" />,
                }}
              />
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('alerts.banner.dismiss')}
          onPress={dismissBanner}
          style={styles.dismiss}
        />
      </Row>
      <BidAgainRow alert={alert} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: {
    width: '25%',
    aspectRatio: 4 / 3,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
  },
  dismiss: { margin: -spacing.md },
});
