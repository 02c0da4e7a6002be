import type { ComponentType, Ref } from 'react';
import type { LocalPhoto } from '../photoPicker/types';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ViewfinderHandle {
  capturePhoto(options: { isFlashOn: boolean }): Promise<LocalPhoto>;
}

/** The viewfinder fills its parent. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: () => void;
}

export interface CameraService {
  /** Shows the system's permission prompt if the user has not answered it yet. */
  requestAccess(): Promise<CameraAccess>;
  /** Mount it only after access is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
