import type { CameraService } from '../../src/services/camera/types';

export class FakeCameraService implements CameraService {}
