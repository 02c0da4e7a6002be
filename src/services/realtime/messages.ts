import type { ErrorCode, LotState } from '../api/schema';

export const MAX_SUBSCRIPTION_COUNT = 200;

export interface UserEvent {
  type: string;
  payload: unknown;
}

export type ClientMessage =
  { type: 'authenticate'; accessToken: string } | { type: 'subscribe'; lotIds: string[] } | { type: 'ping' };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'lots'; lots: LotState[] }
  | { type: 'event'; event: UserEvent }
  | { type: 'error'; code: ErrorCode };
