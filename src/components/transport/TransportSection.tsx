import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import Ship from 'lucide-react-native/icons/ship';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getLabel } from '../../i18n/labels';
import type { TransportService, VehicleCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, cardStyles } from '../common/Card';
import { Flag } from '../common/Flag';
import { SectionHeader } from '../common/headers';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Divider, Row } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { DeliveryAddressSheet } from './DeliveryAddressSheet';
import { formatPickup, useDeliveryAddress } from './destinations';
import { Footnote } from './Footnote';
import { SERVICE_ICONS } from './serviceIcons';

function ServiceCell(props: { service: TransportService; priceEur: number; leadDays: number }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  return (
    <Column accessible fill gap="xs" style={cardStyles.textPadding}>
      <Row gap="sm">
        <Icon icon={SERVICE_ICONS[props.service]} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {t(`transport.serviceWithDays.${props.service}`, { count: props.leadDays })}
        </AppText>
      </Row>
      <AppText variant="numberMedium">{formatEur(props.priceEur)}</AppText>
    </Column>
  );
}

export function TransportSection({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatKm } = useFormatters();
  const navigation = useNavigation();
  const address = useDeliveryAddress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const transport = address && vehicle.transport;

  function renderPrices() {
    if (!address) {
      return (
        <Column gap="lg" style={cardStyles.textPadding}>
          <AppText color="textSecondary">{t('transport.address.explanation')}</AppText>
          <Button
            size="small"
            variant="secondary"
            icon={MapPin}
            label={t('transport.address.add')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Column>
      );
    }
    if (!transport) {
      return null;
    }
    if (transport.priceEur === null) {
      return (
        <Row gap="lg" style={cardStyles.textPadding}>
          <IconTile icon={RouteOff} tone="neutral" />
          <AppText variant="bodyStrong">{t(`transport.unavailable.${transport.reason}.title`)}</AppText>
        </Row>
      );
    }
    return (
      <Row style={styles.prices}>
        <ServiceCell service="standard" priceEur={transport.priceEur} leadDays={transport.leadDays} />
        <View style={styles.separator} />
        <ServiceCell
          service="express"
          priceEur={transport.expressPriceEur}
          leadDays={transport.expressLeadDays}
        />
      </Row>
    );
  }

  return (
    <Column gap="lg">
      <Column>
        <SectionHeader title={t('transport.section.location')} />
        <Card gap="md">
          <Row gap="lg">
            <IconTile icon={MapPin} />
            <Column fill>
              <AppText variant="bodyStrong">
                {`${formatPickup(vehicle)}, ${getLabel('country', vehicle.locationCountry)}`}
              </AppText>
              {transport && transport.priceEur !== null && (
                <AppText variant="caption" color="textSecondary">
                  {t('transport.section.distance', {
                    distance: formatKm(transport.distanceKm),
                    address: address.label,
                  })}
                </AppText>
              )}
            </Column>
            <Flag country={vehicle.locationCountry} width={24} />
          </Row>
          {transport && transport.priceEur !== null && transport.hasFerry && (
            <Footnote icon={Ship} text={t('transport.ferry')} />
          )}
        </Card>
      </Column>
      <Column>
        <SectionHeader title={t('transport.section.transport')}>
          {address && (
            <TextLink
              label={t('transport.section.to', { address: address.label })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </SectionHeader>
        <Card isFlush>
          {renderPrices()}
          <Divider />
          <TextLink
            label={t('transport.section.openCalculator')}
            icon={ChevronRight}
            style={styles.link}
            onPress={() => navigation.navigate('TransportCalculator', { vehicleId: vehicle.id })}
          />
        </Card>
      </Column>
      <DeliveryAddressSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'stretch', gap: 0 },
  separator: { width: 1, backgroundColor: colors.border },
  link: { paddingHorizontal: spacing.lg },
});
