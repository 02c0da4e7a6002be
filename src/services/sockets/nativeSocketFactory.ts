import type { SocketFactory } from './types';

export function createNativeSocketFactory(): SocketFactory {
  return {};
}
