import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../constants/theme';
import { Photo } from '../common/Photo';

export const ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;

interface Props {
  url: string;
  label: string;
  onZoomChange: (isZoomed: boolean) => void;
  zoomRef?: Ref<ZoomableRef>;
}

export function ZoomablePhoto({ url, label, onZoomChange, zoomRef }: Props) {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (wasZoomed !== null && isZoomed !== wasZoomed) {
        scheduleOnRN(onZoomChange, isZoomed);
      }
    },
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.photo}>
      <Zoomable
        ref={zoomRef}
        scale={scale}
        maxScale={MAX_SCALE}
        doubleTapScale={ZOOM_SCALE}
        isDoubleTapEnabled
      >
        <Photo url={url} resizeMode="contain" style={styles.photo} />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: colors.background } });
