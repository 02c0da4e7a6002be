import { userUpdated } from '../../store/sessionSlice';
import { api } from './api';
import type { ProfileUpdate, UserResponse } from './schema';

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation<UserResponse, ProfileUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted(_, { dispatch, queryFulfilled }) {
        queryFulfilled.then(({ data }) => dispatch(userUpdated(data))).catch(() => undefined);
      },
      invalidatesTags: (user, _, changes) => {
        if (!user) {
          return [];
        }
        // Every vehicle carries its transport price to the delivery address.
        return 'deliveryPostcode' in changes
          ? ['Vehicles', 'Favourites', 'Bids', 'Recommendations']
          : ['Recommendations'];
      },
    }),
  }),
});
