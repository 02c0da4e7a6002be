import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { VehicleCard, VehicleDetail } from '../../services/api/schema';
import { ErrorNotice } from '../common/ErrorNotice';
import { Column } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TransportEstimateRow } from '../transport/TransportEstimateRow';
import { TransportSection } from '../transport/TransportSection';
import { BidHistoryList } from './BidHistoryList';
import { ComparableSales } from './ComparableSales';
import { DamageReport } from './DamageReport';
import { DetailSection } from './DetailSection';
import { MaintenanceTimeline } from './MaintenanceTimeline';
import { PhotoGallery } from './PhotoGallery';
import { SpecificationGrid } from './SpecificationGrid';
import { SECTIONS, type Section } from './useSectionScroll';
import { VehicleHeading } from './VehicleHeading';

export interface VehicleData {
  card: VehicleCard;
  detail: VehicleDetail | undefined;
  /** Why `detail` is missing. Undefined while it loads. */
  error: unknown;
  onRetry: () => unknown;
}

interface Props extends VehicleData {
  /** Lets the last section scroll up to the header. */
  lastSectionMinHeight: number;
  onSectionLayout: (section: Section, height: number) => void;
}

export const VehicleSections = memo(function VehicleSectionsView({
  card,
  detail,
  error,
  onRetry,
  lastSectionMinHeight,
  onSectionLayout,
}: Props) {
  const { t } = useTranslation();

  function renderPlaceholder(title: string) {
    return (
      <DetailSection title={title}>
        {error ? (
          <ErrorNotice error={error} onRetry={onRetry} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={200} />
          </Skeleton>
        )}
      </DetailSection>
    );
  }

  const contents: Record<Section, ReactNode> = {
    overview: (
      <>
        <View style={styles.gallery}>
          <PhotoGallery vehicle={card} />
        </View>
        <Column gap="md">
          <VehicleHeading vehicle={card} auctionTitle={detail?.auctionTitle} />
          <SpecificationGrid card={card} detail={detail} />
          <TransportEstimateRow vehicle={card} />
        </Column>
      </>
    ),
    history: detail ? (
      <MaintenanceTimeline vehicle={detail} />
    ) : (
      renderPlaceholder(t('vehicle.maintenance.title'))
    ),
    damage: detail ? <DamageReport vehicle={detail} /> : renderPlaceholder(t('vehicle.damage.title')),
    bids: (
      <>
        <BidHistoryList vehicle={card} />
        <ComparableSales vehicle={card} />
      </>
    ),
    transport: (
      <Column style={[styles.lastSection, { minHeight: lastSectionMinHeight }]}>
        <TransportSection vehicle={card} />
      </Column>
    ),
  };

  return SECTIONS.map(section => (
    <View key={section} onLayout={event => onSectionLayout(section, event.nativeEvent.layout.height)}>
      {contents[section]}
    </View>
  ));
});

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.xl },
  lastSection: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
