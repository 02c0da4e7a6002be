import { api } from './api';
import type { VehicleDetail } from './schema';

export const vehiclesApi = api.injectEndpoints({
  endpoints: build => ({
    getVehicle: build.query<VehicleDetail, string>({
      query: vehicleId => ({ url: `/vehicles/${vehicleId}` }),
      providesTags: ['Vehicles'],
    }),
  }),
});
