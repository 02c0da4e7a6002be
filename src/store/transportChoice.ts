// The calculator's last destination and service. The offline cache keeps them across restarts, per user.
import * as s from 'superstruct';
import type { AppThunk } from './store';

const CACHE_KEY = 'transportChoice';

const choiceSchema = s.type({
  destCountry: s.string(),
  destPostcode: s.string(),
  service: s.enums(['standard', 'express']),
});

export type TransportChoice = s.Infer<typeof choiceSchema>;

export function loadTransportChoice(): AppThunk<TransportChoice | undefined> {
  return (_, __, { offlineCache }) => choiceSchema.validate(offlineCache.getEntry(CACHE_KEY)?.data)[1];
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
