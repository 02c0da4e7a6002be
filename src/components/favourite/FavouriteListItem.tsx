import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { VehicleCard } from '../../services/api/schema';
import { setFavourite } from '../../store/favouriteThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FavouriteCard } from './FavouriteCard';

const MIN_ACTION_WIDTH = 88;

interface Props {
  vehicle: VehicleCard;
  onRemoved: (vehicle: VehicleCard) => void;
}

export const FavouriteListItem = memo(function FavouriteListItemView(props: Props) {
  // The list reuses this component for other vehicles, which must not inherit an open action.
  return <SwipeableFavourite key={props.vehicle.id} {...props} />;
});

function SwipeableFavourite({ vehicle, onRemoved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isSwiped, setIsSwiped] = useState(false);

  function removeFavourite(): void {
    dispatch(setFavourite(vehicle, false));
    onRemoved(vehicle);
  }

  // Hidden from screen readers, for which the card's heart does the same without a gesture.
  function renderRemoveAction() {
    return (
      <Touchable
        aria-hidden
        testID="swipe-remove"
        tabIndex={-1}
        disabled={!isOnline}
        onPress={removeFavourite}
        style={styles.action}
      >
        <Icon icon={Trash} size={22} color="textOnFill" />
        <AppText variant="label" color="textOnFill" align="center">
          {t('favourites.remove')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      enabled={isOnline || isSwiped}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      containerStyle={styles.container}
    >
      <FavouriteCard vehicle={vehicle} isLinkDisabled={isSwiped} onRemoved={onRemoved} />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    minWidth: MIN_ACTION_WIDTH,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // Inset, so that the colour does not show through the antialiased corners of the closed card.
    margin: spacing.xxs,
    marginLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
