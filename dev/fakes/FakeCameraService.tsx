import { useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraAccess, CameraService, ViewfinderProps } from '../../src/services/camera/types';
import { getSamplePhotoUrl, loadSamplePhoto } from './samplePhotos';

const SAMPLE_NAME = 'estate-blue-damage_scratch.webp';

function FakeViewfinder({ ref, camera, onReady }: ViewfinderProps & { camera: FakeCameraService }) {
  useImperativeHandle(ref, () => camera);
  return (
    <Image
      testID="viewfinder"
      source={{ uri: getSamplePhotoUrl(SAMPLE_NAME) }}
      onLayout={() => onReady({ hasFlash: true })}
      style={StyleSheet.absoluteFill}
    />
  );
}

export class FakeCameraService implements CameraService {
  access: CameraAccess = 'granted';
  /** Jest tests replace it, because the sample photo loads only in the preview. */
  capturePhoto = () => loadSamplePhoto(SAMPLE_NAME);

  readonly Viewfinder = (props: ViewfinderProps) => <FakeViewfinder {...props} camera={this} />;

  async requestAccess(): Promise<CameraAccess> {
    return this.access;
  }
}
