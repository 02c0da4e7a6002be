import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import type { ViewfinderProps } from './types';

export function NativeViewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    quality: 0.8,
  });
  const isInForeground = useIsInForeground();

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: isFlashOn ? 'on' : 'off' }, {});
      return { uri: `file://${filePath}`, name: 'photo.jpg', type: 'image/jpeg' };
    },
  }));

  // The list of devices loads asynchronously.
  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isInForeground}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
