import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../constants/claims';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { LocalPhoto } from '../../services/photoPicker/types';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Photo } from '../common/Photo';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { CameraModal } from './CameraModal';
import { PhotoGrid, tileStyles } from './PhotoGrid';

type SourceError = 'camera.denied' | 'camera.unavailable' | 'gallery.denied' | 'gallery.failed';

interface Props {
  photos: LocalPhoto[];
  refusedIndex?: number;
  isDisabled: boolean;
  onAdd: (photos: LocalPhoto[]) => void;
  onRemove: (index: number) => void;
}

export function ClaimPhotoField({ photos, refusedIndex, isDisabled, onAdd, onRemove }: Props) {
  const { t } = useTranslation();
  const { camera, photoPicker } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [sourceError, setSourceError] = useState<SourceError>();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const settingsAction = { label: t('claims.openSettings'), onPress: () => Linking.openSettings() };

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const access = await camera.requestAccess().catch(() => 'unavailable' as const);
    setSourceError(access === 'granted' ? undefined : `camera.${access}`);
    setIsCameraOpen(access === 'granted');
  }

  async function openGallery(): Promise<void> {
    const result = await photoPicker.pickPhotos(remainingCount);
    setSourceError(result.status === 'picked' ? undefined : `gallery.${result.status}`);
    if (result.status === 'picked' && result.photos.length > 0) {
      onAdd(result.photos);
    }
  }

  return (
    <Column gap="md">
      <Row spread>
        <AppText variant="titleSmall" role="heading">
          {t('claims.photos')}
        </AppText>
        <AppText
          variant="numberCaption"
          color="textTertiary"
        >{`${photos.length} / ${MAX_PHOTO_COUNT}`}</AppText>
      </Row>
      {sourceError && (
        <Notice
          tone="warning"
          message={t(`claims.${sourceError}`)}
          action={sourceError.endsWith('denied') ? settingsAction : undefined}
        />
      )}
      <PhotoGrid>
        {photos.map((photo, index) => (
          <Column key={`${index}:${photo.uri}`} fill>
            <Photo url={photo.uri} style={[tileStyles.tile, index === refusedIndex && styles.refused]} />
            <Touchable
              aria-label={t('claims.removePhoto', { number: index + 1 })}
              disabled={isDisabled}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon icon={X} size={14} strokeWidth={2.4} />
              </View>
            </Touchable>
          </Column>
        ))}
        {remainingCount > 0 && (
          <SourceTile
            testID="open-camera"
            icon={Camera}
            label={t('claims.camera.title')}
            disabled={isDisabled}
            onPress={openCamera}
          />
        )}
        {remainingCount > 0 && (
          <SourceTile
            testID="open-gallery"
            icon={Images}
            label={t('claims.gallery.title')}
            disabled={isDisabled}
            onPress={openGallery}
          />
        )}
      </PhotoGrid>
      {isCameraOpen && (
        <CameraModal
          photos={photos}
          onCapture={photo => onAdd([photo])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Column>
  );
}

function SourceTile({ icon, label, ...props }: TouchableProps & { icon: LucideIcon; label: string }) {
  return (
    <Touchable style={[tileStyles.tile, styles.source]} {...props}>
      <Icon icon={icon} size={20} color="accent" />
      <AppText variant="captionStrong" color="accent" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  refused: { borderWidth: 3, borderColor: colors.danger },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.photoOverlay },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
