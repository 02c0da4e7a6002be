import type { AxiosAdapter } from 'axios';
import type { ImageComponent } from './image/types';
import type { CameraService } from './camera/types';
import type { DeviceInfo } from './deviceInfo/types';
import type { PhotoPicker } from './photoPicker/types';
import type { PushService } from './push/types';
import type { ScreenReader } from './screenReader/types';
import type { SocketFactory } from './sockets/types';
import type { TokenStorage } from './tokenStorage/types';

/** Everything that depends on the device or the deployment. The entry point passes it to `createApp`. */
export interface Services {
  apiUrl: string;
  /** The operator's website, where companies register. */
  websiteUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  Image: ImageComponent;
  camera: CameraService;
  deviceInfo: DeviceInfo;
  photoPicker: PhotoPicker;
  push: PushService;
  screenReader: ScreenReader;
  sockets: SocketFactory;
  tokenStorage: TokenStorage;
}
