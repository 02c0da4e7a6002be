import { api } from '../services/api/api';
import { getWatchedLotIds } from '../services/realtime/watchedLots';
import { lotsEvicted, lotsReceived } from './lotsSlice';
import type { RootState, StartListening } from './store';

export const MAX_STORED_LOT_COUNT = 1000;
/** Lots that close together cause one refetch. */
const INVALIDATION_DELAY_MS = 250;

function hasStatusChanged(action: ReturnType<typeof lotsReceived>, state: RootState, previous: RootState) {
  return action.payload.some(({ id }) => {
    const [lot, previousLot] = [state.lots[id], previous.lots[id]];
    if (!previousLot) {
      // The socket reports a colleague's bid on a lot that this app has never loaded.
      return action.meta.isLive && lot?.bidStatus !== 'none';
    }
    return lot?.status !== previousLot.status || lot.bidStatus !== previousLot.bidStatus;
  });
}

export function startLotListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      lotsReceived.match(action) && hasStatusChanged(action, state, previous),
    async effect(_, { delay, dispatch, subscribe, unsubscribe }) {
      unsubscribe();
      await delay(INVALIDATION_DELAY_MS);
      subscribe();
      dispatch(api.util.invalidateTags(['Alerts', 'Auctions', 'Bids', 'Favourites', 'Purchases']));
    },
  });

  startListening({
    actionCreator: lotsReceived,
    effect(_, { dispatch, getState }) {
      const { lots } = getState();
      const lotIds = Object.keys(lots);
      if (lotIds.length <= MAX_STORED_LOT_COUNT) {
        return;
      }
      const watchedIds = new Set(getWatchedLotIds());
      const evictableIds = lotIds.filter(
        id => !watchedIds.has(id) && (lots[id]?.bidStatus === 'none' || lots[id]?.status !== 'open'),
      );
      dispatch(lotsEvicted(evictableIds.slice(0, lotIds.length - MAX_STORED_LOT_COUNT)));
    },
  });
}
