import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMessagePosition } from '../../hooks/useMessagePosition';
import type { PendingBid } from '../../services/pendingBids/pendingBidStorage';
import { bidFlowClosed, bidResultDismissed } from '../../store/bidFlowSlice';
import { describeBidResult, isSuccess, type BidResult } from '../../store/bidResults';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';

const SUCCESS_DURATION_MS = 8000;

/** Shows, over any screen, the requests and results of lots whose sheet the user has left. */
export function BackgroundBidOverlay() {
  const isSheetOpen = useAppSelector(state => state.bidFlow.isOpen);
  const pendingSteps = useAppSelector(state => state.bidFlow.pendingSteps);
  const position = useMessagePosition();
  if (isSheetOpen) {
    return null;
  }
  return (
    <Column gap="md" style={[styles.overlay, position]}>
      <BackgroundBidResults />
      {Object.values(pendingSteps).map(
        step => step && <PendingLabel key={step.request.id} request={step.request} />,
      )}
    </Column>
  );
}

export function BackgroundBidResults() {
  const results = useAppSelector(state => state.bidFlow.backgroundResults);
  return results.map(result => <ResultCard key={result.request.id} result={result} />);
}

function PendingLabel({ request }: { request: PendingBid }) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" role="status" style={styles.pending}>
      <ActivityIndicator color={colors.accent} />
      <Column style={styles.pendingText}>
        <AppText variant="label">{t(`bidding.${request.kind}.checkingTitle`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {request.vehicleName}
        </AppText>
      </Column>
    </Row>
  );
}

/** A success leaves by itself. Anything else stays until the user has dealt with it. */
function ResultCard({ result }: { result: BidResult }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id, vehicleId, vehicleName } = result.request;
  const { tone, title, message } = describeBidResult(result);
  const { foreground, background } = tones[tone];
  useAnnouncement(`${vehicleName}. ${title} ${message}`);

  const isTransient = isSuccess(result.outcome);
  useEffect(() => {
    if (!isTransient) {
      return undefined;
    }
    const timerId = setTimeout(() => dispatch(bidResultDismissed(id)), SUCCESS_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [dispatch, id, isTransient]);

  function openVehicle(): void {
    dispatch(bidResultDismissed(id));
    dispatch(bidFlowClosed());
    navigation.navigate('VehicleDetail', { vehicleId });
  }

  return (
    <Row
      gap="xxs"
      testID="background-bid-result"
      style={[styles.card, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
    >
      <Touchable role="link" onPress={openVehicle} style={styles.cardText}>
        <AppText variant="caption" color="textSecondary">
          {vehicleName}
        </AppText>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </Touchable>
      <IconButton
        icon={X}
        label={t('bidding.dismissResult')}
        onPress={() => dispatch(bidResultDismissed(id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.xl, right: spacing.xl, pointerEvents: 'box-none' },
  pending: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
    pointerEvents: 'none',
  },
  pendingText: { flexShrink: 1 },
  card: { borderRadius: radii.button, borderWidth: 1, paddingRight: spacing.xs },
  cardText: { flex: 1, gap: spacing.xxs, padding: spacing.lg },
});
