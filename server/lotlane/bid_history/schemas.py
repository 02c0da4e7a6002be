from datetime import datetime
from enum import StrEnum

from lotlane.core.pagination import Page
from lotlane.core.schemas import Schema


class BidderRelation(StrEnum):
    SELF = "self"
    COLLEAGUE = "colleague"
    RIVAL = "rival"


class BidHistoryEntry(Schema):
    # Unique within the lot. It is not the id of the bid, which stays private to its company.
    id: str
    amount_eur: int
    # In whole minutes, because the exact time would reveal an automatic answer to the preceding bid.
    placed_at: datetime
    bidder_relation: BidderRelation
    # Counts the companies of this lot in the order of their first bid.
    bidder_number: int
    bidder_country: str
    # Set only for a colleague's bid, and only for an administrator.
    colleague_name: str | None
    # Always false for a rival's bid, because true would reveal that the rival has a proxy bid.
    is_automatic: bool


class BidHistoryPage(Page[BidHistoryEntry]):
    total_count: int
