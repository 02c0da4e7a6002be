export interface SearchParams {
  /** Replaces the current criteria. */
  criteria?: { query?: string; make?: string[]; model?: string[] };
  /** Runs this saved search. */
  savedSearchId?: string;
  focus?: 'query' | 'filters';
}
