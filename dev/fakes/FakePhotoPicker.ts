import type { PhotoPicker, PickResult } from '../../src/services/photoPicker/types';
import { loadSamplePhoto } from './samplePhotos';

const SAMPLE_NAMES = ['estate-blue-side.webp', 'estate-blue-rear.webp'];

export class FakePhotoPicker implements PhotoPicker {
  /** Replaces the sample photos, which load only in the preview. */
  result?: PickResult;

  async pickPhotos(maxCount: number): Promise<PickResult> {
    if (this.result) {
      return this.result;
    }
    return {
      status: 'picked',
      photos: await Promise.all(SAMPLE_NAMES.slice(0, maxCount).map(loadSamplePhoto)),
    };
  }
}
