import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../constants/claims';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { ViewfinderHandle } from '../../services/camera/types';
import type { LocalPhoto } from '../../services/photoPicker/types';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { FailureNotice } from '../common/FailureNotice';
import { FullScreenModal } from '../common/FullScreenModal';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';

interface Props {
  photos: LocalPhoto[];
  onCapture: (photo: LocalPhoto) => void;
  onClose: () => void;
}

/** Stays open between shots, and closes when the claim has no room for another photo. */
export function CameraModal({ photos, onCapture, onClose }: Props) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean }>();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [error, setError] = useState<'unavailable' | 'captureFailed'>();
  const isBusy = isCapturing || !capabilities;
  const lastPhoto = photos.at(-1);

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    const photo = await viewfinderRef.current?.capturePhoto({ isFlashOn }).catch(() => undefined);
    setIsCapturing(false);
    setError(photo ? undefined : 'captureFailed');
    if (!photo) {
      return;
    }
    onCapture(photo);
    if (photos.length + 1 >= MAX_PHOTO_COUNT) {
      onClose();
    }
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Row style={styles.header}>
        <IconButton icon={X} label={t('common.close')} variant="outlined" onPress={onClose} />
        <Column fill>
          <AppText variant="titleSmall" role="heading" align="center" aria-live="polite">
            {t('claims.camera.photoCount', { count: photos.length, total: MAX_PHOTO_COUNT })}
          </AppText>
        </Column>
        <IconButton
          icon={isFlashOn ? Zap : ZapOff}
          label={t('claims.camera.flash')}
          role="switch"
          aria-checked={isFlashOn}
          variant="outlined"
          color={isFlashOn ? 'warning' : 'textPrimary'}
          disabled={!capabilities?.hasFlash}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </Row>
      <View style={styles.viewfinder}>
        <Viewfinder ref={viewfinderRef} onReady={setCapabilities} onError={() => setError('unavailable')} />
        {error && <FailureNotice message={t(`claims.camera.${error}`)} />}
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.header}>
        {t('claims.camera.hint')}
      </AppText>
      <Row spread style={styles.controls}>
        <View style={styles.thumbnail}>
          {lastPhoto && <Photo url={lastPhoto.uri} style={styles.thumbnail} />}
        </View>
        <Touchable
          testID="shutter"
          aria-label={t('claims.camera.capture')}
          disabled={isBusy}
          onPress={capturePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && !error && <ActivityIndicator color={colors.textOnFill} />}
          </View>
        </Touchable>
        <IconButton
          testID="close-camera"
          icon={Check}
          label={t('common.done')}
          variant="filled"
          size={sizes.button}
          onPress={onClose}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl },
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  controls: { paddingHorizontal: spacing.xxl },
  thumbnail: { width: sizes.button, height: sizes.button, borderRadius: radii.thumbnail },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.textPrimary,
  },
  shutter: {
    width: 62,
    height: 62,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
