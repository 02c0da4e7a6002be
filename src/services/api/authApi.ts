import { api } from './api';
import type { SessionResponse, SignInRequest } from './schema';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<SessionResponse, SignInRequest>({
      query: data => ({ method: 'POST', url: '/auth/sign-in', data }),
    }),
    renewSession: build.mutation<SessionResponse, void>({
      query: () => ({ method: 'POST', url: '/auth/refresh' }),
    }),
  }),
});
