import { api } from './api';
import type { FeedbackAddress, FeedbackRequest } from './schema';

export const feedbackApi = api.injectEndpoints({
  endpoints: build => ({
    getFeedbackAddress: build.query<FeedbackAddress, void>({
      query: () => ({ url: '/feedback/address' }),
    }),
    sendFeedback: build.mutation<void, FeedbackRequest>({
      query: data => ({ method: 'POST', url: '/feedback', data }),
    }),
  }),
});
