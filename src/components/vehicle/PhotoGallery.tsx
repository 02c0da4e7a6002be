import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { VehicleCard } from '../../services/api/schema';
import { Badge } from '../common/Badge';
import { Fade } from '../common/Fade';
import { Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { PhotoPager } from './PhotoPager';
import { listPhotoUrls } from './photos';

const ASPECT_RATIO = 1.2;
const PLACEHOLDER_HEIGHT = 220;
const MAX_DOT_COUNT = 7;

export function PhotoGallery({ vehicle }: { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const urls = listPhotoUrls(vehicle);
  const height = urls.length > 0 ? Math.round(width / ASPECT_RATIO) : PLACEHOLDER_HEIGHT;

  function renderPhoto(url: string, photoIndex: number) {
    return (
      <Pressable
        role="button"
        aria-label={t('vehicle.gallery.open', { number: photoIndex + 1, total: urls.length })}
        onPress={() => navigation.navigate('Gallery', { vehicleId: vehicle.id, photoIndex })}
        style={styles.photo}
      >
        <Photo url={url} style={styles.photo} />
      </Pressable>
    );
  }

  return (
    <View style={{ height }}>
      {urls.length > 0 ? (
        <PhotoPager
          urls={urls}
          index={index}
          height={height}
          onIndexChange={setIndex}
          renderPhoto={renderPhoto}
        />
      ) : (
        <Photo url={null} style={styles.photo} />
      )}
      <Fade edge="top" height={72} />
      <Fade edge="bottom" height={56} />
      {urls.length > 0 ? (
        <Row spread aria-hidden style={styles.overlay}>
          <PageDots index={index} pageCount={urls.length} />
          <Badge isNumeric tone="overlay" icon={Maximize2} label={`${index + 1} / ${urls.length}`} />
        </Row>
      ) : (
        <Row style={styles.overlay}>
          <Badge tone="overlay" label={t('common.noPhoto')} />
        </Row>
      )}
    </View>
  );
}

/** Shows a window of dots around `index` when there are more pages than dots. */
function PageDots({ index, pageCount }: { index: number; pageCount: number }) {
  const dotCount = pageCount > 1 ? Math.min(pageCount, MAX_DOT_COUNT) : 0;
  const firstIndex = clamp(index - Math.floor(dotCount / 2), 0, pageCount - dotCount);
  return (
    <Row gap="xs">
      {range(firstIndex, firstIndex + dotCount).map(dotIndex => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.activeDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xl,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 4, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  activeDot: { width: 22, backgroundColor: colors.textPrimary },
});
