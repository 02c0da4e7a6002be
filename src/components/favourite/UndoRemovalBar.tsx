import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { VehicleCard } from '../../services/api/schema';
import { selectIsFavourite } from '../../store/favouritesSlice';
import { setFavourite } from '../../store/favouriteThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { TextLink } from '../common/TextLink';

const UNDO_TIMEOUT_MS = 8000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 30_000;

export function UndoRemovalBar({ vehicle, onDismiss }: { vehicle: VehicleCard; onDismiss: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const bottom = useBottomInset() - spacing.xl;
  // True after an undo, and after a failed removal.
  const isRestored = useAppSelector(state => selectIsFavourite(state, vehicle));
  const message = t('favourites.removed', { name: getVehicleName(vehicle) });
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useAnnouncement(message);

  useEffect(() => {
    if (isRestored) {
      onDismiss();
      return undefined;
    }
    const timerId = setTimeout(
      onDismiss,
      isScreenReaderEnabled ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS,
    );
    return () => clearTimeout(timerId);
  }, [isRestored, isScreenReaderEnabled, onDismiss]);

  return (
    <Row spread gap="lg" style={[styles.bar, { bottom }]}>
      <AppText variant="bodyStrong">{message}</AppText>
      <TextLink
        label={t('favourites.undo')}
        disabled={!isOnline}
        onPress={() => dispatch(setFavourite(vehicle, true))}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.controlBackground,
  },
  action: { flexShrink: 0 },
});
