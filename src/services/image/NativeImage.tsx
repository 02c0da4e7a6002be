import { StyleSheet } from 'react-native';
import FastImage from 'react-native-fast-image';
import type { ImageProps } from './types';

/** FastImage keeps photos in a disk cache, so viewed photos also show offline. */
export function NativeImage({ uri, headers, resizeMode, onError }: ImageProps) {
  return (
    <FastImage
      source={{ uri, headers }}
      resizeMode={resizeMode}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
