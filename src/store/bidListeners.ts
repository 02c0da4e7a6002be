import { api } from '../services/api/api';
import { resumePendingBids } from './bidThunks';
import { lotsReceived } from './lotsSlice';
import { userEventReceived } from './realtimeActions';
import type { RootState, StartListening } from './store';

/** An automatic bid changes the company's amount on a lot, and not its status. */
function hasLeadingBidRisen(lotId: string, state: RootState, previous: RootState): boolean {
  const [lot, previousLot] = [state.lots[lotId], previous.lots[lotId]];
  return (
    lot?.bidStatus === 'leading' &&
    previousLot?.bidStatus === 'leading' &&
    lot.companyBidEur !== previousLot.companyBidEur
  );
}

export function startBidListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) => state.session.user?.id !== previous.session.user?.id,
    async effect(_, { dispatch, getState }) {
      const { user } = getState().session;
      if (user) {
        await dispatch(resumePendingBids(user.id));
      }
    },
  });

  startListening({
    predicate: (action, state, previous) =>
      lotsReceived.match(action) && action.payload.some(({ id }) => hasLeadingBidRisen(id, state, previous)),
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Bids']));
    },
  });

  startListening({
    actionCreator: userEventReceived,
    effect({ payload: event }, { dispatch }) {
      if (event.type === 'proxy_bid_changed') {
        dispatch(lotsReceived([event.payload]));
        dispatch(api.util.invalidateTags(['Bids']));
      }
    },
  });
}
