import { createAction } from '@reduxjs/toolkit';

/** A message that the server addressed to this user. */
export const userEventReceived = createAction<{ type: string; payload: unknown }>(
  'realtime/userEventReceived',
);
