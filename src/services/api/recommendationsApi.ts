import { api, type Page } from './api';
import type { Recommendation, SearchSummary } from './schema';

export const recommendationsApi = api.injectEndpoints({
  endpoints: build => ({
    listRecommendations: build.query<Page<Recommendation>, void>({
      query: () => ({ url: '/recommendations' }),
      providesTags: ['Recommendations'],
    }),
    listOfferedMakes: build.query<string[], void>({
      query: () => ({ url: '/vehicles/summary' }),
      transformResponse: (summary: SearchSummary) => summary.facets.make.map(option => option.value),
    }),
  }),
});
