import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useOnReconnect } from '../../hooks/useOnReconnect';
import type { ImageProps } from '../../services/image/types';
import { useServices } from '../../services/ServicesContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends Partial<Pick<ImageProps, 'headers' | 'resizeMode'>> {
  /** An absolute address, or a path on the API. */
  url: string | null | undefined;
  style: StyleProp<ViewStyle>;
}

export function Photo({ url, headers, resizeMode = 'cover', style }: Props) {
  const { Image, apiUrl } = useServices();
  // Not a boolean, because a list reuses this component for another photo.
  const [failedUrl, setFailedUrl] = useState<string>();

  function renderContent(): ReactElement {
    if (!url) {
      return <PlaceholderIcon />;
    }
    if (url === failedUrl) {
      // Only the full-screen viewers use `contain`, and only they have room for the caption.
      return <FailedPhoto hasCaption={resizeMode === 'contain'} onRetry={() => setFailedUrl(undefined)} />;
    }
    return (
      <Image
        uri={url.startsWith('/') ? apiUrl + url : url}
        headers={headers}
        resizeMode={resizeMode}
        onError={() => setFailedUrl(url)}
      />
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

function FailedPhoto({ hasCaption, onRetry }: { hasCaption: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  useOnReconnect(onRetry);
  return (
    <>
      <PlaceholderIcon />
      {hasCaption && <AppText color="textSecondary">{t('common.photoFailed')}</AppText>}
    </>
  );
}

function PlaceholderIcon() {
  return <Icon icon={CarFront} size={28} color="outline" />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
