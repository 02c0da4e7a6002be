import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, sizes } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { VehicleCard } from '../../services/api/schema';
import { selectIsFavourite } from '../../store/favouritesSlice';
import { setFavourite } from '../../store/favouriteThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getVehicleName } from '../../utils/vehicle';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const PULSE_SCALE = 1.2;
const PULSE_STEP = { duration: 100 };

interface Props {
  vehicle: VehicleCard;
  variant?: 'plain' | 'outlined' | 'overlay';
  onRemoved?: (vehicle: VehicleCard) => void;
}

export function FavouriteButton({ vehicle, variant = 'plain', onRemoved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, vehicle));
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const outlineColor = variant === 'plain' ? 'textSecondary' : 'textPrimary';

  function toggleFavourite(): void {
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_STEP), withTiming(1, PULSE_STEP)));
    dispatch(setFavourite(vehicle, !isFavourite));
    if (isFavourite) {
      onRemoved?.(vehicle);
    }
  }

  return (
    <Touchable
      aria-label={t(isFavourite ? 'favourites.removeVehicle' : 'favourites.addVehicle', {
        name: getVehicleName(vehicle),
      })}
      disabled={!isOnline}
      onPress={toggleFavourite}
      style={[styles.button, styles[variant], !isOnline && styles.disabled]}
    >
      <Animated.View style={pulseStyle}>
        <Icon
          icon={Heart}
          size={20}
          isFilled={isFavourite}
          color={isFavourite ? 'favouriteIcon' : outlineColor}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  overlay: { backgroundColor: colors.photoOverlay },
  disabled: { opacity: 0.45 },
});
