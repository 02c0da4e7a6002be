import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BidActionBar } from '../components/bidding/BidActionBar';
import { AppText } from '../components/common/AppText';
import { ErrorView } from '../components/common/ErrorView';
import { Fade } from '../components/common/Fade';
import { Flag } from '../components/common/Flag';
import { BackButton, StackHeader } from '../components/common/headers';
import { Column, Row } from '../components/common/layout';
import { Photo } from '../components/common/Photo';
import { Screen, ScreenContent } from '../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { SpecificationGrid } from '../components/vehicle/SpecificationGrid';
import { spacing } from '../constants/theme';
import type { RootScreenProps } from '../navigation/types';
import { vehiclesApi } from '../services/api/vehiclesApi';
import { getVehicleName } from '../utils/vehicle';

export function VehicleDetailScreen({ route }: RootScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { currentData: vehicle, error, refetch } = vehiclesApi.useGetVehicleQuery(route.params.vehicleId);

  if (!vehicle) {
    return (
      <Screen>
        <StackHeader />
        <ScreenContent>
          {error ? (
            <ErrorView error={error} onRetry={refetch} />
          ) : (
            <Skeleton>
              <SkeletonBlock height={260} />
              <SkeletonBlock height={170} />
            </Skeleton>
          )}
        </ScreenContent>
      </Screen>
    );
  }
  return (
    <Screen isEdgeToEdge>
      <ScreenContent>
        <View style={styles.gallery}>
          <Photo url={vehicle.photoUrl} style={styles.photo} />
          <Fade edge="bottom" height={60} />
        </View>
        <Column gap="xs">
          <Row>
            <Flag country={vehicle.locationCountry} />
            <AppText
              variant="overline"
              color="accent"
            >{`${t('common.lot', { number: vehicle.lotNumber })} · ${vehicle.auctionTitle}`}</AppText>
          </Row>
          <AppText variant="titleLarge" role="heading">
            {getVehicleName(vehicle)}
          </AppText>
          <AppText color="textSecondary">{`${vehicle.variant} · ${t(`common.vatRegime.${vehicle.vatRegime}`)}`}</AppText>
        </Column>
        <SpecificationGrid vehicle={vehicle} />
      </ScreenContent>
      <View style={[styles.back, { top: top + spacing.md }]}>
        <BackButton variant="overlay" />
      </View>
      <BidActionBar vehicle={vehicle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.xl },
  photo: { aspectRatio: 1.2 },
  back: { position: 'absolute', left: spacing.xl },
});
