import type { PhotoPicker } from '../../src/services/photoPicker/types';

export class FakePhotoPicker implements PhotoPicker {}
