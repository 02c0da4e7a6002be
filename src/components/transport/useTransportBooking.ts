import { useEffect, useEffectEvent } from 'react';
import { useOnReconnect } from '../../hooks/useOnReconnect';
import { getApiError } from '../../services/api/errors';
import type { QuoteInput, TransportOrderResponse } from '../../services/api/schema';
import { transportApi } from '../../services/api/transportApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { bookingDraftChanged, transportBooked, type DeliveryDetails } from '../../store/transportSlice';
import { isSameDestination } from './destinations';

/** Requests a quote, and holds the form with which it is booked. */
export function useTransportBooking(request: QuoteInput, onBooked: (order: TransportOrderResponse) => void) {
  const dispatch = useAppDispatch();
  const draftKey = [request.vehicleId, request.destCountry, request.destPostcode].join(':');
  const draft = useAppSelector(state => state.transport.drafts[draftKey]);
  const lastOrder = useAppSelector(state => state.transport.lastOrder);
  const user = useAppSelector(selectUser);
  const storedOrder = transportApi.useGetTransportBookingQuery(request.vehicleId).currentData?.order;
  const [createQuote, quoting] = transportApi.useCreateTransportQuoteMutation();
  const [bookTransport, booking] = transportApi.useBookTransportMutation();

  useEffect(() => {
    createQuote(request);
  }, [createQuote, request]);
  useOnReconnect(() => {
    if (quoting.isError) {
      createQuote(request);
    }
  });

  const quote = quoting.isSuccess ? quoting.data : undefined;
  const contactSource = storedOrder ?? lastOrder;
  const addressSource =
    contactSource && isSameDestination(contactSource.quote, request) ? contactSource : null;
  const details: DeliveryDetails = {
    street: addressSource?.street ?? '',
    town: addressSource?.town ?? quote?.destTown ?? '',
    contactName: contactSource?.contactName ?? user?.name ?? '',
    contactPhone: contactSource?.contactPhone ?? '',
    instructions: addressSource?.instructions ?? '',
    ...draft,
  };

  const bookingError = booking.error && getApiError(booking.error);
  // After a lost response, the refetched order shows whether the request was stored.
  const isStoredWithoutResponse =
    bookingError?.code === 'unreachable' && storedOrder?.quote.id === booking.originalArgs?.quoteId;
  const bookedOrder = isStoredWithoutResponse ? storedOrder : booking.data;
  const completeBooking = useEffectEvent((order: TransportOrderResponse) => {
    booking.reset();
    dispatch(transportBooked({ draftKey, order }));
    onBooked(order);
  });
  useEffect(() => {
    if (bookedOrder) {
      completeBooking(bookedOrder);
    }
  }, [bookedOrder]);

  /** An expired quote is replaced and not booked, because the user has not confirmed the new price. */
  async function submitBooking(quoteId: string): Promise<void> {
    const { error } = await bookTransport({ purchaseId: request.vehicleId, quoteId, ...details });
    if (error && getApiError(error).code === 'quote_expired') {
      createQuote(request);
    }
  }

  return {
    quote,
    quoteError: quoting.error,
    retryQuote: () => createQuote(request),
    storedOrder,
    details,
    changeDetails: (changes: Partial<DeliveryDetails>) =>
      dispatch(bookingDraftChanged({ draftKey, changes })),
    submitBooking,
    isSubmitting: booking.isLoading,
    bookingError,
    submittedDetails: booking.originalArgs,
  };
}
