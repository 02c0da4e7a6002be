import type { LocalPhoto } from '../../src/services/photoPicker/types';

/** The preview's Metro server serves the project's files under `/assets`. */
export function getSamplePhotoUrl(name: string): string {
  return `/assets/dev/photos/${name}`;
}

/** A browser's `FormData` uploads only a `File`, so the photo is one, with an added `uri`. */
export async function loadSamplePhoto(name: string): Promise<LocalPhoto> {
  const blob = await (await fetch(getSamplePhotoUrl(name))).blob();
  return Object.assign(new File([blob], name, { type: blob.type }), { uri: URL.createObjectURL(blob) });
}
