import { VisionCamera } from 'react-native-vision-camera';
import { NativeViewfinder } from './NativeViewfinder';
import type { CameraAccess, CameraService } from './types';

async function requestAccess(): Promise<CameraAccess> {
  if (
    VisionCamera.cameraPermissionStatus !== 'authorized' &&
    !(await VisionCamera.requestCameraPermission())
  ) {
    return 'denied';
  }
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back') ? 'granted' : 'unavailable';
}

export function createNativeCameraService(): CameraService {
  return { requestAccess, Viewfinder: NativeViewfinder };
}
