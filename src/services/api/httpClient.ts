import axios, { type AxiosInstance } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../constants/config';
import type { Services } from '../types';

export function createHttpClient({ apiUrl, httpAdapter }: Services): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must fail instead of becoming data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    // FastAPI reads `fuel=a&fuel=b` and ignores axios's default `fuel[]=a`.
    paramsSerializer: { indexes: null },
  });
}

export function buildAuthorizationHeaders(accessToken: string | null): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}
