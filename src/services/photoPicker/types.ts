/** A picture on the device, in the form that React Native's `FormData` uploads. */
export interface LocalPhoto {
  uri: string;
  name: string;
  type: string;
}

export type PickResult = { status: 'picked'; photos: LocalPhoto[] } | { status: 'denied' | 'failed' };

export interface PhotoPicker {
  /** Cancelling gives `picked` with no photos. */
  pickPhotos(maxCount: number): Promise<PickResult>;
}
