export const REQUEST_TIMEOUT_MS = 8000;
