import { api, type Page } from './api';
import type { Recommendation } from './schema';

export const recommendationsApi = api.injectEndpoints({
  endpoints: build => ({
    listRecommendations: build.query<Page<Recommendation>, void>({
      query: () => ({ url: '/recommendations' }),
      providesTags: ['Recommendations'],
    }),
  }),
});
