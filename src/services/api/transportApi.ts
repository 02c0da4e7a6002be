import { api } from './api';
import type {
  Destination,
  QuoteInput,
  QuoteResponse,
  TransportBooking,
  TransportCalculation,
  TransportOrderInput,
  TransportOrderResponse,
} from './schema';

export type DestinationInput = Pick<QuoteInput, 'destCountry' | 'destPostcode'>;

export const transportApi = api.injectEndpoints({
  endpoints: build => ({
    resolveDestination: build.query<Destination, DestinationInput>({
      query: params => ({ url: '/transport-destination', params }),
      providesTags: ['Transport'],
    }),
    calculateTransport: build.query<TransportCalculation, DestinationInput & { vehicleId: string }>({
      query: params => ({ url: '/transport-calculation', params }),
      providesTags: ['Transport'],
    }),
    createTransportQuote: build.mutation<QuoteResponse, QuoteInput>({
      query: data => ({ method: 'POST', url: '/transport-quotes', data }),
    }),
    getTransportBooking: build.query<TransportBooking, string>({
      query: purchaseId => ({ url: `/purchases/${purchaseId}/transport-order` }),
      providesTags: ['Purchases'],
    }),
    bookTransport: build.mutation<TransportOrderResponse, TransportOrderInput & { purchaseId: string }>({
      query: ({ purchaseId, ...data }) => ({
        method: 'PUT',
        url: `/purchases/${purchaseId}/transport-order`,
        data,
      }),
      // Also after an error: the order can be stored although its response was lost.
      invalidatesTags: ['Purchases'],
    }),
  }),
});
