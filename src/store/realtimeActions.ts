import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { api, API_TAGS } from '../services/api/api';
import type { UserEvent } from '../services/realtime/messages';

/** A message that the server addressed to this user. */
export const userEventReceived = createAction<UserEvent>('realtime/userEventReceived');

/** The payload is the server's time, from which on the socket delivers every message. */
export const socketConnected = createAction<number>('realtime/socketConnected');

export function refetchAllQueries(): UnknownAction {
  return api.util.invalidateTags([...API_TAGS]);
}
