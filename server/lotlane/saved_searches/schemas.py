from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from lotlane.core.pagination import Page
from lotlane.core.schemas import NO_NUL_PATTERN, Schema
from lotlane.search.schemas import SearchCriteria

MAX_SAVED_SEARCH_COUNT = 25

SearchName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50, pattern=NO_NUL_PATTERN)
]


class CriteriaInput(SearchCriteria):
    """An unknown key is an error, because ignoring it would send alerts for a wider search."""

    model_config = ConfigDict(extra="forbid")


class SavedSearchInput(Schema):
    id: UUID | None = Field(default=None, description="Repeating a request with the same id saves one search")
    name: SearchName
    criteria: CriteriaInput
    alert_enabled: bool


class SavedSearchChanges(Schema):
    name: SearchName | None = None
    alert_enabled: bool | None = None


class SavedSearchResponse(Schema):
    id: UUID
    name: str
    criteria: SearchCriteria
    alert_enabled: bool
    last_notified_at: datetime | None
    match_count: int
    new_match_count: int = Field(description="Matching lots that were published since the last run")


class SavedSearchPage(Page[SavedSearchResponse]):
    max_count: int = MAX_SAVED_SEARCH_COUNT
