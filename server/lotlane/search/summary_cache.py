"""Reuses the summaries of broad searches, which are the most frequent and the most expensive."""

from cachetools import TTLCache

from lotlane.core.context import AppContext
from lotlane.search.schemas import SearchCriteria, SearchSummary
from lotlane.search.summary import summarize_search

# A smaller total is always exact, because a user may compare it with the list.
MIN_CACHED_TOTAL_COUNT = 10_000
MAX_AGE_SEC = 5

SUMMARY_CACHE: TTLCache[str, SearchSummary] = TTLCache(maxsize=200, ttl=MAX_AGE_SEC)


async def get_summary(context: AppContext, criteria: SearchCriteria) -> SearchSummary:
    cache_key = criteria.model_dump_json()
    summary = SUMMARY_CACHE.get(cache_key)
    if summary is None:
        summary = await summarize_search(context, criteria)
        if summary.total_count >= MIN_CACHED_TOTAL_COUNT:
            SUMMARY_CACHE[cache_key] = summary
    return summary
