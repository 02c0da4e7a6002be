import { api } from './api';
import type { ForgotPasswordRequest } from './schema';

export const passwordResetApi = api.injectEndpoints({
  endpoints: build => ({
    requestPasswordReset: build.mutation<void, ForgotPasswordRequest>({
      query: data => ({ method: 'POST', url: '/auth/forgot-password', data }),
    }),
  }),
});
