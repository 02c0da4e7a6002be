from enum import StrEnum

from lotlane.bidding.schemas import BidRecord
from lotlane.core.schemas import Schema
from lotlane.vehicles.cards import VehicleCard


class BidScope(StrEnum):
    MINE = "mine"
    COMPANY = "company"


class BidStatusFilter(StrEnum):
    LEADING = "leading"
    OUTBID = "outbid"
    WON = "won"
    LOST = "lost"


class BidActivityItem(BidRecord):
    """The highest bid of the scope on one lot. The company's status is `vehicle.bidStatus`."""

    bidder_name: str
    vehicle: VehicleCard


class BidSummary(Schema):
    """Counts lots, not bids."""

    leading_count: int
    outbid_count: int
    won_count: int
    lost_count: int
    # The sum of the leading bids.
    committed_eur: int
    # The same sum if every proxy bid reaches its maximum.
    at_stake_eur: int
