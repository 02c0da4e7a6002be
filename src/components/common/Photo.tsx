import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import type { ImageProps } from '../../services/image/types';
import { useServices } from '../../services/ServicesContext';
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
  return (
    <View style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Image
          uri={url.startsWith('/') ? apiUrl + url : url}
          headers={headers}
          resizeMode={resizeMode}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Icon icon={CarFront} size={28} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
