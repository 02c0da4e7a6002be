import type { ZoomableRef } from '@likashefqet/react-native-image-zoom';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import clamp from 'lodash-es/clamp';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { DamageItemOutput, VehicleCard } from '../../services/api/schema';
import { getVehicleName } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { StackHeader } from '../common/headers';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/layout';
import { PhotoPager } from './PhotoPager';
import { listPhotoUrls } from './photos';
import { PhotoThumbnails } from './PhotoThumbnails';
import { formatDamageSummary, translateTerm } from './vocabulary';
import { ZOOM_SCALE, ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  vehicle: VehicleCard;
  damageReport: DamageItemOutput[];
  initialIndex: number;
}

export function PhotoViewer({ vehicle, damageReport, initialIndex }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const pagerRef = useRef<FlatList<string>>(null);
  const zoomRef = useRef<ZoomableRef>(null);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [height, setHeight] = useState(0);
  const urls = listPhotoUrls(vehicle);
  const index = clamp(requestedIndex, 0, urls.length - 1);
  const getPhotoLabel = (photoIndex: number) =>
    t('vehicle.gallery.photo', { number: photoIndex + 1, total: urls.length });

  function toggleZoom(): void {
    if (isZoomed) {
      zoomRef.current?.reset();
    } else {
      zoomRef.current?.zoom({ x: width / 2, y: height / 2, scale: ZOOM_SCALE });
    }
  }

  function showPhoto(photoIndex: number): void {
    zoomRef.current?.reset();
    setIsZoomed(false);
    setRequestedIndex(photoIndex);
    pagerRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <Column fill style={{ paddingBottom }}>
      <StackHeader title={getPhotoLabel(index)} subtitle={getVehicleName(vehicle)}>
        <IconButton
          variant="outlined"
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'vehicle.gallery.zoomOut' : 'vehicle.gallery.zoomIn')}
          onPress={toggleZoom}
        />
      </StackHeader>
      <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.stage}>
        <PhotoPager
          listRef={pagerRef}
          urls={urls}
          index={index}
          height={height}
          isSwipeEnabled={!isZoomed}
          onIndexChange={setRequestedIndex}
          renderPhoto={(url, photoIndex) => (
            <ZoomablePhoto
              url={url}
              label={getPhotoLabel(photoIndex)}
              zoomRef={photoIndex === index ? zoomRef : undefined}
              onZoomChange={setIsZoomed}
            />
          )}
        />
      </View>
      <PhotoCaption damages={damageReport.filter(item => item.photoUrl === urls[index])} />
      <PhotoThumbnails urls={urls} selectedIndex={index} onSelect={showPhoto} />
    </Column>
  );
}

function PhotoCaption({ damages }: { damages: DamageItemOutput[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.caption}>
      {damages.map((item, index) => (
        <Column key={index}>
          <AppText variant="bodyStrong" color="warning" align="center" numberOfLines={2}>
            {`${translateTerm('area', item.area)} · ${formatDamageSummary(item)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center" numberOfLines={3}>
            {item.description}
          </AppText>
        </Column>
      ))}
      {damages.length === 0 && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t('vehicle.gallery.zoomHint')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  caption: {
    minHeight: sizes.button + spacing.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
