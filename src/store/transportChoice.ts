// The calculator's last destination and service. The offline cache keeps them across restarts, per user.
import * as z from 'zod/mini';
import type { AppThunk } from './store';

const CACHE_KEY = 'transportChoice';

const choiceSchema = z.object({
  destCountry: z.string(),
  destPostcode: z.string(),
  service: z.enum(['standard', 'express']),
});

export type TransportChoice = z.infer<typeof choiceSchema>;

export function loadTransportChoice(): AppThunk<TransportChoice | undefined> {
  return (_, __, { offlineCache }) => choiceSchema.safeParse(offlineCache.getEntry(CACHE_KEY)?.data).data;
}

/** With null, the calculator opens with the delivery address again. */
export function saveTransportChoice(choice: TransportChoice | null): AppThunk {
  return (_, getState, { offlineCache }) => {
    const { user } = getState().session;
    if (user) {
      offlineCache.saveEntry(user.id, CACHE_KEY, { savedAtMs: Date.now(), data: choice });
    }
  };
}
