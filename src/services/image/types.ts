import type { ComponentType } from 'react';

/** The image fills its parent. */
export interface ImageProps {
  uri: string;
  headers?: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  onError: () => void;
}

export type ImageComponent = ComponentType<ImageProps>;
