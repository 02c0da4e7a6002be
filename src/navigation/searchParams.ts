import type { SearchCriteria } from '../services/api/schema';

export interface SearchParams {
  /** Replaces the current criteria. */
  criteria?: SearchCriteria;
  /** Replaces the current criteria with typed text, as in `lotlane://search?query=golf`. */
  query?: string;
  /** Runs this saved search. */
  savedSearchId?: string;
  focus?: 'query' | 'filters';
}
