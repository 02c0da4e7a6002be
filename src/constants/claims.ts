import type { ClaimCategory } from '../services/api/schema';

export const CLAIM_CATEGORIES: ClaimCategory[] = ['damage', 'mileage', 'missing_item', 'documents', 'other'];

// The form's copy of the API's limits, so that it can explain them before an upload.
export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 10;

export const UPLOAD_TIMEOUT_MS = 600_000;
