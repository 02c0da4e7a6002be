import type { ErrorCode, LotState } from '../api/schema';
import type { PushMessage } from '../push/types';

export const MAX_SUBSCRIPTION_COUNT = 200;

/** Listeners ignore the other types that a newer server can send. */
export type UserEvent =
  { type: 'alert'; payload: PushMessage } | { type: 'proxy_bid_changed'; payload: LotState };

export type ClientMessage =
  { type: 'authenticate'; accessToken: string } | { type: 'subscribe'; lotIds: string[] } | { type: 'ping' };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'lots'; lots: LotState[] }
  | { type: 'event'; event: UserEvent }
  | { type: 'error'; code: ErrorCode };
