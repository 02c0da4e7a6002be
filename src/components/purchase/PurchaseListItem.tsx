import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PurchaseResponse } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function PurchaseListItem({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatEur, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { vehicle } = purchase;
  return (
    <Touchable
      testID="purchase-item"
      onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: purchase.id })}
      style={[cardStyles.surface, cardStyles.photoPadding]}
    >
      <Row gap="lg">
        <Photo url={vehicle.photoUrl} style={styles.photo} />
        <Column fill gap="xs" style={styles.text}>
          <AppText variant="bodyStrong">{`${getVehicleName(vehicle)} ${vehicle.variant}`}</AppText>
          <Row spread wrap gap="xs">
            <Row gap="xs">
              <Icon icon={Calendar} size={13} color="textSecondary" />
              <AppText variant="caption" color="textSecondary">
                {t('purchases.wonOn', { date: formatShortDate(purchase.wonAt) })}
              </AppText>
            </Row>
            <AppText variant="numberSmall">{formatEur(purchase.priceEur)}</AppText>
          </Row>
          <Row spread wrap gap="xs">
            <PurchaseStatusBadge status={purchase.status} />
            <AppText variant="captionSmall" color="textTertiary">
              {t(`purchases.vatNote.${vehicle.vatRegime}`)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { ...sizes.activityPhoto, borderRadius: radii.thumbnail },
  text: { paddingRight: spacing.xs },
});
