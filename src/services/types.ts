import type { AxiosAdapter } from 'axios';
import type { ImageComponent } from './image/types';
import type { TokenStorage } from './tokenStorage/types';

/** Everything that depends on the device or the deployment. The entry point passes it to `App`. */
export interface Services {
  apiUrl: string;
  /** The operator's website, where companies register. */
  websiteUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  Image: ImageComponent;
  tokenStorage: TokenStorage;
}
