import { UPLOAD_TIMEOUT_MS } from '../../constants/claims';
import type { LocalPhoto } from '../photoPicker/types';
import { api, cursorPaging, type Cursor, type Page } from './api';
import { isServerDown } from './errors';
import type { ClaimCategory, ClaimResponse, PurchaseResponse, PurchaseSummary } from './schema';

const MAX_PAGE_SIZE = 100;

export interface ClaimSubmission {
  purchaseId: string;
  id: string;
  category: ClaimCategory;
  description: string;
  photos: LocalPhoto[];
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function buildClaimForm({ id, category, description, photos }: ClaimSubmission): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('category', category);
  form.append('description', description);
  photos.forEach(photo => form.append('photos', photo));
  return form;
}

export const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    listPurchases: build.infiniteQuery<Page<PurchaseResponse>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/purchases', params: { cursor: pageParam } }),
      providesTags: ['Purchases'],
    }),
    getPurchaseSummary: build.query<PurchaseSummary, void>({
      query: () => ({ url: '/purchases/summary' }),
      providesTags: ['Purchases'],
    }),
    getPurchase: build.query<PurchaseResponse, string>({
      query: purchaseId => ({ url: `/purchases/${purchaseId}` }),
      providesTags: ['Purchases'],
    }),
    listClaims: build.query<Page<ClaimResponse>, string>({
      query: purchaseId => ({ url: `/purchases/${purchaseId}/claims`, params: { limit: MAX_PAGE_SIZE } }),
      providesTags: ['Purchases'],
    }),
    submitClaim: build.mutation<ClaimResponse, ClaimSubmission>({
      query: submission => ({
        method: 'POST',
        url: `/purchases/${submission.purchaseId}/claims`,
        data: buildClaimForm(submission),
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => submission.onProgress(progress),
      }),
      // Without a response the claim may still be stored, which the refetched list of claims reveals.
      invalidatesTags: (_, error) =>
        !error || error.code === 'claim_not_allowed' || isServerDown(error.code) ? ['Purchases'] : [],
    }),
  }),
});
